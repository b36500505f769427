import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ToastHost';
import type { ErrorCode } from '../i18n/en/errors';
import { attemptServiceCall, type ServiceResult } from '../services/attemptServiceCall';
import type { Result } from '../types/result';

export interface Notifier {
  showSuccess(message: string): void;
  showError(error: ErrorCode): void;
  /** Shows the error of a failure, or else `successMessage` if there is one. */
  reportResult(result: Result<ErrorCode>, successMessage?: string): void;
  /** Runs a service call and shows its error if it rejects. */
  callService<Value>(call: () => Promise<Value>): Promise<ServiceResult<Value>>;
}

export function useNotifier(): Notifier {
  const { t } = useTranslation();

  return useMemo(() => {
    const notifier: Notifier = {
      showSuccess: (message) => showToast({ tone: 'success', message }),

      showError: (error) => showToast({ tone: 'error', message: t(`errors.${error}`) }),

      reportResult(result, successMessage) {
        if (!result.ok) {
          notifier.showError(result.error);
        } else if (successMessage !== undefined) {
          notifier.showSuccess(successMessage);
        }
      },

      async callService(call) {
        const result = await attemptServiceCall(call);
        notifier.reportResult(result);
        return result;
      },
    };
    return notifier;
  }, [t]);
}
