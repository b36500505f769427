import type { AppKey } from '../../types/apps';
import type { FolderItem, HomeItem, Layout } from '../../types/layout';
import { getAppId, toAppKey } from '../apps/appKeys';
import { addItem } from './addItem';
import { createItem, findItem, getPlacement, removeItem, upsertItem } from './items';
import type { LayoutResult } from './LayoutResult';
import { findPage } from './pages';

/** Returns the apps that `item` launches: one for a shortcut, several for a folder. */
export function getItemApps(item: HomeItem): AppKey[] {
  if (item.kind === 'shortcut') {
    return [toAppKey(item)];
  }
  return item.kind === 'folder' ? item.apps : [];
}

/** Sets a folder's apps. With one app it becomes a shortcut, and with none the result is null. */
export function setFolderApps(folder: FolderItem, apps: AppKey[]): HomeItem | null {
  const [firstApp] = apps;
  if (firstApp === undefined) {
    return null;
  }
  return apps.length === 1
    ? { id: folder.id, ...getPlacement(folder), kind: 'shortcut', ...toAppKey(firstApp) }
    : { ...folder, apps };
}

/** Moves a shortcut into the target, which is a folder or a shortcut that becomes one. */
export function mergeIntoFolder(
  layout: Layout,
  shortcutId: string,
  targetId: string,
): LayoutResult {
  const shortcut = findItem(layout, shortcutId);
  const target = findItem(layout, targetId);
  if (shortcut?.kind !== 'shortcut' || (target?.kind !== 'shortcut' && target?.kind !== 'folder')) {
    return { ok: false, error: 'itemNotFound' };
  }
  const targetApps = getItemApps(target);
  if (targetApps.some((app) => getAppId(app) === getAppId(shortcut))) {
    return { ok: false, error: 'alreadyInFolder' };
  }
  const folder: FolderItem = {
    id: target.id,
    ...getPlacement(target),
    kind: 'folder',
    label: target.kind === 'folder' ? target.label : '',
    apps: [...targetApps, toAppKey(shortcut)],
  };
  return { ok: true, layout: upsertItem(removeItem(layout, shortcutId), folder) };
}

/** Moves `app` out of a folder, to the first free cell from the folder's page onward. */
export function extractFromFolder(layout: Layout, folderId: string, app: AppKey): LayoutResult {
  const folder = findItem(layout, folderId);
  if (folder?.kind !== 'folder') {
    return { ok: false, error: 'itemNotFound' };
  }
  const remainingApps = folder.apps.filter((other) => getAppId(other) !== getAppId(app));
  const remainingItem = setFolderApps(folder, remainingApps);
  if (remainingItem === null || remainingApps.length === folder.apps.length) {
    return { ok: false, error: 'itemNotFound' };
  }
  const shortcut = createItem({ kind: 'shortcut', ...toAppKey(app) });
  return addItem(
    upsertItem(layout, remainingItem),
    shortcut,
    findPage(layout, folder.pageId)?.index,
  );
}
