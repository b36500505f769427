import { HOUR_MS, MINUTE_MS } from '../../src/constants/timing';
import type { UsageEvent } from '../../src/types/usage';
import { getSampleApp } from './apps';

const APP_ROTATION = [
  'Browser',
  'Messages',
  'Music',
  'Browser',
  'Maps',
  'Mail',
  'Messages',
  'Notes',
  'Browser',
  'News',
  'Camera',
];
const FIRST_WAKING_HOUR = 7;

/** Returns eight days of sessions that end at `now`, with none at night. */
export function createSampleUsageEvents(now: number): UsageEvent[] {
  const events: UsageEvent[] = [];
  let endsAt = now - 4 * MINUTE_MS;
  for (let index = 0; endsAt > now - 8 * 24 * HOUR_MS; index += 1) {
    const { packageName, activityName: className } = getSampleApp(
      APP_ROTATION[index % APP_ROTATION.length] ?? '',
    );
    const startsAt = endsAt - (2 + ((index * 7 + 5) % 19)) * MINUTE_MS;
    if (new Date(startsAt).getHours() >= FIRST_WAKING_HOUR) {
      events.push(
        { type: 'activityPaused', timestamp: endsAt, packageName, className },
        { type: 'activityResumed', timestamp: startsAt, packageName, className },
      );
    }
    const dayFactor = 0.7 + ((new Date(startsAt).getDay() * 3) % 7) / 4;
    endsAt = startsAt - Math.round(((index * index * 13) % 61) * dayFactor) * MINUTE_MS;
  }
  return events.reverse();
}
