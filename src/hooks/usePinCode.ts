import { useTranslation } from 'react-i18next';

import { isEncodable } from '../domain/codes/validateDraft';
import { getCodeTitle } from '../i18n/getCodeTitle';
import { useStores } from '../stores/StoresContext';
import type { CodeRecord } from '../types/codes';
import { useNotifier } from './useNotifier';

/** Returns a function that adds a copy of a code to Home. */
export function usePinCode(): (record: CodeRecord) => void {
  const { t } = useTranslation();
  const { homeStore, layoutStore } = useStores();
  const { reportResult, showError, showSuccess } = useNotifier();

  return (record) => {
    const { rawValue } = record;
    const { layout, addContent } = layoutStore.getState();
    if (!isEncodable(rawValue)) {
      showError('payloadTooLong');
    } else if (layout.items.some((item) => item.kind === 'code' && item.rawValue === rawValue)) {
      showSuccess(t('codes.alreadyPinned'));
    } else {
      const result = addContent({ kind: 'code', label: getCodeTitle(record, t), rawValue });
      reportResult(result, t('codes.pinned'));
      if (result.ok) {
        homeStore.getState().showItem(result.itemId);
      }
    }
  };
}
