import { useCallback, useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Notice } from '../../../components/Notice';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SCREEN_PADDING, SPACING } from '../../../constants/dimensions';
import { useAppCommands } from '../../../hooks/useAppCommands';
import type { PullDownGesture } from '../../../hooks/usePullDownGesture';
import { useAppsStore, useHomeStore, useStores } from '../../../stores/StoresContext';
import type { AppKey } from '../../../types/apps';
import { AppGrid } from './AppGrid';
import { DrawerEmptyState } from './DrawerEmptyState';
import { PROFILE_TABS, useDrawerApps, type ProfileTab } from './useDrawerApps';

const TARGET_CELL_WIDTH = 104;
const MIN_COLUMN_COUNT = 4;
const MIN_INDEXED_APP_COUNT = 16;

interface DrawerContentProps {
  width: number;
  pullDown: PullDownGesture;
}

export function DrawerContent({ width, pullDown }: DrawerContentProps): ReactNode {
  const { t } = useTranslation();
  const { homeStore } = useStores();
  const { launchApp } = useAppCommands();
  const drawerMode = useHomeStore((state) => state.drawerMode);
  const isWorkPaused = useAppsStore((state) =>
    state.profiles.some((profile) => profile.isWorkProfile && profile.isPaused),
  );
  const searchRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<ProfileTab>('personal');
  const { apps, appCount, hasWorkApps, isSearching } = useDrawerApps(query, tab);
  // Deferred, so that a keystroke shows before the grid's cells render.
  const gridApps = useDeferredValue(apps);
  const hasLetterIndex = useDeferredValue(!isSearching && apps.length >= MIN_INDEXED_APP_COUNT);
  const scrollResetKey = useDeferredValue([drawerMode === 'closed', tab, query].join());
  const hasTabs = hasWorkApps && !isSearching;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TARGET_CELL_WIDTH));

  useEffect(() => {
    if (drawerMode === 'search') {
      searchRef.current?.focus();
    }
  }, [drawerMode]);

  useEffect(
    () =>
      homeStore.subscribe((state, previousState) => {
        if (state.drawerMode === 'closed' && previousState.drawerMode !== 'closed') {
          searchRef.current?.blur();
          setQuery('');
        }
      }),
    [homeStore],
  );

  const openApp = useCallback(
    async (app: AppKey) => {
      if (await launchApp(app)) {
        homeStore.getState().setDrawerMode('closed');
      }
    },
    [homeStore, launchApp],
  );

  function openFirstMatch(): void {
    if (isSearching && apps[0] !== undefined) {
      void openApp(apps[0]);
    }
  }

  return (
    <>
      <View style={styles.header}>
        <SearchField
          ref={searchRef}
          enterKeyHint="go"
          placeholder={t('apps.searchPlaceholder', { count: appCount })}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={openFirstMatch}
        />
        {hasTabs && (
          <SegmentedControl
            values={PROFILE_TABS}
            selectedValue={tab}
            getLabel={(value) => t(`apps.tabs.${value}`)}
            onSelect={setTab}
          />
        )}
        {hasTabs && tab === 'work' && isWorkPaused && (
          <Notice title={t('apps.workPaused.title')} message={t('apps.workPaused.message')} />
        )}
      </View>
      {apps.length === 0 ? (
        <DrawerEmptyState isSearching={isSearching} columnCount={columnCount} />
      ) : (
        <AppGrid
          apps={gridApps}
          columnCount={columnCount}
          hasLetterIndex={hasLetterIndex}
          scrollResetKey={scrollResetKey}
          pullDown={pullDown}
          onAppPress={openApp}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
