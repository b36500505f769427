import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useNotifier } from '../../hooks/useNotifier';
import type { CameraFailure } from '../../services/ScannerService';
import { useServices } from '../../services/ServicesContext';

interface CameraUnavailableProps {
  reason: 'asking' | 'denied' | CameraFailure;
  imageButton: ButtonProps;
  onRetry: () => void;
}

export function CameraUnavailable({
  reason,
  imageButton,
  onRetry,
}: CameraUnavailableProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { callService } = useNotifier();
  const footer = (
    <>
      {reason === 'denied' && (
        <Button
          label={t('scan.openSettings')}
          onPress={() => callService(() => permissions.openAppSettings())}
        />
      )}
      {reason === 'cameraFailed' && (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
      <Button {...imageButton} variant={reason === 'noCamera' ? 'primary' : 'secondary'} />
    </>
  );
  return (
    <Screen title={t('common.scan')} footer={footer}>
      <EmptyState
        icon={reason === 'asking' ? 'camera-outline' : 'camera-off-outline'}
        title={t(`scan.${reason}.title`)}
        message={t(`scan.${reason}.message`)}
      />
    </Screen>
  );
}
