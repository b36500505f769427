import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/dimensions';
import type { UsageSummary } from '../../domain/usage/summarizeUsage';
import { useColors } from '../../hooks/useColors';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createRange } from '../../utils/collections';
import { formatDuration } from './formatDuration';

const DOT_ROW_COUNT = 7;
const DOT_GAP = 3;
const HOURS_PER_LABEL = 6;

export function UsageChartSkeleton(): ReactNode {
  return <Card style={styles.card} />;
}

/** The total, over a dot-matrix bar for each hour or day. */
export function UsageChart({ summary }: { summary: UsageSummary }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useDateFormat();
  const { period, totalMs, binTotalsMs } = summary;
  const isHourly = period.window === '24h';
  const peakMs = Math.max(1, ...binTotalsMs);
  const binLabels = period.bins.map((bin) =>
    formatDate(bin.startsAt, isHourly ? 'hour' : 'weekday'),
  );
  const axisLabels = isHourly
    ? [...binLabels.filter((_, index) => index % HOURS_PER_LABEL === 0), t('usage.now')]
    : binLabels;
  const description = binTotalsMs
    .flatMap((binMs, index) => (binMs > 0 ? `${binLabels[index]} ${formatDuration(binMs, t)}` : []))
    .join(', ');

  return (
    <Card style={styles.card}>
      <Text variant="label" color="textSecondary">
        {t('usage.total')}
      </Text>
      <Text variant="dotMatrix" allowFontScaling={false} style={styles.total}>
        {formatDuration(totalMs, t)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={description}
        style={[styles.bars, !isHourly && styles.dailyBars]}
      >
        {binTotalsMs.map((binMs, binIndex) => (
          <View key={binIndex} style={styles.bar}>
            {createRange(DOT_ROW_COUNT).map((rowIndex) => (
              <View
                key={rowIndex}
                style={[
                  styles.dot,
                  {
                    backgroundColor:
                      rowIndex < (binMs / peakMs) * DOT_ROW_COUNT
                        ? colors.accentText
                        : colors.surfaceRaised,
                  },
                ]}
              />
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden style={[styles.axis, !isHourly && styles.dailyBars]}>
        {axisLabels.map((label, index) => (
          <Text
            key={index}
            variant="small"
            color="textSecondary"
            isCentered
            isCompact
            style={!isHourly && styles.dayLabel}
          >
            {label}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 240, padding: SPACING.lg },
  total: { fontSize: 50, lineHeight: 60, marginTop: 2, marginBottom: SPACING.sm },
  bars: { flexDirection: 'row', gap: DOT_GAP },
  dailyBars: { gap: SPACING.sm },
  bar: { flex: 1, flexDirection: 'column-reverse', gap: DOT_GAP },
  dot: { height: 11, borderRadius: 3 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.sm },
  dayLabel: { flex: 1 },
});
