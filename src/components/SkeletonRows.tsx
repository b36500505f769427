import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_ROW_HEIGHT, RADII, SPACING } from '../constants/dimensions';
import { useColors } from '../hooks/useColors';
import { createRange } from '../utils/collections';
import { RowGroup } from './Card';
import { getTileStyle } from './IconTile';

/** Stands in for a list of rows while it loads. */
export function SkeletonRows(): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().surfaceRaised };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {createRange(4).map((index) => (
          <View key={index} style={styles.row}>
            <View style={[getTileStyle(40), fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill, { width: '60%' }]} />
              <View style={[styles.line, fill, { width: '35%' }]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 10, borderRadius: RADII.pill },
});
