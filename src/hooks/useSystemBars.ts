import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { LIGHT_COLORS, type ThemeColors } from '../constants/colors';
import type { BarIconStyle } from '../services/DisplayService';
import { useServices } from '../services/ServicesContext';

function getIconStyle(colors: ThemeColors): BarIconStyle {
  return colors === LIGHT_COLORS ? 'dark' : 'light';
}

/** Keeps each system bar's icons legible on its colors while the calling screen has focus. */
export function useSystemBars(
  statusBarColors: ThemeColors,
  navigationBarColors = statusBarColors,
): void {
  const { display } = useServices();
  useFocusEffect(
    useCallback(() => {
      display.setSystemBarIconStyle(
        getIconStyle(statusBarColors),
        getIconStyle(navigationBarColors),
      );
    }, [display, statusBarColors, navigationBarColors]),
  );
}
