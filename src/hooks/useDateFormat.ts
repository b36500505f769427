import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDateFormatter, type DateStyle } from '../i18n/dateFormats';
import { useSystemStore } from '../stores/StoresContext';
import { getDayStart } from '../utils/dates';

/** `inline` is the form inside a sentence: "yesterday", not "Yesterday". */
type DayForm = 'standalone' | 'inline';

export interface DateFormat {
  formatDate(timestamp: number, style: DateStyle): string;
  /** Returns "Today", "Yesterday" or the date. */
  formatDay(timestamp: number, form?: DayForm): string;
  formatDayAndTime(timestamp: number, form?: DayForm): string;
}

/** Formats dates in the system's locale and its 12- or 24-hour setting. */
export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const locale = useSystemStore((state) => state.locale);
  const is24HourFormat = useSystemStore((state) => state.is24HourFormat);

  return useMemo(() => {
    function formatDate(timestamp: number, style: DateStyle): string {
      return getDateFormatter(style, locale, is24HourFormat).format(timestamp);
    }

    function formatDay(timestamp: number, form: DayForm = 'standalone'): string {
      const now = Date.now();
      if (getDayStart(timestamp) === getDayStart(now)) {
        return t(`common.today.${form}`);
      }
      if (getDayStart(timestamp) === getDayStart(now, -1)) {
        return t(`common.yesterday.${form}`);
      }
      const isThisYear = new Date(timestamp).getFullYear() === new Date(now).getFullYear();
      return formatDate(timestamp, isThisYear ? 'date' : 'dateWithYear');
    }

    function formatDayAndTime(timestamp: number, form?: DayForm): string {
      return t('common.dayAndTime', {
        day: formatDay(timestamp, form),
        time: formatDate(timestamp, 'time'),
      });
    }

    return { formatDate, formatDay, formatDayAndTime };
  }, [t, locale, is24HourFormat]);
}
