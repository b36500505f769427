import type { ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { QrCode } from '../../components/QrCode';
import { QR_COLORS } from '../../constants/colors';
import { getExportSize } from '../../domain/codes/qrGeometry';

interface ExportCanvasProps {
  ref: Ref<View>;
  rawValue: string;
}

/**
 * The view that Save and Share capture. It lies behind the screen, at the image's exact pixel
 * size, because resampling a capture would blur it.
 */
export function ExportCanvas({ ref, rawValue }: ExportCanvasProps): ReactNode {
  const size = getExportSize(PixelRatio.get());
  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      style={[styles.canvas, { width: size, height: size }]}
    >
      {/* Svg truncates its size to whole dp, so the wrapper sets the pixel size. */}
      <QrCode rawValue={rawValue} size={Math.floor(size)} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: QR_COLORS.background,
  },
});
