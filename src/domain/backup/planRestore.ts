import type { PackageKey } from '../../types/apps';
import type { UserData } from '../../types/userData';
import { getPackageId } from '../apps/appKeys';
import { removeEmptyPages } from '../layout/pages';
import { reconcileLayout } from '../layout/reconcileLayout';
import type { Backup } from './backupSchema';

export interface RestorePlan {
  createdAt: number;
  data: UserData;
  /** The apps whose items are left out, because they are not installed. */
  missingAppLabels: string[];
}

export function planRestore(
  backup: Backup,
  data: UserData,
  missingPackages: PackageKey[],
): RestorePlan {
  const layout = reconcileLayout(data.layout, {
    uninstalledPackageIds: new Set(missingPackages.map(getPackageId)),
    replacements: new Map(),
  });
  const appLabels = new Map(Object.entries(backup.appLabels));
  const missingAppLabels = missingPackages.map(
    ({ packageName }) => appLabels.get(packageName) ?? packageName,
  );
  return {
    createdAt: backup.createdAt,
    data: { ...data, layout: missingPackages.length === 0 ? layout : removeEmptyPages(layout) },
    missingAppLabels: [...new Set(missingAppLabels)],
  };
}
