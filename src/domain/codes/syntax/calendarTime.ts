import { HOUR_MS, MINUTE_MS } from '../../../constants/timing';
import { getDayStart } from '../../../utils/dates';

export interface CalendarTime {
  timestamp: number;
  isDateOnly: boolean;
}

type DateFields = [
  year: number,
  monthIndex: number,
  day: number,
  hour: number,
  minute: number,
  second: number,
];

const TIME_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?(Z|[+-]\d\d:?\d\d)?)?$/i;
const DURATION_PATTERN =
  /^\+?P(?:(\d{1,4})W)?(?:(\d{1,5})D)?(?:T(?:(\d{1,6})H)?(?:(\d{1,7})M)?(?:(\d{1,9})S)?)?$/i;

const zoneFormatters = new Map<string, Intl.DateTimeFormat>();

/** Returns null for a `timeZone` that the system does not know. */
function getZoneFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    const formatter =
      zoneFormatters.get(timeZone) ??
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
        second: 'numeric',
      });
    zoneFormatters.set(timeZone, formatter);
    return formatter;
  } catch {
    return null;
  }
}

function getZoneOffsetMs(formatter: Intl.DateTimeFormat, timestamp: number): number {
  const numbers = formatter.format(timestamp).match(/\d+/g)?.map(Number) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = numbers;
  // With hour12 off, en-US formats midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - timestamp;
}

function parseUtcOffsetMs(offset: string): number {
  const [, sign, hours = 0, minutes = 0] = /^([+-])(\d\d):?(\d\d)$/.exec(offset) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function resolveTimestamp(
  fields: DateFields,
  utcOffset: string | undefined,
  timeZone: string | undefined,
): number {
  const utcTimestamp = Date.UTC(...fields);
  if (utcOffset !== undefined) {
    return utcTimestamp - parseUtcOffsetMs(utcOffset);
  }
  const formatter = timeZone === undefined ? null : getZoneFormatter(timeZone);
  if (formatter === null) {
    return new Date(...fields).getTime();
  }
  // The second pass corrects an estimate that fell on the other side of a daylight saving change.
  const estimate = utcTimestamp - getZoneOffsetMs(formatter, utcTimestamp);
  return utcTimestamp - getZoneOffsetMs(formatter, estimate);
}

/** Parses an iCalendar date or date-time. A date, or a time with no known zone, is local. */
export function parseCalendarTime(
  value: string,
  timeZone: string | undefined,
): CalendarTime | null {
  const match = TIME_PATTERN.exec(value.trim());
  if (match === null) {
    return null;
  }
  const [, year, month, day, hour, minute, second, utcOffset] = match;
  const fields: DateFields = [
    Number(year),
    Number(month) - 1,
    Number(day),
    Number(hour ?? 0),
    Number(minute ?? 0),
    Number(second ?? 0),
  ];
  const date = new Date(Date.UTC(...fields));
  if (date.getUTCMonth() !== Number(month) - 1 || date.getUTCHours() !== Number(hour ?? 0)) {
    return null;
  }
  const isDateOnly = hour === undefined;
  return {
    timestamp: resolveTimestamp(fields, utcOffset, isDateOnly ? undefined : timeZone),
    isDateOnly,
  };
}

/** Adds an iCalendar duration such as `PT1H30M` to `start`. Returns null when it is malformed. */
export function addDuration(start: CalendarTime, duration: string): number | null {
  const match = DURATION_PATTERN.exec(duration);
  if (match === null) {
    return null;
  }
  const [, weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0] = match;
  const dayCount = Number(weeks) * 7 + Number(days);
  if (start.isDateOnly) {
    return getDayStart(start.timestamp, dayCount);
  }
  return (
    start.timestamp +
    (dayCount * 24 + Number(hours)) * HOUR_MS +
    Number(minutes) * MINUTE_MS +
    Number(seconds) * 1000
  );
}
