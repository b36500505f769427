import type { UsageBucket, UsageEntry, UsageEvent } from '../../types/usage';
import { groupByKey, sumValues } from '../../utils/collections';
import { getDurationMs, getOverlapMs, mergeIntervals, type Interval } from './intervals';
import { pairSessions } from './pairSessions';
import type { UsagePeriod } from './usagePeriod';

export interface UsageInput {
  period: UsagePeriod;
  events: UsageEvent[];
  buckets: UsageBucket[];
  /** The packages to report. Events of other packages still end sessions. */
  packageNames: Set<string>;
}

export interface UsageSummary {
  period: UsagePeriod;
  /** Time in any app. Two apps in split screen count once. */
  totalMs: number;
  /** One total for each of the period's bins. */
  binTotalsMs: number[];
  /** Longest first. */
  entries: UsageEntry[];
}

/** A bucket has no finer resolution, so its time is spread evenly over its interval. */
function getBucketShareMs(bucket: UsageBucket, range: Interval): number {
  return (
    (Math.max(0, bucket.totalForegroundMs) * getOverlapMs(bucket, range)) / getDurationMs(bucket)
  );
}

function sumForegroundMs(
  disjointSessions: Interval[],
  buckets: UsageBucket[],
  range: Interval,
): number {
  const sessionMs = disjointSessions.reduce(
    (total, session) => total + getOverlapMs(session, range),
    0,
  );
  const bucketMs = sumValues(buckets.map((bucket) => getBucketShareMs(bucket, range)));
  return Math.min(Math.round(sessionMs + bucketMs), getDurationMs(range));
}

/** Totals come from events. Buckets fill in only the time before the first event. */
export function summarizeUsage({
  period,
  events,
  buckets,
  packageNames,
}: UsageInput): UsageSummary {
  const isReported = (interval: Interval & { packageName: string }): boolean =>
    packageNames.has(interval.packageName) && getOverlapMs(interval, period) > 0;
  const firstEventAt = events.reduce(
    (earliest, event) => Math.min(earliest, event.timestamp),
    period.endsAt,
  );
  const sessions = pairSessions(events, period.endsAt).filter(isReported);
  const earlyBuckets = buckets.filter(
    (bucket) => isReported(bucket) && bucket.endsAt <= firstEventAt,
  );

  const sessionsByPackage = groupByKey(sessions, (session) => session.packageName);
  const bucketsByPackage = groupByKey(earlyBuckets, (bucket) => bucket.packageName);
  const entries = [...packageNames].map((packageName): UsageEntry => {
    const appSessions = mergeIntervals(sessionsByPackage.get(packageName) ?? []);
    const appBuckets = bucketsByPackage.get(packageName) ?? [];
    const lastUsedAt =
      appSessions.at(-1)?.endsAt ?? Math.max(0, ...appBuckets.map((bucket) => bucket.lastUsedAt));
    return {
      packageName,
      totalForegroundMs: sumForegroundMs(appSessions, appBuckets, period),
      lastUsedAt: Math.min(lastUsedAt, period.endsAt),
      window: period.window,
    };
  });

  const allSessions = mergeIntervals(sessions);
  const binTotalsMs = period.bins.map((bin) => sumForegroundMs(allSessions, earlyBuckets, bin));
  return {
    period,
    totalMs: sumValues(binTotalsMs),
    binTotalsMs,
    entries: entries
      .filter((entry) => entry.totalForegroundMs > 0)
      .sort((first, second) => second.totalForegroundMs - first.totalForegroundMs),
  };
}
