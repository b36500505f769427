import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteRecord } from '../hooks/useDeleteRecord';
import { usePinCode } from '../hooks/usePinCode';
import { useCloseRoute } from '../navigation/useCloseRoute';
import type { CodeRecord } from '../types/codes';
import { IconButton } from './IconButton';

interface RecordHeaderActionsProps {
  record: CodeRecord;
  isSaved: boolean;
}

export function RecordHeaderActions({ record, isSaved }: RecordHeaderActionsProps): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const deleteRecord = useDeleteRecord();
  const pinCode = usePinCode();

  function handleDelete(): void {
    if (deleteRecord(record)) {
      closeRoute();
    }
  }

  return (
    <>
      {record.format === 'QR_CODE' && record.rawValue !== '' && (
        <IconButton icon="pin-outline" label={t('codes.pin')} onPress={() => pinCode(record)} />
      )}
      {isSaved && (
        <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={handleDelete} />
      )}
    </>
  );
}
