import type { AppKey, InstalledApp, PackageKey } from '../../types/apps';
import { getAppId, toAppKey } from './appKeys';
import type { AppsById } from './reconcileApps';

/** Returns the installed app, or an unavailable entry for one that the system has never listed. */
export function resolveApp(appsById: AppsById, appKey: AppKey): InstalledApp {
  return (
    appsById.get(getAppId(appKey)) ?? {
      ...toAppKey(appKey),
      label: appKey.packageName,
      iconUri: '',
      installedAt: 0,
      updatedAt: 0,
      isWorkProfile: false,
      isSystemApp: false,
      isAvailable: false,
    }
  );
}

/** Returns the first launchable activity of a package. */
export function findPackageApp(
  appsById: AppsById,
  { packageName, profileSerialNumber }: PackageKey,
): InstalledApp | undefined {
  return [...appsById.values()].find(
    (app) => app.packageName === packageName && app.profileSerialNumber === profileSerialNumber,
  );
}
