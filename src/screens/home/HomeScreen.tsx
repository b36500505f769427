import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY_COLORS } from '../../constants/colors';
import { findItem } from '../../domain/layout/items';
import { ColorsContext, useColors } from '../../hooks/useColors';
import { useIsAfterFirstFrame } from '../../hooks/useIsAfterFirstFrame';
import { useSystemBars } from '../../hooks/useSystemBars';
import { useToastClearance } from '../../hooks/useToastClearance';
import { useHomeStore, useLayoutStore } from '../../stores/StoresContext';
import { AppDrawer } from './drawer/AppDrawer';
import { FolderView } from './FolderView';
import { useHomeGeometry } from './geometry/useHomeGeometry';
import { useLaunchRequests } from './useLaunchRequests';
import { WallpaperScrim } from './WallpaperScrim';
import { Workspace } from './Workspace';

export function HomeScreen(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const geometry = useHomeGeometry();
  const drawerProgress = useSharedValue(0);
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const isDrawerOpen = useHomeStore((state) => state.drawerMode !== 'closed');
  const openFolderId = useHomeStore((state) => state.openFolderId);
  const openItem = useLayoutStore((state) => findItem(state.layout, openFolderId));
  useSystemBars(isDrawerOpen ? colors : OVERLAY_COLORS);
  useToastClearance(isDrawerOpen ? 0 : geometry.height - insets.bottom - geometry.pageIndicator.y);
  useLaunchRequests();

  return (
    <View style={styles.screen}>
      <WallpaperScrim />
      <ColorsContext value={OVERLAY_COLORS}>
        <Workspace
          geometry={geometry}
          drawerProgress={drawerProgress}
          isCovered={isDrawerOpen || openItem !== undefined}
        />
      </ColorsContext>
      {openItem?.kind === 'folder' && <FolderView folder={openItem} />}
      {(isAfterFirstFrame || isDrawerOpen) && (
        <AppDrawer geometry={geometry} openProgress={drawerProgress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
