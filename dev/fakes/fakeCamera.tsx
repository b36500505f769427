import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { QrCode } from '../../src/components/QrCode';
import type { CameraViewProps } from '../../src/services/ScannerService';
import { SAMPLE_CODES, SAMPLE_WIFI_CODE, type SampleCode } from '../samples/codes';
import type { FakeDevice } from './device';

const FRAME_DELAYS_MS = [0, 40, 80, 120];

export function createFakeCameraView(device: FakeDevice): ComponentType<CameraViewProps> {
  /** Reports one code over several frames, as a real camera does. */
  function showCode({ rawValue, format = 'QR_CODE' }: Omit<SampleCode, 'name'>): void {
    const detection = { format, rawValue, displayValue: rawValue, centerX: 0.5, centerY: 0.5 };
    for (const delayMs of FRAME_DELAYS_MS) {
      setTimeout(() => device.events.cameraFrame.emit([detection]), delayMs);
    }
  }

  return function FakeCameraView({
    ref,
    isActive,
    isTorchOn,
    onStart,
    onFrame,
    onFailure,
  }: CameraViewProps): ReactNode {
    const { height } = useWindowDimensions();
    const [zoomFactor, setZoomFactor] = useState(1);
    useImperativeHandle(ref, () => ({ setZoomFactor }));

    const startCamera = useEffectEvent(() => {
      const { cameraFailure, hasTorch } = device.getState();
      if (cameraFailure === null) {
        onStart({ hasTorch, maxZoomFactor: 8 });
      } else {
        onFailure(cameraFailure);
      }
    });
    useEffect(() => {
      if (isActive) {
        startCamera();
      }
      return () => setZoomFactor(1);
    }, [isActive]);
    useEffect(() => device.events.cameraFrame.subscribe(onFrame), [onFrame]);

    return (
      <>
        <View
          aria-label={isActive ? 'Camera preview' : 'Stopped camera'}
          style={[StyleSheet.absoluteFill, styles.scene, isTorchOn && styles.litScene]}
        >
          <Pressable
            role="button"
            aria-label="Sample poster"
            onPress={() => showCode({ rawValue: SAMPLE_WIFI_CODE })}
            style={[styles.poster, { transform: [{ rotate: '-4deg' }, { scale: zoomFactor }] }]}
          >
            <QrCode rawValue={SAMPLE_WIFI_CODE} size={Math.round(height * 0.21)} />
            <Text style={styles.posterText}>Tap a sample to scan it</Text>
          </Pressable>
        </View>
        <View style={styles.samples}>
          {SAMPLE_CODES.map((code) => (
            <Pressable
              key={code.name}
              role="button"
              aria-label={`Sample ${code.name}`}
              onPress={() => showCode(code)}
              style={styles.sample}
            >
              <Text style={styles.sampleText}>{code.name}</Text>
            </Pressable>
          ))}
        </View>
      </>
    );
  };
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#4A3726',
  },
  litScene: { backgroundColor: '#96734F' },
  poster: { alignItems: 'center', padding: 8, borderRadius: 10, backgroundColor: '#FFFFFF' },
  posterText: { fontSize: 12, color: '#222222' },
  samples: {
    position: 'absolute',
    zIndex: 1,
    top: 104,
    start: 12,
    end: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 5,
  },
  sample: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 14,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
  sampleText: { fontSize: 12, color: '#E6E0D8' },
});
