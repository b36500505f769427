import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Camera, type CameraDevice, type CameraRef } from 'react-native-vision-camera';

import type { CameraViewProps } from '../../services/ScannerService';
import type { CameraDetection } from '../../types/codes';
import { ignoreFailure } from '../callNative';
import { useScannerDevice } from './useScannerDevice';
import { useScannerOutput } from './useScannerOutput';

/**
 * Torch and zoom go through the controller instead of props. CameraX rejects either request while
 * the camera is closed or when a newer one replaces it, and a prop would report that to `onError`.
 */
export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onStart,
  onFrame,
  onZoomChange,
  onFailure,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const isPinching = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function handleFrame(detections: CameraDetection[]): void {
    // The camera stops asynchronously, so frames can follow its deactivation.
    if (isActive) {
      onFrame(detections);
    }
  }

  function handleError(): void {
    onFailure('cameraFailed');
  }

  function handleStart({ hasTorch, maxZoom }: CameraDevice): void {
    setIsRunning(true);
    onStart({ hasTorch, maxZoomFactor: maxZoom });
  }

  function handleTouchStart(event: GestureResponderEvent): void {
    isPinching.current = event.nativeEvent.touches.length > 1;
  }

  // The native zoom gesture has no callback.
  function handleTouchEnd(): void {
    const controller = cameraRef.current?.controller;
    if (isPinching.current && controller !== undefined) {
      onZoomChange(controller.zoom);
    }
  }

  const device = useScannerDevice(onFailure);
  const output = useScannerOutput(handleFrame, handleError);

  useImperativeHandle(ref, () => ({
    setZoomFactor(zoomFactor) {
      const controller = cameraRef.current?.controller;
      if (controller !== undefined) {
        const zoom = Math.min(Math.max(zoomFactor, controller.minZoom), controller.maxZoom);
        void ignoreFailure(controller.setZoom(zoom));
      }
    },
  }));

  useEffect(() => {
    if (isRunning && device?.hasTorch) {
      void ignoreFailure(cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off'));
    }
  }, [device, isRunning, isTorchOn]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
    >
      {device !== null && (
        <Camera
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          device={device}
          isActive={isActive}
          outputs={[output]}
          orientationSource="interface"
          // A TextureView, which follows screen transitions. The default SurfaceView does not.
          implementationMode="compatible"
          enableNativeZoomGesture
          enableNativeTapToFocusGesture
          onStarted={() => handleStart(device)}
          onStopped={() => setIsRunning(false)}
          onError={handleError}
        />
      )}
    </View>
  );
}
