import type { InstalledApp, PackageKey, Profile } from '../../types/apps';
import type { HomeItem } from '../../types/layout';
import type { UserData } from '../../types/userData';
import { listLayoutPackages } from '../layout/reconcileLayout';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
  type BackupItem,
  type ProfileType,
} from './backupSchema';

export interface BackupContext {
  apps: InstalledApp[];
  profiles: Profile[];
  createdAt: number;
}

function replaceSerialNumber<Key extends PackageKey>(
  { profileSerialNumber, ...fields }: Key,
  profiles: Profile[],
): Omit<Key, 'profileSerialNumber'> & { profile: ProfileType } {
  const profile = profiles.find(({ serialNumber }) => serialNumber === profileSerialNumber);
  return { ...fields, profile: profile?.isWorkProfile ? 'work' : 'personal' };
}

function toBackupItem(item: HomeItem, profiles: Profile[]): BackupItem {
  switch (item.kind) {
    case 'code':
      return item;
    case 'folder':
      return { ...item, apps: item.apps.map((app) => replaceSerialNumber(app, profiles)) };
    case 'shortcut':
      return replaceSerialNumber(item, profiles);
    case 'pinnedShortcut':
      return replaceSerialNumber(item, profiles);
    case 'widget': {
      // A widget id is valid only in the installation that allocated it.
      const { widgetId, ...widget } = item;
      return replaceSerialNumber(widget, profiles);
    }
  }
}

export function serializeBackup(
  data: UserData,
  { apps, profiles, createdAt }: BackupContext,
): string {
  const placedPackageNames = new Set(listLayoutPackages(data.layout).map((key) => key.packageName));
  const placedApps = apps.filter((app) => placedPackageNames.has(app.packageName));
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings: data.settings,
    counters: data.counters,
    pageIds: data.layout.pages.map((page) => page.id),
    items: data.layout.items.map((item) => toBackupItem(item, profiles)),
    hiddenApps: data.hiddenApps.map((app) => replaceSerialNumber(app, profiles)),
    appLabels: Object.fromEntries(placedApps.map((app) => [app.packageName, app.label])),
    records: data.records,
  };
  return JSON.stringify(backup);
}
