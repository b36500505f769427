import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { LIGHT_COLORS, type ThemeColors } from '../constants/colors';
import { useServices } from '../services/ServicesContext';

/** Keeps the system bar icons legible on `colors` while the calling screen has focus. */
export function useSystemBars(colors: ThemeColors): void {
  const { display } = useServices();
  const iconStyle = colors === LIGHT_COLORS ? 'dark' : 'light';
  useFocusEffect(
    useCallback(() => {
      display.setSystemBarIconStyle(iconStyle);
    }, [display, iconStyle]),
  );
}
