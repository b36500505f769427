import { useEffect, useEffectEvent } from 'react';

import { useNotifier } from '../../hooks/useNotifier';
import { useScanFlow } from '../../hooks/useScanFlow';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { LaunchRequest } from '../../services/LaunchRequestService';
import { useServices } from '../../services/ServicesContext';

/** Opens the screen for each share, tile tap or static shortcut, also from a cold start. */
export function useLaunchRequests(): void {
  const { launchRequests } = useServices();
  const navigation = useRootNavigation();
  const { callService, showError } = useNotifier();
  const { scanImage } = useScanFlow();

  async function handleRequest(request: LaunchRequest): Promise<void> {
    switch (request.kind) {
      case 'scan':
        return navigation.navigate('Scan', undefined, { pop: true });
      case 'create':
        return navigation.navigate('Create', undefined, { pop: true });
      case 'sharedText':
        return navigation.push('Create', { sharedText: request.text });
      case 'sharedImage':
        return scanImage(request.imageUri);
      case 'rejectedShare':
        return showError(request.reason);
    }
  }

  const drainQueue = useEffectEvent(async () => {
    const result = await callService(() => launchRequests.drainRequests());
    for (const request of result.ok ? result.value : []) {
      await handleRequest(request);
    }
  });

  useEffect(() => {
    void drainQueue();
    return launchRequests.onRequestQueued(() => void drainQueue());
  }, [launchRequests]);
}
