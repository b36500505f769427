import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordHeaderActions } from '../../components/RecordHeaderActions';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNotifier } from '../../hooks/useNotifier';
import type { ScreenProps } from '../../navigation/routes';
import { useCodesStore } from '../../stores/StoresContext';
import { CodeDisplay } from './CodeDisplay';

export function QrDetailScreen({ route }: ScreenProps<'QrDetail'>): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const { reportResult } = useNotifier();
  const renameRecord = useCodesStore((state) => state.renameRecord);
  const [record, setRecord] = useState(route.params.record);

  function saveLabel(label: string): boolean {
    const result = renameRecord(record, label);
    reportResult(result);
    if (result.ok) {
      setRecord(result.record);
    }
    return result.ok;
  }

  return (
    <CodeDisplay
      rawValue={record.rawValue}
      label={record.label ?? ''}
      detail={t('codes.createdAt', { time: formatDayAndTime(record.createdAt, 'inline') })}
      headerActions={<RecordHeaderActions record={record} isSaved />}
      onSaveLabel={saveLabel}
    />
  );
}
