import type { UsageEvent } from '../../types/usage';
import type { Interval } from './intervals';

/** The time that one activity spent in the foreground. */
export interface Session extends Interval {
  packageName: string;
}

interface OpenSession {
  packageName: string;
  startsAt: number;
  /** When another activity first resumed. It stands in for an end event that never arrives. */
  supersededAt: number | null;
}

/** Pairs start and end events by package and class. An end without a start is ignored. */
export function pairSessions(events: UsageEvent[], now: number): Session[] {
  const sessions: Session[] = [];
  const openSessions = new Map<string, OpenSession>();
  const pausedActivityIds = new Set<string>();

  function closeSession(activityId: string, endsAt: number): void {
    const session = openSessions.get(activityId);
    if (session !== undefined) {
      sessions.push({ packageName: session.packageName, startsAt: session.startsAt, endsAt });
      openSessions.delete(activityId);
    }
  }

  function closeUnterminatedSession(activityId: string, latestEnd: number): void {
    closeSession(activityId, openSessions.get(activityId)?.supersededAt ?? latestEnd);
  }

  const sortedEvents = [...events].sort((first, second) => first.timestamp - second.timestamp);
  for (const { type, timestamp, packageName, className } of sortedEvents) {
    const activityId = `${packageName}/${className}`;
    switch (type) {
      case 'activityResumed':
        closeUnterminatedSession(activityId, timestamp);
        for (const session of openSessions.values()) {
          session.supersededAt ??= timestamp;
        }
        openSessions.set(activityId, { packageName, startsAt: timestamp, supersededAt: null });
        break;
      case 'activityPaused':
        closeSession(activityId, timestamp);
        pausedActivityIds.add(activityId);
        break;
      case 'activityStopped':
        // A stop that follows a pause belongs to the paused instance, not to a newer one.
        if (!pausedActivityIds.delete(activityId)) {
          closeSession(activityId, timestamp);
        }
        break;
      case 'screenOff':
      case 'deviceShutdown':
        for (const openActivityId of [...openSessions.keys()]) {
          closeSession(openActivityId, timestamp);
        }
        break;
      case 'deviceStartup':
        // The device lost power at an unknown time, so an open session has no known length.
        openSessions.clear();
        pausedActivityIds.clear();
        break;
    }
  }
  for (const activityId of [...openSessions.keys()]) {
    closeUnterminatedSession(activityId, now);
  }
  return sessions;
}
