import type { AppKey, InstalledApp, PackageKey, Profile } from '../types/apps';
import type { Subscribe } from './Subscribe';

export interface AppService {
  /** Lists the launchable activities of every profile, without Quoin, in no particular order. */
  listApps(): Promise<InstalledApp[]>;
  listProfiles(): Promise<Profile[]>;
  /**
   * Returns those of `packages` that the system confirms as uninstalled, including the packages
   * of a deleted profile. Absence from `listApps` does not prove an uninstall.
   */
  findUninstalledPackages(packages: PackageKey[]): Promise<PackageKey[]>;
  launchApp(app: AppKey): Promise<void>;
  openAppInfo(packageKey: PackageKey): Promise<void>;
  /** Opens the system prompt. A confirmed uninstall arrives through `onPackagesChanged`. */
  requestUninstall(packageKey: PackageKey): Promise<void>;
  /** Fires when a package or profile is added, changed, paused, resumed or removed. */
  onPackagesChanged: Subscribe;
}
