import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores, useSystemStore } from '../../../stores/StoresContext';
import { computeHomeGeometry, type HomeGeometry } from './homeGeometry';

export function useHomeGeometry(): HomeGeometry {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const settings = useStore(useStores().settingsStore, (state) => state.settings);
  const isDefaultHome = useSystemStore((state) => state.isDefaultHome);
  const isBannerVisible = !isDefaultHome && !settings.homeBannerDismissed;
  return useMemo(
    () => computeHomeGeometry({ width, height, insets, fontScale, settings, isBannerVisible }),
    [width, height, insets, fontScale, settings, isBannerVisible],
  );
}
