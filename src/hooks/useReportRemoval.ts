import { useCallback } from 'react';

import { hideToast, showToast } from '../components/ToastHost';
import type { ToastContent } from '../components/ToastMessage';
import type { ErrorCode } from '../i18n/en/errors';
import { useStores } from '../stores/StoresContext';
import type { Result } from '../types/result';
import { useNotifier } from './useNotifier';

/** Returns a function that shows a removal's error, or offers Undo for as long as it is possible. */
export function useReportRemoval(): (result: Result<ErrorCode>, message: string) => void {
  const { undoStore } = useStores();
  const notifier = useNotifier();

  return useCallback(
    (result, message) => {
      if (!result.ok) {
        notifier.showError(result.error);
        return;
      }
      const content: ToastContent = {
        tone: 'success',
        message,
        onUndo: () => notifier.reportResult(undoStore.getState().undoRemoval()),
      };
      showToast(content);
      const unsubscribe = undoStore.subscribe(() => {
        unsubscribe();
        hideToast(content);
      });
    },
    [notifier, undoStore],
  );
}
