import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/dimensions';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useCodesStore } from '../../stores/StoresContext';
import type { CodeOrigin } from '../../types/codes';

export const ORIGIN_ICONS: Record<CodeOrigin, IconName> = {
  scanned: 'qrcode-scan',
  created: 'qrcode-plus',
};

/** How many digits fit in a card at full size on a narrow phone. */
const FITTING_DIGIT_COUNT = 4.5;

export function Totals(): ReactNode {
  const { t } = useTranslation();
  const counters = useCodesStore((state) => state.counters);
  return (
    <View style={styles.totals}>
      {(['scanned', 'created'] as const).map((origin) => {
        const label = t(`history.origins.${origin}`);
        const total = counters[`${origin}Total`];
        const fontSize =
          TEXT_VARIANTS.dotMatrix.fontSize *
          Math.min(1, FITTING_DIGIT_COUNT / String(total).length);
        return (
          <Card
            key={origin}
            accessible
            role="summary"
            aria-label={t('history.totalLabel', { label, total })}
            style={styles.card}
          >
            <View style={styles.label}>
              <Icon name={ORIGIN_ICONS[origin]} size={16} color="textSecondary" />
              <Text variant="label" color="textSecondary" isCompact>
                {label}
              </Text>
            </View>
            <Text variant="dotMatrix" allowFontScaling={false} style={{ fontSize }}>
              {total}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: SPACING.md },
  card: {
    flex: 1,
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingTop: 14,
    paddingBottom: SPACING.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
