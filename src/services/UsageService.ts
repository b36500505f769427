import type { UsageBucket, UsageEvent } from '../types/usage';

/** Times are epoch milliseconds. A query rejects with `permissionDenied` without Usage Access. */
export interface UsageService {
  checkAccess(): Promise<'granted' | 'denied'>;
  openAccessSettings(): Promise<void>;
  /** Returns the events of the personal profile in the order that the system recorded them. */
  queryEvents(startsAt: number, endsAt: number): Promise<UsageEvent[]>;
  queryDailyBuckets(startsAt: number, endsAt: number): Promise<UsageBucket[]>;
}
