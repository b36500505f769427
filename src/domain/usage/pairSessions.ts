import type { UsageEvent } from '../../types/usage';
import type { Interval } from './intervals';

/** The time that one activity spent in the foreground. */
export interface Session extends Interval {
  packageName: string;
}

interface Activity {
  packageName: string;
  /** Null while the activity is not in the foreground. */
  resumedAt: number | null;
  /** When another activity next resumed. It stands in for an end event that never arrives. */
  supersededAt: number | null;
  isAwaitingStop: boolean;
}

/** Pairs start and end events by package and class. An end without a start is ignored. */
export function pairSessions(events: UsageEvent[], now: number): Session[] {
  const sessions: Session[] = [];
  const activitiesByPackage = new Map<string, Map<string | null, Activity>>();
  const resumedActivities = new Set<Activity>();
  let lastResumedActivity: Activity | null = null;

  function getActivity({ packageName, className }: UsageEvent): Activity {
    const activitiesByClass =
      activitiesByPackage.get(packageName) ?? new Map<string | null, Activity>();
    let activity = activitiesByClass.get(className);
    if (activity === undefined) {
      activity = { packageName, resumedAt: null, supersededAt: null, isAwaitingStop: false };
      activitiesByPackage.set(packageName, activitiesByClass.set(className, activity));
    }
    return activity;
  }

  function closeSession(activity: Activity, endsAt: number): void {
    if (activity.resumedAt !== null) {
      sessions.push({ packageName: activity.packageName, startsAt: activity.resumedAt, endsAt });
      activity.resumedAt = null;
    }
  }

  const sortedEvents = [...events].sort((first, second) => first.timestamp - second.timestamp);
  for (const event of sortedEvents) {
    const { timestamp } = event;
    const activity = getActivity(event);
    switch (event.type) {
      case 'activityResumed':
        if (lastResumedActivity !== null) {
          lastResumedActivity.supersededAt = timestamp;
        }
        closeSession(activity, activity.supersededAt ?? timestamp);
        activity.resumedAt = timestamp;
        activity.supersededAt = null;
        resumedActivities.add(activity);
        lastResumedActivity = activity;
        break;
      case 'activityPaused':
        closeSession(activity, timestamp);
        activity.isAwaitingStop = true;
        break;
      case 'activityStopped':
        // A stop that follows a pause belongs to the paused instance, not to a newer one.
        if (!activity.isAwaitingStop) {
          closeSession(activity, timestamp);
        }
        activity.isAwaitingStop = false;
        break;
      case 'screenOff':
      case 'deviceShutdown':
        for (const resumedActivity of resumedActivities) {
          closeSession(resumedActivity, timestamp);
        }
        resumedActivities.clear();
        break;
      case 'deviceStartup':
        // The device lost power at an unknown time, so an open session has no known length.
        resumedActivities.clear();
        activitiesByPackage.clear();
        break;
    }
  }
  for (const activity of resumedActivities) {
    closeSession(activity, activity.supersededAt ?? now);
  }
  return sessions;
}
