import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '../../components/AdBanner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonRows } from '../../components/SkeletonRows';
import { SCREEN_PADDING, SPACING } from '../../constants/dimensions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/routes';
import type { CodeOrigin } from '../../types/codes';
import { FilterEmptyState } from './FilterEmptyState';
import { HistoryList } from './HistoryList';
import { Totals } from './Totals';
import { useHistoryRecords } from './useHistoryRecords';

const ORIGIN_TABS = [null, 'scanned', 'created'] as const;
const SEARCH_DELAY_MS = 120;

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const [origin, setOrigin] = useState<CodeOrigin | null>(null);
  const [searchInput, setSearchInput] = useState('');
  const searchQuery = useDebouncedValue(searchInput.trim(), SEARCH_DELAY_MS);
  const filter = useMemo(() => ({ origin, searchQuery }), [origin, searchQuery]);
  const { state, loadNextPage, retryLoad } = useHistoryRecords(filter);
  const loaded = state.status === 'loaded' ? state : null;

  function renderContent(): ReactNode {
    if (state.status === 'failed') {
      return <ErrorState title={t('history.loadFailed')} onRetry={retryLoad} />;
    }
    if (loaded?.isHistoryEmpty) {
      return (
        <>
          <View style={styles.totals}>
            <Totals />
          </View>
          <EmptyState
            icon="qrcode"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{
              icon: 'qrcode-scan',
              label: t('common.scan'),
              onPress: () => navigation.navigate('Scan', undefined, { pop: true }),
            }}
          />
        </>
      );
    }
    const header = (
      <View style={styles.header}>
        <Totals />
        <SearchField
          placeholder={t('history.searchPlaceholder')}
          value={searchInput}
          onChangeText={setSearchInput}
        />
        <SegmentedControl
          values={ORIGIN_TABS}
          selectedValue={origin}
          getLabel={(value) => t(`history.origins.${value ?? 'all'}`)}
          onSelect={setOrigin}
        />
        {loaded === null && <SkeletonRows />}
        {loaded?.records.length === 0 && <FilterEmptyState filter={loaded.filter} />}
      </View>
    );
    return <HistoryList header={header} records={loaded?.records} onEndReached={loadNextPage} />;
  }

  return (
    <Screen
      title={t('history.title')}
      headerActions={
        loaded?.isHistoryEmpty === false && (
          <IconButton
            icon="dots-vertical"
            label={t('history.menu')}
            onPress={() => navigation.navigate('HistoryMenu')}
          />
        )
      }
    >
      {renderContent()}
      <AdBanner placement="history" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  totals: { paddingHorizontal: SCREEN_PADDING },
});
