import type { ScannerService } from '../services/ScannerService';
import { callNative } from './callNative';
import { CameraView } from './camera/CameraView';
import { pickImage } from './pickImage';
import { NativeLauncher } from './specs/NativeLauncher';

export const scannerService: ScannerService = {
  CameraView,
  pickImage: () => callNative(pickImage, 'fileUnreadable'),
  decodeTemporaryImage: (imageUri) =>
    callNative(() => NativeLauncher.decodeTemporaryImage(imageUri)),
};
