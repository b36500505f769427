import { HOUR_MS } from '../../constants/timing';
import { summarizeUsage, type UsageSummary } from '../../domain/usage/summarizeUsage';
import { createUsagePeriod } from '../../domain/usage/usagePeriod';
import type { UsageService } from '../../services/UsageService';
import type { InstalledApp } from '../../types/apps';
import type { UsageEntry, UsageWindow } from '../../types/usage';
import { indexByKey } from '../../utils/collections';

/** A session that is open when the period starts began with an earlier event. */
const EVENT_LOOKBACK_MS = 24 * HOUR_MS;

export interface AppUsage extends UsageEntry {
  app: InstalledApp;
}

export interface UsageReport extends UsageSummary {
  entries: AppUsage[];
}

/**
 * Reports the personal apps among `apps`, which leaves out Quoin and system screens that have no
 * launcher icon. Returns null without Usage Access.
 */
export async function loadUsage(
  usage: UsageService,
  window: UsageWindow,
  apps: InstalledApp[],
): Promise<UsageReport | null> {
  if ((await usage.checkAccess()) === 'denied') {
    return null;
  }
  const period = createUsagePeriod(window, Date.now());
  const events = await usage.queryEvents(period.startsAt - EVENT_LOOKBACK_MS, period.endsAt);
  const buckets =
    window === '7d' ? await usage.queryDailyBuckets(period.startsAt, period.endsAt) : [];
  const appsByPackage = indexByKey(
    apps.filter((app) => !app.isWorkProfile),
    (app) => app.packageName,
  );
  const summary = summarizeUsage({
    period,
    events,
    buckets,
    packageNames: new Set(appsByPackage.keys()),
  });
  const entries = summary.entries.flatMap((entry) => {
    const app = appsByPackage.get(entry.packageName);
    return app === undefined ? [] : { ...entry, app };
  });
  return { ...summary, entries };
}
