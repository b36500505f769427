import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { OVERLAY_COLORS } from '../../constants/colors';
import { CENTERED_COLUMN, SCREEN_PADDING, SPACING } from '../../constants/dimensions';
import { createDetectionFilter } from '../../domain/codes/detectionFilter';
import { useSafeAreaPadding } from '../../hooks/useSafeAreaPadding';
import { useScanFlow } from '../../hooks/useScanFlow';
import { useSystemBars } from '../../hooks/useSystemBars';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type {
  CameraCapabilities,
  CameraFailure,
  CameraHandle,
} from '../../services/ScannerService';
import { useServices } from '../../services/ServicesContext';
import { useSystemStore } from '../../stores/StoresContext';
import type { CameraDetection } from '../../types/codes';
import { FrameOverlay } from './FrameOverlay';
import { ZoomToggle } from './ZoomToggle';

interface CameraScannerProps {
  hasPermission: boolean;
  /** Stops the camera while an image is picked and decoded. */
  isSuspended: boolean;
  imageButton: ButtonProps;
  onFailure: (failure: CameraFailure) => void;
}

export function CameraScanner({
  hasPermission,
  isSuspended,
  imageButton,
  onFailure,
}: CameraScannerProps): ReactNode {
  const { t } = useTranslation();
  const { CameraView } = useServices().scanner;
  const navigation = useRootNavigation();
  const { recordScan } = useScanFlow();
  const safeAreaPadding = useSafeAreaPadding();
  const isAppActive = useSystemStore((state) => state.isActive);
  const isActive = useIsFocused() && isAppActive && !isSuspended;
  const cameraRef = useRef<CameraHandle>(null);
  const [filter] = useState(createDetectionFilter);
  const [capabilities, setCapabilities] = useState<CameraCapabilities>({
    hasTorch: false,
    maxZoomFactor: 1,
  });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomFactor, setZoomFactor] = useState(1);
  useSystemBars(OVERLAY_COLORS);

  useEffect(() => filter.restartWindow(Date.now()), [filter, isActive]);

  function handleStart(cameraCapabilities: CameraCapabilities): void {
    // A slow camera start must not use up the window that began on the return to this screen.
    filter.restartWindow(Date.now());
    setCapabilities(cameraCapabilities);
    setZoomFactor(1);
  }

  function handleFrame(detections: CameraDetection[]): void {
    // Frames still arrive between a scan and the render that stops the camera.
    const detection =
      isActive && navigation.isFocused() ? filter.processFrame(detections, Date.now()) : null;
    if (detection !== null) {
      navigation.push('ScanResult', recordScan(detection, 'camera'));
    }
  }

  function selectZoom(factor: number): void {
    cameraRef.current?.setZoomFactor(factor);
    setZoomFactor(factor);
  }

  return (
    <View style={styles.screen}>
      {hasPermission && (
        <CameraView
          ref={cameraRef}
          isActive={isActive}
          isTorchOn={isTorchOn && isActive}
          onStart={handleStart}
          onFrame={handleFrame}
          onZoomChange={setZoomFactor}
          onFailure={onFailure}
        />
      )}
      <FrameOverlay />
      <View style={[StyleSheet.absoluteFill, styles.controls, safeAreaPadding]}>
        <ScreenHeader
          isFloating
          title={t('common.scan')}
          actions={
            <IconButton
              hasSurface
              icon="history"
              label={t('history.title')}
              onPress={() => navigation.navigate('History', undefined, { pop: true })}
            />
          }
        />
        <BottomBar style={styles.footer}>
          <Text variant="button" isCentered isCompact>
            {t('scan.hint')}
          </Text>
          {capabilities.maxZoomFactor >= 2 && (
            <ZoomToggle zoomFactor={zoomFactor} onSelect={selectZoom} />
          )}
          <ButtonRow>
            {capabilities.hasTorch && (
              <Button
                variant={isTorchOn ? 'primary' : 'outlined'}
                icon="flashlight"
                label={t('scan.torch')}
                accessibilityLabel={t(isTorchOn ? 'scan.torchOn' : 'scan.torch')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
            <Button {...imageButton} variant="outlined" />
          </ButtonRow>
        </BottomBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVERLAY_COLORS.background },
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  footer: {
    ...CENTERED_COLUMN,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
