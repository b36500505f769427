import { useEffect, useEffectEvent, useState } from 'react';
import { VisionCamera, type CameraDevice } from 'react-native-vision-camera';

import type { CameraFailure } from '../../services/ScannerService';

async function findDevice(): Promise<CameraDevice | CameraFailure> {
  try {
    const factory = await VisionCamera.createDeviceFactory();
    return factory.getDefaultCamera('back') ?? factory.cameraDevices[0] ?? 'noCamera';
  } catch {
    return 'cameraFailed';
  }
}

/**
 * Returns the back camera, or any other, or null until one is found. The library's
 * `useCameraDevice` cannot tell a phone without a camera from a list that is still loading.
 */
export function useScannerDevice(onFailure: (failure: CameraFailure) => void): CameraDevice | null {
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    let isMounted = true;
    void findDevice().then((result) => {
      if (!isMounted) {
        return;
      }
      if (typeof result === 'string') {
        reportFailure(result);
      } else {
        setDevice(result);
      }
    });
    return () => {
      isMounted = false;
    };
  }, []);

  return device;
}
