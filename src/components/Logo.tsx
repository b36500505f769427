import type { ReactNode } from 'react';
import { Rect, Svg } from 'react-native-svg';

import { DARK_COLORS } from '../constants/colors';

export function Logo({ size }: { size: number }): ReactNode {
  const { sheet, border, accent, text } = DARK_COLORS;
  return (
    <Svg width={size} height={size} viewBox="0 0 108 108">
      <Rect x={0.5} y={0.5} width={107} height={107} rx={26} fill={sheet} stroke={border} />
      <Rect
        x={28}
        y={28}
        width={44}
        height={44}
        rx={13}
        fill="none"
        stroke={accent}
        strokeWidth={8}
      />
      <Rect x={41} y={41} width={18} height={18} rx={5} fill={text} />
      <Rect
        x={65}
        y={65}
        width={21}
        height={21}
        rx={7}
        fill={accent}
        stroke={sheet}
        strokeWidth={4}
      />
    </Svg>
  );
}
