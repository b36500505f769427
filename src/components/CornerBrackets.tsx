import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

interface CornerBracketsProps {
  size: number;
  radius: number;
  strokeWidth: number;
  color: string;
}

/** The four corners of a scanner's frame, drawn over the parent's other children. */
export function CornerBrackets({
  size,
  radius,
  strokeWidth,
  color,
}: CornerBracketsProps): ReactNode {
  const inset = strokeWidth / 2;
  const armEnd = size * 0.23;
  const corner = `M${inset} ${armEnd}V${inset + radius}a${radius} ${radius} 0 0 1 ${radius} ${-radius}H${armEnd}`;
  return (
    <View style={styles.overlay}>
      <Svg width={size} height={size}>
        {[0, 90, 180, 270].map((angle) => (
          <Path
            key={angle}
            d={corner}
            transform={`rotate(${angle} ${size / 2} ${size / 2})`}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
