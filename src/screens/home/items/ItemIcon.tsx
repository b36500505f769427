import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppIcon } from '../../../components/AppIcon';
import { CONTENT_TYPE_ICONS } from '../../../components/contentTypeIcons';
import { CornerBrackets } from '../../../components/CornerBrackets';
import { Icon } from '../../../components/Icon';
import { getTileStyle, IconTile } from '../../../components/IconTile';
import { LIGHT_COLORS } from '../../../constants/colors';
import { getAppId, getAppShortcutId } from '../../../domain/apps/appKeys';
import { findPackageApp } from '../../../domain/apps/resolveApp';
import { parsePayload } from '../../../domain/codes/parsePayload';
import { ColorsContext } from '../../../hooks/useColors';
import { useInstalledApp } from '../../../hooks/useInstalledApp';
import { useSurfaceStyle } from '../../../hooks/useSurfaceStyle';
import { useAppsStore, useStores } from '../../../stores/StoresContext';
import type { AppKey } from '../../../types/apps';
import type { CodeItem, FolderItem, HomeItem, PinnedShortcutItem } from '../../../types/layout';

interface ItemIconProps<Item> {
  item: Item;
  size: number;
}

function ShortcutIcon({ item, size }: ItemIconProps<AppKey>): ReactNode {
  return <AppIcon app={useInstalledApp(item)} size={size} />;
}

function FolderIcon({ item, size }: ItemIconProps<FolderItem>): ReactNode {
  const previewSize = Math.round(size * 0.34);
  const gap = Math.round(size * 0.07);
  // One extra dp keeps pixel rounding from wrapping the second icon.
  const gridSize = 2 * previewSize + gap + 1;
  return (
    <View style={[getTileStyle(size), useSurfaceStyle()]}>
      <View style={[styles.folderGrid, { width: gridSize, height: gridSize, gap }]}>
        {item.apps.slice(0, 4).map((app) => (
          <ShortcutIcon key={getAppId(app)} item={app} size={previewSize} />
        ))}
      </View>
    </View>
  );
}

/** Shows only the code's type, so that nobody can scan it from Home. */
function CodeIcon({ item, size }: ItemIconProps<CodeItem>): ReactNode {
  const { contentType } = useMemo(() => parsePayload(item.rawValue, 'QR_CODE'), [item.rawValue]);
  return (
    <ColorsContext value={LIGHT_COLORS}>
      <View style={[getTileStyle(size), styles.codeTile]}>
        <CornerBrackets
          size={size * 0.8}
          radius={size * 0.16}
          strokeWidth={2}
          color={LIGHT_COLORS.text}
        />
        <Icon
          name={CONTENT_TYPE_ICONS[contentType]}
          size={Math.round(size * 0.46)}
          color="accentText"
        />
      </View>
    </ColorsContext>
  );
}

function PinnedShortcutIcon({ item, size }: ItemIconProps<PinnedShortcutItem>): ReactNode {
  const app = useAppsStore((state) => findPackageApp(state.appsById, item));
  const shortcut = useStore(
    useStores().pinnedShortcutsStore,
    (state) => state.shortcutsById[getAppShortcutId(item)],
  );
  return (
    <View>
      <AppIcon
        app={{ iconUri: shortcut?.iconUri ?? app?.iconUri, isAvailable: shortcut !== null }}
        size={size}
      />
      <View style={styles.appBadge}>
        <AppIcon app={app} size={Math.round(size * 0.38)} />
      </View>
    </View>
  );
}

export function ItemIcon({ item, size }: ItemIconProps<HomeItem>): ReactNode {
  switch (item.kind) {
    case 'shortcut':
      return <ShortcutIcon item={item} size={size} />;
    case 'folder':
      return <FolderIcon item={item} size={size} />;
    case 'code':
      return <CodeIcon item={item} size={size} />;
    case 'pinnedShortcut':
      return <PinnedShortcutIcon item={item} size={size} />;
    case 'widget':
      return <IconTile icon="widgets-outline" size={size} />;
  }
}

const styles = StyleSheet.create({
  folderGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  codeTile: { backgroundColor: LIGHT_COLORS.surface },
  appBadge: { position: 'absolute', end: -3, bottom: -3 },
});
