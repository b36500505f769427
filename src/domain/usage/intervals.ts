/** A half-open range of epoch milliseconds. */
export interface Interval {
  startsAt: number;
  endsAt: number;
}

export function getDurationMs({ startsAt, endsAt }: Interval): number {
  return Math.max(0, endsAt - startsAt);
}

function areIntersecting(first: Interval, second: Interval): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

/** Neither interval may end before it starts. */
export function getOverlapMs(first: Interval, second: Interval): number {
  return areIntersecting(first, second)
    ? Math.min(first.endsAt, second.endsAt) - Math.max(first.startsAt, second.startsAt)
    : 0;
}

/** Returns the union of `intervals` as sorted, disjoint intervals. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  const sortedIntervals = [...intervals].sort((first, second) => first.startsAt - second.startsAt);
  for (const interval of sortedIntervals) {
    const lastIndex = mergedIntervals.length - 1;
    const lastInterval = mergedIntervals[lastIndex];
    if (lastInterval === undefined || interval.startsAt > lastInterval.endsAt) {
      mergedIntervals.push(interval);
    } else if (interval.endsAt > lastInterval.endsAt) {
      mergedIntervals[lastIndex] = { startsAt: lastInterval.startsAt, endsAt: interval.endsAt };
    }
  }
  return mergedIntervals;
}
