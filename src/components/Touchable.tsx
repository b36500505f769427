import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useSurfaceStyle } from '../hooks/useSurfaceStyle';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Draws the theme's surface color and border. */
  hasSurface?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that dims while it is pressed. */
export function Touchable({ hasSurface, style, ...props }: TouchableProps): ReactNode {
  const surfaceStyle = useSurfaceStyle();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [hasSurface && surfaceStyle, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
