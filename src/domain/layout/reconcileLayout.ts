import type { AppKey, PackageKey } from '../../types/apps';
import type { HomeItem, Layout } from '../../types/layout';
import { haveSameElements, removeDuplicates } from '../../utils/collections';
import { getAppId, getPackageId, toPackageKey } from '../apps/appKeys';
import { setFolderApps } from './folders';

export interface AppChanges {
  uninstalledPackageIds: Set<string>;
  /** Maps the app id of a launcher activity that no longer exists to its replacement. */
  replacements: Map<string, AppKey>;
}

/** Lists each package that an item of `layout` belongs to, once. */
export function listLayoutPackages(layout: Layout): PackageKey[] {
  const packages = layout.items.flatMap((item): PackageKey[] => {
    if (item.kind === 'code') {
      return [];
    }
    return item.kind === 'folder' ? item.apps : [item];
  });
  return removeDuplicates(packages, getPackageId).map(toPackageKey);
}

/** Applies `changes` to a list of apps. Returns `apps` itself when none is affected. */
export function reconcileAppKeys(apps: AppKey[], changes: AppChanges): AppKey[] {
  const nextApps = apps
    .filter((app) => !changes.uninstalledPackageIds.has(getPackageId(app)))
    .map((app) => changes.replacements.get(getAppId(app)) ?? app);
  return haveSameElements(apps, nextApps) ? apps : removeDuplicates(nextApps, getAppId);
}

function reconcileItem(item: HomeItem, changes: AppChanges): HomeItem | null {
  if (item.kind === 'code') {
    return item;
  }
  if (item.kind === 'folder') {
    const apps = reconcileAppKeys(item.apps, changes);
    return apps === item.apps ? item : setFolderApps(item, apps);
  }
  if (changes.uninstalledPackageIds.has(getPackageId(item))) {
    return null;
  }
  if (item.kind !== 'shortcut') {
    return item;
  }
  const replacement = changes.replacements.get(getAppId(item));
  return replacement === undefined ? item : { ...item, activityName: replacement.activityName };
}

/** Applies `changes` to every item. Returns `layout` itself when no item is affected. */
export function reconcileLayout(layout: Layout, changes: AppChanges): Layout {
  const items = layout.items.flatMap((item) => reconcileItem(item, changes) ?? []);
  return haveSameElements(items, layout.items) ? layout : { ...layout, items };
}
