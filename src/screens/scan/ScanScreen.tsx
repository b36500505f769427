import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import { OVERLAY_COLORS } from '../../constants/colors';
import { ColorsContext } from '../../hooks/useColors';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useNotifier } from '../../hooks/useNotifier';
import { useScanFlow } from '../../hooks/useScanFlow';
import type { CameraFailure } from '../../services/ScannerService';
import { useServices } from '../../services/ServicesContext';
import { CameraScanner } from './CameraScanner';
import { CameraUnavailable } from './CameraUnavailable';
import { useCameraPermission } from './useCameraPermission';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const { callService } = useNotifier();
  const { scanImage } = useScanFlow();
  const { isRunning: isScanningImage, runTask } = useExclusiveTask();
  const permission = useCameraPermission();
  const [failure, setFailure] = useState<CameraFailure | null>(null);

  async function pickAndScanImage(): Promise<void> {
    const result = await callService(() => scanner.pickImage());
    if (result.ok && result.value !== null) {
      await scanImage(result.value);
    }
  }

  const imageButton: ButtonProps = {
    icon: 'image-outline',
    label: t('scan.fromImage'),
    isBusy: isScanningImage,
    onPress: () => runTask(pickAndScanImage),
  };
  const reason = permission === 'asking' || permission === 'denied' ? permission : failure;
  if (reason !== null) {
    return (
      <CameraUnavailable
        reason={reason}
        imageButton={imageButton}
        onRetry={() => setFailure(null)}
      />
    );
  }
  return (
    <ColorsContext value={OVERLAY_COLORS}>
      <CameraScanner
        hasPermission={permission === 'granted'}
        isSuspended={isScanningImage}
        imageButton={imageButton}
        onFailure={setFailure}
      />
    </ColorsContext>
  );
}
