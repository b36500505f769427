import type { Profile } from '../../types/apps';
import type { HomeItem } from '../../types/layout';
import type { UserData } from '../../types/userData';
import { removeDuplicates } from '../../utils/collections';
import { getAppId } from '../apps/appKeys';
import { setFolderApps } from '../layout/folders';
import type { Backup, BackupItem, ProfileType } from './backupSchema';

/** No profile has a negative serial number, so apps with these count as not installed. */
const MISSING_PROFILE_SERIAL_NUMBERS: Record<ProfileType, number> = { personal: -1, work: -2 };

function replaceProfileType<Key extends { profile: ProfileType }>(
  { profile, ...fields }: Key,
  profiles: Profile[],
): Omit<Key, 'profile'> & { profileSerialNumber: number } {
  const match = profiles.find(({ isWorkProfile }) => isWorkProfile === (profile === 'work'));
  return {
    ...fields,
    profileSerialNumber: match?.serialNumber ?? MISSING_PROFILE_SERIAL_NUMBERS[profile],
  };
}

function toHomeItem(item: BackupItem, profiles: Profile[]): HomeItem {
  switch (item.kind) {
    case 'code':
      return item;
    case 'folder': {
      const folder = { ...item, apps: item.apps.map((app) => replaceProfileType(app, profiles)) };
      // Copies of one app from two secondary profiles become the same app.
      return setFolderApps(folder, removeDuplicates(folder.apps, getAppId)) ?? folder;
    }
    case 'shortcut':
      return replaceProfileType(item, profiles);
    case 'pinnedShortcut':
      return replaceProfileType(item, profiles);
    case 'widget':
      return { ...replaceProfileType(item, profiles), widgetId: null };
  }
}

/** Maps a backup onto this phone's `profiles`. Widgets have no id until the user binds them. */
export function toUserData(backup: Backup, profiles: Profile[]): UserData {
  const { settings, counters, records } = backup;
  return {
    layout: {
      pages: backup.pageIds.map((id, index) => ({
        id,
        index,
        columns: settings.gridColumns,
        rows: settings.gridRows,
      })),
      items: backup.items.map((item) => toHomeItem(item, profiles)),
    },
    hiddenApps: backup.hiddenApps.map((app) => replaceProfileType(app, profiles)),
    settings,
    counters,
    records,
  };
}
