import { useTranslation } from 'react-i18next';

import { useNotifier } from '../../hooks/useNotifier';
import { useServices } from '../../services/ServicesContext';
import type { WifiPayload } from '../../types/payloads';

/** Returns a function that opens the system's join dialog, or Wi-Fi settings where it cannot. */
export function useJoinNetwork(): (network: WifiPayload) => Promise<void> {
  const { t } = useTranslation();
  const { intents } = useServices();
  const { callService, showError, showSuccess } = useNotifier();

  return async (network) => {
    const result = await callService(() => intents.joinNetwork(network));
    if (!result.ok) {
      return;
    }
    if (result.value === 'saved') {
      showSuccess(t('scan.networkSaved'));
    } else if (result.value === 'failed') {
      showError('joinFailed');
    } else if (result.value === 'unsupported') {
      await callService(() => intents.openWifiSettings());
    }
  };
}
