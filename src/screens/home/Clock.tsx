import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { OVERLAY_COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/dimensions';
import { DIRECTION_SIGN } from '../../constants/direction';
import { MINUTE_MS } from '../../constants/timing';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../services/ServicesContext';
import { useSystemStore } from '../../stores/StoresContext';
import { getRectStyle, type Rect } from './geometry/rects';

/** Returns the time, updated on each minute and on resume, because timers stop during a pause. */
function useCurrentMinute(): number {
  const { lifecycle } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => lifecycle.onResume(() => setNow(Date.now())), [lifecycle]);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  return now;
}

interface ClockProps {
  rect: Rect;
  isSingleLine: boolean;
}

export function Clock({ rect, isSingleLine }: ClockProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const is24HourFormat = useSystemStore((state) => state.is24HourFormat);
  const now = useCurrentMinute();
  const hours = new Date(now).getHours();
  const hourText = is24HourFormat ? String(hours).padStart(2, '0') : String(hours % 12 || 12);
  const minuteText = String(new Date(now).getMinutes()).padStart(2, '0');
  const dateText = formatDate(now, 'dateWithWeekday');
  const fontSize = isSingleLine ? 42 : 76;
  const digitStyle = { fontSize, lineHeight: fontSize };
  const dotSize = Math.round(fontSize / 11);
  const dotStyle = { width: dotSize, height: dotSize, backgroundColor: OVERLAY_COLORS.accent };

  return (
    <View
      accessible
      aria-label={t('common.dayAndTime', { day: dateText, time: formatDate(now, 'time') })}
      style={[getRectStyle(rect), styles.clock, isSingleLine && styles.singleLine]}
    >
      <View style={styles.time}>
        <Text variant="dotMatrix" allowFontScaling={false} style={digitStyle}>
          {hourText}
        </Text>
        <View style={{ gap: dotSize * 2, paddingStart: dotSize / 2, paddingEnd: dotSize * 1.4 }}>
          <View style={dotStyle} />
          <View style={dotStyle} />
        </View>
        <Text variant="dotMatrix" allowFontScaling={false} style={digitStyle}>
          {minuteText}
        </Text>
        {!is24HourFormat && (
          <Text variant="label" isCompact style={[styles.dayPeriod, { marginBottom: dotSize }]}>
            {t(hours < 12 ? 'home.clock.am' : 'home.clock.pm')}
          </Text>
        )}
      </View>
      <Text variant={isSingleLine ? 'tab' : 'subtitle'} isCompact style={styles.date}>
        {dateText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingTop: SPACING.xs,
  },
  singleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  // A time reads left to right in every locale.
  time: { flexDirection: DIRECTION_SIGN === 1 ? 'row' : 'row-reverse', alignItems: 'center' },
  dayPeriod: { alignSelf: 'flex-end' },
  date: { flexShrink: 1, paddingHorizontal: 2 },
});
