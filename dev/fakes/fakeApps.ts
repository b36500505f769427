import { getAppId, getAppShortcutId, getPackageId } from '../../src/domain/apps/appKeys';
import { isProfilePaused } from '../../src/domain/apps/reconcileApps';
import type { AppService } from '../../src/services/AppService';
import type { AppShortcutService } from '../../src/services/AppShortcutService';
import { ServiceError } from '../../src/services/ServiceError';
import type { AppShortcut, AppShortcutKey, InstalledApp, PackageKey } from '../../src/types/apps';
import { SAMPLE_PIN_REQUEST, SAMPLE_SHORTCUTS } from '../samples/apps';
import type { FakeDevice } from './device';

export function findInstalledPackage(
  device: FakeDevice,
  packageKey: PackageKey,
): InstalledApp | undefined {
  return device.getState().apps.find((app) => getPackageId(app) === getPackageId(packageKey));
}

export function uninstallPackage(device: FakeDevice, packageKey: PackageKey): void {
  device.changePackages({
    apps: device.getState().apps.filter((app) => getPackageId(app) !== getPackageId(packageKey)),
  });
}

function launchTarget(
  device: FakeDevice,
  target: { label: string } | null | undefined,
  targetId: string,
): void {
  if (!target) {
    throw new ServiceError('appUnavailable', `No launchable target has the id ${targetId}`);
  }
  device.showNotice(`Opened ${target.label}`);
}

export function createFakeAppService(device: FakeDevice): AppService {
  function listApps(): InstalledApp[] {
    const { apps, profiles, unlistedPackageNames } = device.getState();
    return apps
      .filter((app) => !unlistedPackageNames.includes(app.packageName))
      .map((app) => ({ ...app, isAvailable: !isProfilePaused(profiles, app) }));
  }

  return {
    listApps: async () => listApps(),
    listProfiles: async () => device.getState().profiles.map((profile) => ({ ...profile })),
    findUninstalledPackages: async (packages) =>
      packages.filter((key) => !findInstalledPackage(device, key)),
    launchApp: async (key) =>
      launchTarget(
        device,
        listApps().find((app) => getAppId(app) === getAppId(key)),
        getAppId(key),
      ),
    openAppInfo: async (key) =>
      device.showNotice(`Opened App info for ${findInstalledPackage(device, key)?.label}`),
    async requestUninstall(key) {
      void device.showPrompt(
        `Uninstall ${findInstalledPackage(device, key)?.label}?`,
        ['OK', 'Cancel'],
        (option) => {
          if (option === 'OK') {
            uninstallPackage(device, key);
          }
        },
      );
    },
    onPackagesChanged: device.events.packagesChanged.subscribe,
  };
}

export function createFakeAppShortcutService(device: FakeDevice): AppShortcutService {
  function findShortcut(key: AppShortcutKey): AppShortcut | null {
    const shortcut = [...SAMPLE_SHORTCUTS, SAMPLE_PIN_REQUEST].find(
      (other) => getAppShortcutId(other) === getAppShortcutId(key),
    );
    return shortcut && device.getState().isDefaultHome ? { ...shortcut } : null;
  }

  return {
    listShortcuts: async (app) =>
      SAMPLE_SHORTCUTS.filter(
        (shortcut) => getPackageId(shortcut) === getPackageId(app) && findShortcut(shortcut),
      ),
    findShortcut: async (key) => findShortcut(key),
    launchShortcut: async (key) => launchTarget(device, findShortcut(key), getAppShortcutId(key)),
    // Sample apps never withdraw a shortcut, so pinning has no observable effect.
    setPinnedShortcuts: async () => undefined,
    listPinRequests: async () => device.getState().pinRequests,
    async acknowledgePinRequest(key) {
      device.setState({
        pinRequests: device
          .getState()
          .pinRequests.filter((request) => getAppShortcutId(request) !== getAppShortcutId(key)),
      });
    },
    onPinRequestQueued: device.events.pinRequestQueued.subscribe,
  };
}
