import { useRef } from 'react';
import { Dimensions } from 'react-native';
import type { CameraOutput, Size } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type Barcode,
  type BarcodeFormat,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { CameraDetection, CodeFormat } from '../../types/codes';

/** The library recreates the output when this array's identity changes. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['all-formats'];

/** A single frame can fail while the camera stops. A series means that the decoder is broken. */
export const MAX_CONSECUTIVE_ERROR_COUNT = 10;

const CODE_FORMAT_BY_BARCODE_FORMAT: Record<BarcodeFormat, CodeFormat> = {
  'qr-code': 'QR_CODE',
  aztec: 'AZTEC',
  'data-matrix': 'DATA_MATRIX',
  'pdf-417': 'PDF_417',
  'ean-13': 'EAN_13',
  'ean-8': 'EAN_8',
  'upc-a': 'UPC_A',
  'upc-e': 'UPC_E',
  'code-128': 'CODE_128',
  'code-39': 'CODE_39',
  'code-93': 'CODE_93',
  codabar: 'CODABAR',
  itf: 'ITF',
  unknown: 'UNKNOWN',
};

/** `resolution` has the sensor's orientation, but bounding boxes have the screen's. */
function rotateToScreen(resolution: Size): Size {
  const screen = Dimensions.get('screen');
  const isScreenPortrait = screen.height > screen.width;
  const isSensorPortrait = resolution.height > resolution.width;
  return isScreenPortrait === isSensorPortrait
    ? resolution
    : { width: resolution.height, height: resolution.width };
}

function toDetection(barcode: Barcode, frameSize: Size): CameraDetection {
  const { left, right, top, bottom } = barcode.boundingBox;
  return {
    format: CODE_FORMAT_BY_BARCODE_FORMAT[barcode.format],
    rawValue: barcode.rawValue ?? null,
    displayValue: barcode.displayValue ?? null,
    centerX: (left + right) / 2 / frameSize.width,
    centerY: (top + bottom) / 2 / frameSize.height,
  };
}

/** Returns the camera output that decodes each frame with ML Kit. */
export function useScannerOutput(
  onFrame: (detections: CameraDetection[]) => void,
  onDecoderFailure: () => void,
): CameraOutput {
  const consecutiveErrorCount = useRef(0);

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      consecutiveErrorCount.current = 0;
      // The resolution is undefined for a result that arrives after the camera has detached.
      const resolution = output.currentResolution;
      if (resolution !== undefined) {
        const frameSize = rotateToScreen(resolution);
        onFrame(barcodes.map((barcode) => toDetection(barcode, frameSize)));
      }
    },
    onError() {
      consecutiveErrorCount.current += 1;
      if (consecutiveErrorCount.current === MAX_CONSECUTIVE_ERROR_COUNT) {
        onDecoderFailure();
      }
    },
  });
  return output;
}
