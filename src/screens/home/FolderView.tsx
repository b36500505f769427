import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { AppCell } from '../../components/AppCell';
import { Backdrop } from '../../components/Backdrop';
import { EditableTitle } from '../../components/EditableTitle';
import { BORDER_WIDTH, RADII, SPACING } from '../../constants/dimensions';
import { SETTLE_SPRING } from '../../constants/timing';
import { getAppId, toAppKey } from '../../domain/apps/appKeys';
import { resolveApp } from '../../domain/apps/resolveApp';
import { renameItem } from '../../domain/layout/items';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useColors } from '../../hooks/useColors';
import { useNotifier } from '../../hooks/useNotifier';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppsStore, useHomeStore, useLayoutStore } from '../../stores/StoresContext';
import type { AppKey } from '../../types/apps';
import type { FolderItem } from '../../types/layout';

export function FolderView({ folder }: { folder: FolderItem }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useRootNavigation();
  const { launchApp } = useAppCommands();
  const { reportResult } = useNotifier();
  const appsById = useAppsStore((state) => state.appsById);
  const updateLayout = useLayoutStore((state) => state.updateLayout);
  const setOpenFolder = useHomeStore((state) => state.setOpenFolder);
  const openProgress = useSharedValue(0);
  const openStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get(),
    transform: [{ scale: 0.85 + 0.15 * openProgress.get() }],
  }));

  useEffect(() => {
    openProgress.set(withSpring(1, SETTLE_SPRING));
  }, [openProgress]);

  function saveLabel(label: string): boolean {
    const result = updateLayout((layout) => renameItem(layout, folder.id, label));
    reportResult(result);
    return result.ok;
  }

  async function handleAppPress(app: AppKey): Promise<void> {
    if (await launchApp(app)) {
      setOpenFolder(null);
    }
  }

  function showAppActions(app: AppKey): void {
    navigation.navigate('AppActions', { app: toAppKey(app), folderId: folder.id });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <Backdrop openProgress={openProgress} onPress={() => setOpenFolder(null)} />
      <Animated.View
        role="dialog"
        aria-label={folder.label || t('home.folder.defaultName')}
        style={[
          styles.panel,
          { backgroundColor: colors.sheet, borderColor: colors.border },
          openStyle,
        ]}
      >
        <EditableTitle
          value={folder.label}
          placeholder={t('home.folder.defaultName')}
          editLabel={t('home.folder.rename')}
          onSave={saveLabel}
        />
        <ScrollView contentContainerStyle={styles.grid}>
          {folder.apps.map((appKey) => (
            <View key={getAppId(appKey)} style={styles.cell}>
              <AppCell
                app={resolveApp(appsById, appKey)}
                onPress={handleAppPress}
                onLongPress={showAppActions}
              />
            </View>
          ))}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xxl },
  panel: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '75%',
    padding: SPACING.md,
    borderRadius: RADII.dock,
    borderWidth: BORDER_WIDTH,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.3%' },
});
