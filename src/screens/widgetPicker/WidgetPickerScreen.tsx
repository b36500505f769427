import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/SkeletonRows';
import { SCREEN_PADDING, SPACING } from '../../constants/dimensions';
import { getDefaultSpan } from '../../domain/layout/widgetSpans';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useNotifier } from '../../hooks/useNotifier';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseRoute } from '../../navigation/useCloseRoute';
import { useServices } from '../../services/ServicesContext';
import { useStores, useSystemStore } from '../../stores/StoresContext';
import type { WidgetProvider } from '../../types/widgets';
import { groupProviders } from './groupProviders';
import { ProviderGroupCard } from './ProviderGroupCard';

/** A search expands its results once they are this few, because each preview must be rendered. */
const MAX_AUTO_EXPANDED_GROUP_COUNT = 3;

export function WidgetPickerScreen({ route }: ScreenProps<'WidgetPicker'>): ReactNode {
  const { t } = useTranslation();
  const { pageId, cellMetrics } = route.params;
  const { widgets } = useServices();
  const { widgetSetup } = useStores();
  const { reportResult } = useNotifier();
  const { runTask } = useExclusiveTask();
  const closeRoute = useCloseRoute();
  const locale = useSystemStore((state) => state.locale);
  const [query, setQuery] = useState('');
  const { result, reload } = useAsyncValue(useCallback(() => widgets.listProviders(), [widgets]));

  async function addWidget(provider: WidgetProvider): Promise<void> {
    const span = getDefaultSpan(provider, cellMetrics);
    const setupResult = await widgetSetup.addWidget(provider, { kind: 'page', pageId, span });
    reportResult(setupResult);
    if (setupResult.ok && setupResult.isPlaced) {
      closeRoute();
    }
  }

  function renderProviders(): ReactNode {
    if (result === null) {
      return (
        <ScrollBody>
          <SkeletonRows />
        </ScrollBody>
      );
    }
    if (!result.ok) {
      return <ErrorState title={t('widgets.loadFailed')} onRetry={reload} />;
    }
    if (result.value.length === 0) {
      return (
        <EmptyState
          icon="widgets-outline"
          title={t('widgets.empty.title')}
          message={t('widgets.empty.message')}
        />
      );
    }
    const groups = groupProviders(result.value, query, locale);
    if (groups.length === 0) {
      return (
        <EmptyState icon="magnify" title={t('widgets.noMatch')} message={t('common.noMatchHint')} />
      );
    }
    return (
      <ScrollBody>
        {groups.map((group, index) => (
          <ProviderGroupCard
            key={group.packageId}
            group={group}
            cellMetrics={cellMetrics}
            isExpandedByDefault={index === 0 || groups.length <= MAX_AUTO_EXPANDED_GROUP_COUNT}
            onSelect={(provider) => runTask(() => addWidget(provider))}
          />
        ))}
      </ScrollBody>
    );
  }

  return (
    <Screen title={t('widgets.title')}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('widgets.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {renderProviders()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
});
