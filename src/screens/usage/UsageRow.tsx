import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/dimensions';
import { HOUR_MS, MINUTE_MS } from '../../constants/timing';
import { toAppKey } from '../../domain/apps/appKeys';
import { useColors } from '../../hooks/useColors';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { formatDuration } from './formatDuration';
import type { AppUsage } from './loadUsage';

const RELATIVE_TIME_LIMIT_MS = 6 * HOUR_MS;

interface UsageRowProps {
  entry: AppUsage;
  /** The time that fills the bar. */
  longestMs: number;
  now: number;
}

export function UsageRow({ entry, longestMs, now }: UsageRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useRootNavigation();
  const { formatDayAndTime } = useDateFormat();
  const { app, totalForegroundMs, lastUsedAt } = entry;

  function formatLastUse(): string {
    const elapsedMs = now - lastUsedAt;
    if (elapsedMs < MINUTE_MS) {
      return t('usage.justNow');
    }
    if (elapsedMs < HOUR_MS) {
      return t('usage.minutesAgo', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
    }
    return elapsedMs < RELATIVE_TIME_LIMIT_MS
      ? t('usage.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) })
      : formatDayAndTime(lastUsedAt, 'inline');
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('UsageApp', { app: toAppKey(app) })}
      style={styles.row}
    >
      <AppIcon app={app} size={40} />
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Text numberOfLines={1} style={styles.label}>
            {app.label}
          </Text>
          <Text variant="button">{formatDuration(totalForegroundMs, t)}</Text>
        </View>
        <View style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
          <View
            style={[
              styles.bar,
              {
                width: `${(100 * totalForegroundMs) / longestMs}%`,
                backgroundColor: colors.accentText,
              },
            ]}
          />
        </View>
        <Text variant="caption" color="textSecondary">
          {t('usage.lastUsed', { time: formatLastUse() })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  details: { flex: 1, gap: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  bar: { height: 4, minWidth: 4, borderRadius: RADII.pill },
});
