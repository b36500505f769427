import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Mask, Pattern, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useColors } from '../hooks/useColors';

const DOT_PITCH = 13;

interface DotPatternProps {
  /** Fades the dots toward the edges. */
  isFaded?: boolean;
}

/** Fills its parent with a grid of dots. */
export function DotPattern({ isFaded }: DotPatternProps): ReactNode {
  const colors = useColors();
  const patternId = useId();
  const gradientId = useId();
  const maskId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={DOT_PITCH}
            height={DOT_PITCH}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={DOT_PITCH / 2} cy={DOT_PITCH / 2} r={1.5} fill={colors.border} />
          </Pattern>
          <RadialGradient id={gradientId}>
            <Stop offset={0.5} stopColor="white" />
            <Stop offset={1} stopColor="black" />
          </RadialGradient>
          <Mask id={maskId}>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Mask>
        </Defs>
        <Rect
          width="100%"
          height="100%"
          fill={`url(#${patternId})`}
          mask={isFaded ? `url(#${maskId})` : undefined}
        />
      </Svg>
    </View>
  );
}
