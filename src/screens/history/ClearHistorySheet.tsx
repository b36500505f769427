import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useNotifier } from '../../hooks/useNotifier';
import { useCodesStore } from '../../stores/StoresContext';

export function ClearHistorySheet(): ReactNode {
  const { t } = useTranslation();
  const { reportResult } = useNotifier();
  const clearHistory = useCodesStore((state) => state.clearHistory);
  const { result } = useAsyncValue(useCodesStore((state) => state.countRecords));
  const scope = result?.ok
    ? t('history.clear.countedScope', { count: result.value })
    : t('history.clear.scope');
  return (
    <ConfirmationSheet
      title={t('history.clear.title')}
      message={t('history.clear.message', { scope })}
      confirmLabel={t('history.clear.action')}
      onConfirm={() => reportResult(clearHistory())}
    />
  );
}
