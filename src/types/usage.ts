export type UsageWindow = '24h' | '7d';

export interface UsageEntry {
  packageName: string;
  totalForegroundMs: number;
  lastUsedAt: number;
  window: UsageWindow;
}

export type UsageEventType =
  | 'activityResumed'
  | 'activityPaused'
  | 'activityStopped'
  | 'screenOff'
  | 'deviceShutdown'
  | 'deviceStartup';

export interface UsageEvent {
  type: UsageEventType;
  timestamp: number;
  packageName: string;
  className: string | null;
}

/** One package's total in one of the system's daily intervals. */
export interface UsageBucket {
  packageName: string;
  startsAt: number;
  endsAt: number;
  totalForegroundMs: number;
  lastUsedAt: number;
}
