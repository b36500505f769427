import { MINUTE_MS } from '../constants/timing';

/** Returns local midnight of the day that is `dayOffset` calendar days after `timestamp`. */
export function getDayStart(timestamp: number, dayOffset = 0): number {
  const date = new Date(timestamp);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

/** Returns the local date and time as `2027-01-09-094100`, for file names. */
export function formatFileTimestamp(timestamp: number): string {
  const localTime = new Date(timestamp - new Date(timestamp).getTimezoneOffset() * MINUTE_MS);
  return localTime.toISOString().slice(0, 19).replace('T', '-').replaceAll(':', '');
}
