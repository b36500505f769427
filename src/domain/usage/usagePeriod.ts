import { HOUR_MS, MINUTE_MS } from '../../constants/timing';
import type { UsageWindow } from '../../types/usage';
import { createRange } from '../../utils/collections';
import { getDayStart } from '../../utils/dates';
import type { Interval } from './intervals';

const HOUR_COUNT = 24;
const DAY_COUNT = 7;

export interface UsagePeriod extends Interval {
  window: UsageWindow;
  /** Consecutive intervals that cover the period: one for each hour or each local day. */
  bins: Interval[];
}

/** Bins follow clock hours. The first one also takes the partial hour before it. */
function getHourStarts(now: number): number[] {
  const currentHourStart = now - new Date(now).getMinutes() * MINUTE_MS - (now % MINUTE_MS);
  return createRange(HOUR_COUNT).map((index) =>
    index === 0
      ? now - HOUR_COUNT * HOUR_MS
      : currentHourStart - (HOUR_COUNT - 1 - index) * HOUR_MS,
  );
}

function getDayStarts(now: number): number[] {
  return createRange(DAY_COUNT).map((index) => getDayStart(now, index + 1 - DAY_COUNT));
}

/** `24h` is the 24 hours before `now`. `7d` is today and the six local days before it. */
export function createUsagePeriod(window: UsageWindow, now: number): UsagePeriod {
  const binStarts = window === '24h' ? getHourStarts(now) : getDayStarts(now);
  return {
    window,
    startsAt: Math.min(...binStarts),
    endsAt: now,
    bins: binStarts.map((startsAt, index) => ({ startsAt, endsAt: binStarts[index + 1] ?? now })),
  };
}
