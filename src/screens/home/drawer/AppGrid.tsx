import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { ScrollView, type PanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { APP_CELL_HEIGHT, AppCell } from '../../../components/AppCell';
import { SPACING } from '../../../constants/dimensions';
import { getAppId, toAppKey } from '../../../domain/apps/appKeys';
import type { PullDownGesture } from '../../../hooks/usePullDownGesture';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import type { AppKey, InstalledApp } from '../../../types/apps';
import { LetterIndex } from './LetterIndex';

const PullGestureContext = createContext<PanGesture | undefined>(undefined);

/** FlashList remounts its scroll view when this component changes, so the gesture comes by context. */
function GridScrollView(props: ScrollViewProps): ReactNode {
  return <ScrollView {...props} simultaneousWith={useContext(PullGestureContext)} />;
}

interface AppGridProps {
  apps: InstalledApp[];
  columnCount: number;
  hasLetterIndex: boolean;
  /** The grid returns to the top whenever this changes. */
  scrollResetKey: string;
  pullDown: PullDownGesture;
  onAppPress: (app: AppKey) => void;
}

export const AppGrid = memo(function AppGrid({
  apps,
  columnCount,
  hasLetterIndex,
  scrollResetKey,
  pullDown,
  onAppPress,
}: AppGridProps): ReactNode {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<InstalledApp>>(null);
  const { gesture, scrollOffset, trackScroll } = pullDown;
  const showAppActions = useCallback(
    (app: AppKey) => navigation.navigate('AppActions', { app: toAppKey(app) }),
    [navigation],
  );

  const scrollToApp = useCallback(
    (appIndex: number) => {
      const offset = Math.floor(appIndex / columnCount) * APP_CELL_HEIGHT;
      listRef.current?.scrollToOffset({ offset, animated: false });
    },
    [columnCount],
  );

  useEffect(() => {
    scrollToApp(0);
    scrollOffset.set(0);
  }, [scrollToApp, scrollOffset, scrollResetKey]);

  return (
    <View style={styles.container}>
      <PullGestureContext value={gesture}>
        <FlashList
          ref={listRef}
          data={apps}
          numColumns={columnCount}
          keyExtractor={getAppId}
          renderItem={({ item }) => (
            <AppCell app={item} onPress={onAppPress} onLongPress={showAppActions} />
          )}
          renderScrollComponent={GridScrollView}
          onScroll={trackScroll}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="always"
          maintainVisibleContentPosition={{ disabled: true }}
          overScrollMode="never"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxxl }]}
        />
      </PullGestureContext>
      {hasLetterIndex && (
        <LetterIndex apps={apps} pullGesture={gesture} onSelectApp={scrollToApp} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingStart: SPACING.md, paddingEnd: SPACING.xxl },
});
