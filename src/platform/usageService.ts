import type { UsageService } from '../services/UsageService';
import { callNative } from './callNative';
import { NativeLauncher } from './specs/NativeLauncher';

export const usageService: UsageService = {
  async checkAccess() {
    const hasAccess = await callNative(() => NativeLauncher.hasUsageAccess());
    return hasAccess ? 'granted' : 'denied';
  },
  openAccessSettings: () => callNative(() => NativeLauncher.openUsageAccessSettings()),
  queryEvents: (startsAt, endsAt) =>
    callNative(() => NativeLauncher.queryUsageEvents(startsAt, endsAt)),
  queryDailyBuckets: (startsAt, endsAt) =>
    callNative(() => NativeLauncher.queryUsageBuckets(startsAt, endsAt)),
};
