import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { OVERLAY_COLORS, type ColorName } from '../constants/colors';
import {
  COMPACT_FONT_SCALE_LIMIT,
  OVERLAY_TEXT_SHADOW,
  TEXT_VARIANTS,
  type TextVariant,
} from '../constants/typography';
import { useColors } from '../hooks/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For a control of fixed size: one line, and a limit on the system font scale. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isCompact,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const hasShadow = colors === OVERLAY_COLORS && (color === 'text' || color === 'textSecondary');
  return (
    <NativeText
      numberOfLines={isCompact ? 1 : undefined}
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE_LIMIT : undefined}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        hasShadow && OVERLAY_TEXT_SHADOW,
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
