/** A half-open range of epoch milliseconds. */
export interface Interval {
  startsAt: number;
  endsAt: number;
}

export function getDurationMs({ startsAt, endsAt }: Interval): number {
  return Math.max(0, endsAt - startsAt);
}

export function getOverlapMs(first: Interval, second: Interval): number {
  return Math.max(
    0,
    Math.min(first.endsAt, second.endsAt) - Math.max(first.startsAt, second.startsAt),
  );
}

/** Returns the union of `intervals` as sorted, disjoint intervals. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  const sortedIntervals = [...intervals].sort((first, second) => first.startsAt - second.startsAt);
  for (const { startsAt, endsAt } of sortedIntervals) {
    const lastInterval = mergedIntervals.at(-1);
    if (lastInterval !== undefined && startsAt <= lastInterval.endsAt) {
      lastInterval.endsAt = Math.max(lastInterval.endsAt, endsAt);
    } else {
      mergedIntervals.push({ startsAt, endsAt });
    }
  }
  return mergedIntervals;
}
