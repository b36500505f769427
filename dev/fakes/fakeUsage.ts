import { ServiceError } from '../../src/services/ServiceError';
import type { UsageService } from '../../src/services/UsageService';
import { createSampleUsageEvents } from '../samples/usage';
import type { FakeDevice } from './device';
import { SLOW_RESPONSE_MS, waitForDelay } from './waitForDelay';

export function createFakeUsageService(device: FakeDevice): UsageService {
  return {
    checkAccess: async () => device.getState().usageAccess,

    async openAccessSettings() {
      void device.showPrompt('Permit usage access for Quoin?', ['Allow', 'Don’t allow'], (option) =>
        device.setState({ usageAccess: option === 'Allow' ? 'granted' : 'denied' }),
      );
    },

    async queryEvents(startsAt, endsAt) {
      const { usageAccess, usageMode } = device.getState();
      if (usageAccess === 'denied') {
        throw new ServiceError('permissionDenied', 'usageAccess is denied');
      }
      if (usageMode === 'error') {
        throw new ServiceError('systemCallFailed', 'usageMode is error');
      }
      if (usageMode === 'slow') {
        await waitForDelay(SLOW_RESPONSE_MS);
      }
      return usageMode === 'empty'
        ? []
        : createSampleUsageEvents(endsAt).filter((event) => event.timestamp >= startsAt);
    },

    // The sample events cover every period, so no bucket would be used.
    queryDailyBuckets: async () => [],
  };
}
