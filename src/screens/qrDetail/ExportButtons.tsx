import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useNotifier } from '../../hooks/useNotifier';
import { useServices } from '../../services/ServicesContext';
import { formatFileTimestamp } from '../../utils/dates';

function createFileName(): string {
  return `quoin-qr-${formatFileTimestamp(Date.now())}.png`;
}

export function ExportButtons({ canvasRef }: { canvasRef: RefObject<View | null> }): ReactNode {
  const { t } = useTranslation();
  const { imageExport, permissions } = useServices();
  const { callService, showError, showSuccess } = useNotifier();
  const saveTask = useExclusiveTask();
  const shareTask = useExclusiveTask();

  function getCanvas(): View {
    if (canvasRef.current === null) {
      throw new Error('canvasRef must point to a mounted ExportCanvas, received null');
    }
    return canvasRef.current;
  }

  async function saveImage(): Promise<void> {
    if ((await permissions.requestMedia()) !== 'granted') {
      showError('mediaDenied');
      return;
    }
    await imageExport.saveViewToGallery(getCanvas(), createFileName());
    showSuccess(t('codes.savedToGallery'));
  }

  function shareImage(): Promise<void> {
    return imageExport.shareView(getCanvas(), createFileName());
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('common.save')}
        isBusy={saveTask.isRunning}
        onPress={() => saveTask.runTask(() => callService(saveImage))}
      />
      <Button
        icon="share-variant-outline"
        label={t('common.share')}
        isBusy={shareTask.isRunning}
        onPress={() => shareTask.runTask(() => callService(shareImage))}
      />
    </ButtonRow>
  );
}
