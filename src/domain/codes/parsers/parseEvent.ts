import type { EventPayload } from '../../../types/payloads';
import { addDuration, parseCalendarTime, type CalendarTime } from '../syntax/calendarTime';
import {
  findLine,
  getTextValue,
  parseContentLines,
  type ContentLine,
} from '../syntax/contentLines';

/** Returns the properties of the first VEVENT, without those of nested components such as VALARM. */
function selectEventLines(lines: ContentLine[]): ContentLine[] {
  const eventLines: ContentLine[] = [];
  const componentStack: string[] = [];
  for (const line of lines) {
    if (line.name === 'BEGIN') {
      componentStack.push(line.escapedValue.trim().toUpperCase());
    } else if (line.name === 'END') {
      if (componentStack.pop() === 'VEVENT') {
        break;
      }
    } else if (componentStack.at(-1) === 'VEVENT') {
      eventLines.push(line);
    }
  }
  return eventLines;
}

function getTime(lines: ContentLine[], name: string): CalendarTime | null {
  const line = findLine(lines, name);
  return line === undefined
    ? null
    : parseCalendarTime(line.escapedValue, line.parameters.get('TZID'));
}

export function parseEvent(text: string): EventPayload | null {
  if (!/^BEGIN: ?(VCALENDAR|VEVENT)/i.test(text)) {
    return null;
  }
  const lines = selectEventLines(parseContentLines(text));
  const start = getTime(lines, 'DTSTART');
  if (start === null) {
    return null;
  }
  const endsAt =
    getTime(lines, 'DTEND')?.timestamp ?? addDuration(start, getTextValue(lines, 'DURATION') ?? '');
  return {
    contentType: 'event',
    title: getTextValue(lines, 'SUMMARY'),
    location: getTextValue(lines, 'LOCATION'),
    description: getTextValue(lines, 'DESCRIPTION'),
    startsAt: start.timestamp,
    endsAt: endsAt !== null && endsAt > start.timestamp ? endsAt : null,
    isAllDay: start.isDateOnly,
  };
}
