import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useCodesStore } from '../stores/StoresContext';
import type { CodeRecord } from '../types/codes';
import { useReportRemoval } from './useReportRemoval';

/** Returns a function that deletes a record, offers Undo and reports whether it succeeded. */
export function useDeleteRecord(): (record: CodeRecord) => boolean {
  const { t } = useTranslation();
  const deleteRecord = useCodesStore((state) => state.deleteRecord);
  const reportRemoval = useReportRemoval();

  return useCallback(
    (record) => {
      const result = deleteRecord(record);
      reportRemoval(result, t('codes.deleted'));
      return result.ok;
    },
    [t, deleteRecord, reportRemoval],
  );
}
