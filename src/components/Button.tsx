import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../constants/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/dimensions';
import { useColors } from '../hooks/useColors';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  outlined: { fill: 'surface', content: 'text' },
  danger: { fill: 'danger', content: 'onDanger' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

/** Larger labels would leave a small phone no room for content above its buttons. */
const FONT_SCALE_LIMIT = 1.6;

const DISABLED_COLORS = { fill: 'surfaceRaised', content: 'textDisabled' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  /** For a button inside a row or a bar of fixed height. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { fill, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      hasSurface={variant === 'outlined'}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && !hasLargeText && <Icon name={icon} size={20} color={content} />
      )}
      <Text
        variant="button"
        color={content}
        isCentered
        isCompact={isCompact}
        {...(!isCompact && { maxFontSizeMultiplier: FONT_SCALE_LIMIT })}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
