import { useTranslation } from 'react-i18next';

import { useNotifier } from '../../hooks/useNotifier';
import { attemptServiceCall } from '../../services/attemptServiceCall';
import { useServices } from '../../services/ServicesContext';

export function useCopyText(): (text: string, isSensitive: boolean) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { reportResult } = useNotifier();

  return async (text, isSensitive) => {
    const result = await attemptServiceCall(() =>
      isSensitive ? clipboard.copySensitiveText(text) : clipboard.copyText(text),
    );
    reportResult(result, t('scan.copied'));
  };
}
