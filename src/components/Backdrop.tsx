import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '../hooks/useColors';

interface BackdropProps {
  openProgress: SharedValue<number>;
  onPress: () => void;
}

/** Dims what is behind a sheet or a folder, and closes it on a tap. */
export function Backdrop({ openProgress, onPress }: BackdropProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
