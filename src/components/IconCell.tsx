import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { ICON_LABEL_GAP } from '../constants/dimensions';
import { LONG_PRESS_DELAY_MS, PRESS_SPRING, PRESSED_ICON_SCALE } from '../constants/timing';
import { Text } from './Text';

interface IconCellProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  isLabelVisible?: boolean;
  /** The icon. */
  children: ReactNode;
}

/** A launcher icon with its label. It fills its parent, and the icon springs when pressed. */
export function IconCell({
  label,
  isLabelVisible = true,
  children,
  ...pressableProps
}: IconCellProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={LONG_PRESS_DELAY_MS}
      {...pressableProps}
      onPressIn={() => scale.set(withSpring(PRESSED_ICON_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={styles.cell}
    >
      <Animated.View style={scaleStyle}>{children}</Animated.View>
      {isLabelVisible && (
        <Text variant="small" isCentered isCompact style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: ICON_LABEL_GAP },
  label: { alignSelf: 'stretch', paddingHorizontal: 2 },
});
