import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APP_CELL_HEIGHT } from '../../../components/AppCell';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { getTileStyle } from '../../../components/IconTile';
import { APP_ICON_SIZE, SPACING } from '../../../constants/dimensions';
import { useColors } from '../../../hooks/useColors';
import { useAppsStore } from '../../../stores/StoresContext';
import { createRange } from '../../../utils/collections';

const SKELETON_ROW_COUNT = 4;

interface DrawerEmptyStateProps {
  isSearching: boolean;
  columnCount: number;
}

export function DrawerEmptyState({ isSearching, columnCount }: DrawerEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { appsById, hasRefreshFailed, refreshApps } = useAppsStore((state) => state);

  if (appsById.size > 0) {
    return isSearching ? (
      <EmptyState icon="magnify" title={t('apps.noMatch')} message={t('common.noMatchHint')} />
    ) : (
      <EmptyState
        icon="eye-off-outline"
        title={t('apps.allHidden.title')}
        message={t('apps.allHidden.message')}
      />
    );
  }
  if (hasRefreshFailed) {
    return <ErrorState title={t('apps.loadFailed')} onRetry={refreshApps} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {createRange(columnCount * SKELETON_ROW_COUNT).map((index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <View
            style={[getTileStyle(APP_ICON_SIZE), { backgroundColor: colors.text, opacity: 0.12 }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.md },
  cell: { height: APP_CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
