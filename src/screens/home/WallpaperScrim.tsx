import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { VerticalGradient } from '../../components/VerticalGradient';
import { OVERLAY_COLORS } from '../../constants/colors';
import { useHomeStore } from '../../stores/StoresContext';

const SCRIM_OPACITIES = [0.52, 0.38, 0.36, 0.36, 0.4];
const EDIT_MODE_OPACITY = 0.4;

/** Darkens the wallpaper, so that white text is legible on a white one. */
export function WallpaperScrim(): ReactNode {
  const isEditing = useHomeStore((state) => state.isEditing);
  const editStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isEditing ? EDIT_MODE_OPACITY : 0),
  }));
  return (
    <>
      <VerticalGradient
        color={OVERLAY_COLORS.background}
        opacities={SCRIM_OPACITIES}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[StyleSheet.absoluteFill, styles.editScrim, editStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  editScrim: { backgroundColor: OVERLAY_COLORS.background },
});
