import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useNotifier } from '../../hooks/useNotifier';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import type { OpenBackupFailure } from '../../stores/transferStore';
import { BACKUP_PARTS } from './backupParts';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const { transferStore } = useStores();
  const { reportResult } = useNotifier();
  const saveTask = useExclusiveTask();
  const openTask = useExclusiveTask();
  const [failure, setFailure] = useState<OpenBackupFailure | null>(null);

  async function saveBackup(): Promise<void> {
    const result = await transferStore.getState().exportBackup();
    if (!result.ok || !result.isCancelled) {
      reportResult(result, t('backup.saved'));
    }
  }

  async function openBackup(): Promise<void> {
    const result = await transferStore.getState().openBackup();
    setFailure(result.ok ? null : result);
    if (result.ok && !result.isCancelled) {
      navigation.navigate('RestoreBackup');
    }
  }

  const footer = (
    <>
      <Button
        icon="tray-arrow-down"
        label={t('backup.save')}
        isBusy={saveTask.isRunning}
        onPress={() => saveTask.runTask(saveBackup)}
      />
      <Button
        variant="secondary"
        icon="backup-restore"
        label={t('backup.open')}
        isBusy={openTask.isRunning}
        onPress={() => openTask.runTask(openBackup)}
      />
    </>
  );

  return (
    <Screen title={t('backup.title')} footer={footer}>
      <ScrollBody>
        {failure && (
          <Notice
            title={t('backup.notRestored')}
            message={t(`errors.${failure.error}`, { fieldPath: failure.fieldPath ?? '' })}
          />
        )}
        <Notice
          title={t('backup.passwordNotice.title')}
          message={t('backup.passwordNotice.message')}
        />
        <SectionTitle>{t('backup.contents')}</SectionTitle>
        <RowGroup>
          {BACKUP_PARTS.map(({ name, icon }) => (
            <Row
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`backup.parts.${name}.title`)}
              subtitle={t(`backup.parts.${name}.description`)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
