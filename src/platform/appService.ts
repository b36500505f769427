import type { AppService } from '../services/AppService';
import { callNative } from './callNative';
import { createSubscribe } from './createSubscribe';
import { NativeLauncher } from './specs/NativeLauncher';

export const appService: AppService = {
  listApps: () => callNative(() => NativeLauncher.listApps()),
  listProfiles: () => callNative(() => NativeLauncher.listProfiles()),
  findUninstalledPackages: (packages) =>
    callNative(() => NativeLauncher.findUninstalledPackages(packages)),
  launchApp: (app) => callNative(() => NativeLauncher.launchApp(app)),
  openAppInfo: (packageKey) => callNative(() => NativeLauncher.openAppInfo(packageKey)),
  requestUninstall: (packageKey) => callNative(() => NativeLauncher.requestUninstall(packageKey)),
  onPackagesChanged: createSubscribe((listener) => NativeLauncher.onPackagesChanged(listener)),
};
