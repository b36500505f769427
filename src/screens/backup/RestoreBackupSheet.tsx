import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { getGridSize } from '../../domain/layout/pages';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNotifier } from '../../hooks/useNotifier';
import { useStores } from '../../stores/StoresContext';
import { BACKUP_PARTS } from './backupParts';

export function RestoreBackupSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const { reportResult } = useNotifier();
  const [{ restorePlan, applyRestorePlan, discardRestorePlan }] = useState(
    useStores().transferStore.getState,
  );

  useEffect(() => discardRestorePlan, [discardRestorePlan]);

  if (restorePlan === null) {
    throw new Error('RestoreBackupSheet needs a restorePlan, received null');
  }
  const { createdAt, missingAppLabels } = restorePlan;
  const { layout, records, counters, settings } = restorePlan.data;
  const summaries = {
    layout: [
      t('backup.itemCount', { count: layout.items.length }),
      t('backup.pageCount', { count: layout.pages.length }),
    ],
    history: [t('backup.codeCount', { count: records.length })],
    totals: [t('common.totals', { ...counters })],
    settings: [
      t('common.gridSize', { ...getGridSize(layout) }),
      t(`settings.themes.${settings.theme}`),
    ],
  };

  return (
    <ConfirmationSheet
      title={t('backup.restore.title')}
      message={t('backup.restore.message', { time: formatDayAndTime(createdAt, 'inline') })}
      confirmLabel={t('backup.restore.action')}
      onConfirm={() => reportResult(applyRestorePlan(restorePlan), t('backup.restore.done'))}
    >
      {missingAppLabels.length > 0 && (
        <Notice
          title={t('backup.missingApps.title', { count: missingAppLabels.length })}
          message={t('backup.missingApps.message', { labels: missingAppLabels.join(', ') })}
        />
      )}
      <RowGroup>
        {BACKUP_PARTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`backup.parts.${name}.title`)}
            subtitle={summaries[name].join(t('common.separator'))}
          />
        ))}
      </RowGroup>
    </ConfirmationSheet>
  );
}
