import type { AppKey, InstalledApp, PackageKey, Profile } from '../../types/apps';
import type { Layout } from '../../types/layout';
import { removeDuplicates } from '../../utils/collections';
import { getItemApps } from '../layout/folders';
import {
  listLayoutPackages,
  reconcileAppKeys,
  reconcileLayout,
  type AppChanges,
} from '../layout/reconcileLayout';
import { getAppId, getPackageId, toAppKey, toPackageKey } from './appKeys';

/** Installed apps, by `getAppId`. */
export type AppsById = Map<string, InstalledApp>;

/** The stored data that refers to installed apps. */
export interface AppState {
  appsById: AppsById;
  hiddenApps: AppKey[];
  layout: Layout;
}

export interface AppQueryResult {
  listedApps: InstalledApp[];
  profiles: Profile[];
  uninstalledPackages: PackageKey[];
}

/** Lists the packages that `state` depends on and that have no activity in `listedApps`. */
export function findUnlistedPackages(state: AppState, listedApps: InstalledApp[]): PackageKey[] {
  const listedPackageIds = new Set(listedApps.map(getPackageId));
  const packages = [...listLayoutPackages(state.layout), ...state.hiddenApps.map(toPackageKey)];
  return removeDuplicates(packages, getPackageId).filter(
    (packageKey) => !listedPackageIds.has(getPackageId(packageKey)),
  );
}

/** Prefers a new activity of the same package, then one with the same label, then any. */
function findReplacement(
  app: AppKey,
  cachedApps: AppsById,
  listedApps: InstalledApp[],
): InstalledApp | undefined {
  const candidates = listedApps.filter((other) => getPackageId(other) === getPackageId(app));
  const label = cachedApps.get(getAppId(app))?.label;
  return (
    candidates.find((candidate) => !cachedApps.has(getAppId(candidate))) ??
    candidates.find((candidate) => candidate.label === label) ??
    candidates[0]
  );
}

function findChanges(
  state: AppState,
  { listedApps, uninstalledPackages }: AppQueryResult,
): AppChanges {
  const listedAppIds = new Set(listedApps.map(getAppId));
  const referencedApps = [...state.layout.items.flatMap(getItemApps), ...state.hiddenApps];
  const replacements = new Map<string, AppKey>();
  for (const app of referencedApps.filter((key) => !listedAppIds.has(getAppId(key)))) {
    const replacement = findReplacement(app, state.appsById, listedApps);
    if (replacement !== undefined) {
      replacements.set(getAppId(app), toAppKey(replacement));
    }
  }
  return { replacements, uninstalledPackageIds: new Set(uninstalledPackages.map(getPackageId)) };
}

function areAppsEqual(first: InstalledApp, second: InstalledApp): boolean {
  return (
    first.label === second.label &&
    first.iconUri === second.iconUri &&
    first.installedAt === second.installedAt &&
    first.updatedAt === second.updatedAt &&
    first.isWorkProfile === second.isWorkProfile &&
    first.isSystemApp === second.isSystemApp &&
    first.isAvailable === second.isAvailable
  );
}

/** An unlisted app stays in the cache, as unavailable, while it is on Home or its profile is paused. */
function mergeApps(
  cachedApps: AppsById,
  layout: Layout,
  { listedApps, profiles }: AppQueryResult,
): AppsById {
  const nextApps: AppsById = new Map();
  for (const app of listedApps) {
    const cachedApp = cachedApps.get(getAppId(app));
    nextApps.set(getAppId(app), cachedApp && areAppsEqual(cachedApp, app) ? cachedApp : app);
  }
  const placedAppIds = new Set(layout.items.flatMap(getItemApps).map(getAppId));
  for (const [appId, app] of cachedApps) {
    if (!nextApps.has(appId) && (placedAppIds.has(appId) || isProfilePaused(profiles, app))) {
      nextApps.set(appId, app.isAvailable ? { ...app, isAvailable: false } : app);
    }
  }
  const isUnchanged =
    nextApps.size === cachedApps.size &&
    [...nextApps].every(([appId, app]) => cachedApps.get(appId) === app);
  return isUnchanged ? cachedApps : nextApps;
}

export function isProfilePaused(profiles: Profile[], { profileSerialNumber }: PackageKey): boolean {
  return profiles.some(
    (profile) => profile.serialNumber === profileSerialNumber && profile.isPaused,
  );
}

/** Applies a successful app query. Each unchanged part, and each unchanged app, keeps its identity. */
export function reconcileApps(state: AppState, queryResult: AppQueryResult): AppState {
  const changes = findChanges(state, queryResult);
  const layout = reconcileLayout(state.layout, changes);
  return {
    appsById: mergeApps(state.appsById, layout, queryResult),
    hiddenApps: reconcileAppKeys(state.hiddenApps, changes),
    layout,
  };
}
