import { useCallback, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { VerticalGradient } from '../../components/VerticalGradient';
import { OVERLAY_COLORS } from '../../constants/colors';
import { getScrimOpacity } from '../../domain/wallpaper/getScrimOpacity';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../services/ServicesContext';
import { useHomeStore } from '../../stores/StoresContext';

/** The top of a photo, behind the clock, is often its brightest part. */
const TOP_GRADIENT_OPACITIES = [0.25, 0, 0, 0];
const EDIT_MODE_OPACITY = 0.55;

/** Darkens the wallpaper as much as white text needs. */
export function WallpaperScrim(): ReactNode {
  const { homeRole, lifecycle } = useServices();
  const isEditing = useHomeStore((state) => state.isEditing);
  const { result, reload } = useAsyncValue(
    useCallback(() => homeRole.getWallpaperLuminance(), [homeRole]),
  );
  const opacity = Math.max(
    getScrimOpacity(result?.ok ? result.value : null),
    isEditing ? EDIT_MODE_OPACITY : 0,
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(opacity) }));

  useEffect(() => lifecycle.onResume(reload), [lifecycle, reload]);

  return (
    <>
      <VerticalGradient
        color={OVERLAY_COLORS.background}
        opacities={TOP_GRADIENT_OPACITIES}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: OVERLAY_COLORS.background },
});
