import type { ComponentType, Ref } from 'react';

import type { CameraDetection, DecodedCode } from '../types/codes';

export type CameraFailure = 'noCamera' | 'cameraFailed';

export interface CameraCapabilities {
  hasTorch: boolean;
  maxZoomFactor: number;
}

export interface CameraHandle {
  setZoomFactor(zoomFactor: number): void;
}

/** The view fills its parent, and handles pinch to zoom and tap to focus itself. */
export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Fires each time the camera starts. */
  onStart: (capabilities: CameraCapabilities) => void;
  /** Fires for each analyzed frame. `detections` can be empty. */
  onFrame: (detections: CameraDetection[]) => void;
  /** Fires after a pinch, with the resulting factor. */
  onZoomChange: (zoomFactor: number) => void;
  onFailure: (failure: CameraFailure) => void;
}

export interface ScannerService {
  CameraView: ComponentType<CameraViewProps>;
  /** Opens the photo picker. Returns the URI of a temporary copy, or null when cancelled. */
  pickImage(): Promise<string | null>;
  /** Decodes every code in a temporary image, then deletes the image, also after a failure. */
  decodeTemporaryImage(imageUri: string): Promise<DecodedCode[]>;
}
