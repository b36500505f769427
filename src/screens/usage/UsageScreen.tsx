import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AdBanner } from '../../components/AdBanner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonRows } from '../../components/SkeletonRows';
import { SCREEN_PADDING, SPACING } from '../../constants/dimensions';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useNotifier } from '../../hooks/useNotifier';
import { useServices } from '../../services/ServicesContext';
import { useAppsStore } from '../../stores/StoresContext';
import type { UsageWindow } from '../../types/usage';
import { loadUsage } from './loadUsage';
import { UsageChartSkeleton } from './UsageChart';
import { UsageList } from './UsageList';

const USAGE_WINDOWS: UsageWindow[] = ['24h', '7d'];

export function UsageScreen(): ReactNode {
  const { t } = useTranslation();
  const { usage, lifecycle } = useServices();
  const { callService } = useNotifier();
  const appsById = useAppsStore((state) => state.appsById);
  const [usageWindow, setUsageWindow] = useState<UsageWindow>('24h');
  const { result, reload } = useAsyncValue(
    useCallback(
      () => loadUsage(usage, usageWindow, [...appsById.values()]),
      [usage, usageWindow, appsById],
    ),
  );
  const report = result?.ok ? result.value : null;
  // Access can also be revoked between the check and the query.
  const isDenied =
    result !== null && (result.ok ? report === null : result.error === 'permissionDenied');

  useEffect(() => lifecycle.onResume(reload), [lifecycle, reload]);

  function renderReport(): ReactNode {
    if (result === null) {
      return (
        <ScrollBody>
          <UsageChartSkeleton />
          <SkeletonRows />
        </ScrollBody>
      );
    }
    if (report === null) {
      return <ErrorState title={t('usage.loadFailed')} onRetry={reload} />;
    }
    if (report.entries.length === 0) {
      return (
        <EmptyState
          icon="timer-sand-empty"
          title={t('usage.empty.title')}
          message={t('usage.empty.message')}
        />
      );
    }
    return <UsageList report={report} />;
  }

  if (isDenied) {
    return (
      <Screen
        title={t('usage.title')}
        footer={
          <Button
            label={t('usage.denied.action')}
            onPress={() => callService(() => usage.openAccessSettings())}
          />
        }
      >
        <EmptyState
          icon="chart-bar"
          title={t('usage.denied.title')}
          message={t('usage.denied.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('usage.title')}>
      <SegmentedControl
        values={USAGE_WINDOWS}
        selectedValue={usageWindow}
        getLabel={(value) => t(`usage.windows.${value}`)}
        onSelect={setUsageWindow}
        style={styles.windows}
      />
      {renderReport()}
      <AdBanner placement="usage" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  windows: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.md },
});
