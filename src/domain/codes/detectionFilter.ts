import type { CameraDetection, CodeFormat } from '../../types/codes';
import { getDecodedValue } from './createCodeRecord';

const DEDUPLICATION_WINDOW_MS = 3_000;

/** These formats have error correction, so one detection is enough. */
const TWO_DIMENSIONAL_FORMATS: CodeFormat[] = ['QR_CODE', 'AZTEC', 'DATA_MATRIX', 'PDF_417'];

/** Decides which camera frames count as a scan. One filter serves one camera session. */
export interface DetectionFilter {
  /** Returns the detection to accept from this frame, or null. */
  processFrame(detections: CameraDetection[], now: number): CameraDetection | null;
  /** Restarts the deduplication window of the last accepted value. Call it when the camera resumes. */
  restartWindow(now: number): void;
}

function getDistanceFromCenter({ centerX, centerY }: CameraDetection): number {
  return Math.hypot(centerX - 0.5, centerY - 0.5);
}

export function createDetectionFilter(): DetectionFilter {
  const windowStartsByValue = new Map<string, number>();
  let lastDetectedValue: string | null = null;
  let lastAcceptedValue: string | null = null;

  function isDuplicate(value: string, now: number): boolean {
    return now - (windowStartsByValue.get(value) ?? -Infinity) < DEDUPLICATION_WINDOW_MS;
  }

  return {
    processFrame(detections, now) {
      const [nearest] = [...detections].sort(
        (first, second) => getDistanceFromCenter(first) - getDistanceFromCenter(second),
      );
      if (nearest === undefined) {
        return null;
      }
      for (const visibleValue of detections.map(getDecodedValue)) {
        if (isDuplicate(visibleValue, now)) {
          windowStartsByValue.set(visibleValue, now);
        }
      }
      const value = getDecodedValue(nearest);
      const isConfirmed =
        TWO_DIMENSIONAL_FORMATS.includes(nearest.format) || value === lastDetectedValue;
      lastDetectedValue = value;
      if (!isConfirmed || isDuplicate(value, now)) {
        return null;
      }
      windowStartsByValue.set(value, now);
      lastAcceptedValue = value;
      return nearest;
    },

    restartWindow(now) {
      lastDetectedValue = null;
      if (lastAcceptedValue !== null) {
        windowStartsByValue.set(lastAcceptedValue, now);
      }
    },
  };
}
