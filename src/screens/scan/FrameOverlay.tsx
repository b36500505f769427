import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';

import { CornerBrackets } from '../../components/CornerBrackets';
import { OVERLAY_COLORS } from '../../constants/colors';

const RADIUS = 28;
const STROKE_WIDTH = 5;

/** Dims the camera preview outside a centered frame. */
export function FrameOverlay(): ReactNode {
  const { width, height } = useSafeAreaFrame();
  const size = Math.round(Math.min(width * 0.64, height * 0.36));
  const side = size - 2 * RADIUS;
  const arc = `a${RADIUS} ${RADIUS} 0 0 1`;
  const cutout = [
    `M${(width - side) / 2} ${(height - size) / 2}`,
    `h${side}${arc} ${RADIUS} ${RADIUS}`,
    `v${side}${arc} ${-RADIUS} ${RADIUS}`,
    `h${-side}${arc} ${-RADIUS} ${-RADIUS}`,
    `v${-side}${arc} ${RADIUS} ${-RADIUS}z`,
  ].join('');
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0z${cutout}`}
          fillRule="evenodd"
          fill={OVERLAY_COLORS.backdrop}
        />
      </Svg>
      <CornerBrackets
        size={size + STROKE_WIDTH}
        radius={RADIUS}
        strokeWidth={STROKE_WIDTH}
        color={OVERLAY_COLORS.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
