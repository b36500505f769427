const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
  weekday: { weekday: 'short' },
  date: { day: 'numeric', month: 'long' },
  dateWithWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  dateWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_24_HOUR: Intl.DateTimeFormatOptions = {
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

export type DateStyle = keyof typeof DATE_STYLES;

const formatters = new Map<string, Intl.DateTimeFormat>();

function getOptions(style: DateStyle, is24HourFormat: boolean): Intl.DateTimeFormatOptions {
  if (style === 'time' || style === 'hour') {
    return is24HourFormat ? TIME_24_HOUR : { ...DATE_STYLES[style], hourCycle: 'h12' };
  }
  return DATE_STYLES[style];
}

/** Returns a cached formatter, because creating one is slow on Hermes. */
export function getDateFormatter(
  style: DateStyle,
  locale: string,
  is24HourFormat: boolean,
): Intl.DateTimeFormat {
  // A formatter keeps the time zone that it was created in.
  const key = [style, locale, is24HourFormat, new Date().getTimezoneOffset()].join('/');
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, getOptions(style, is24HourFormat));
  formatters.set(key, formatter);
  return formatter;
}
