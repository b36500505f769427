import { useMemo } from 'react';

import { toAppKey, toAppShortcutKey, toPackageKey } from '../domain/apps/appKeys';
import { useServices } from '../services/ServicesContext';
import type { AppKey, AppShortcutKey, PackageKey } from '../types/apps';
import { useNotifier } from './useNotifier';

export interface AppCommands {
  /** Resolves to whether the app started. */
  launchApp(app: AppKey): Promise<boolean>;
  launchShortcut(shortcut: AppShortcutKey): void;
  openAppInfo(packageKey: PackageKey): void;
  openHomeSelector(): void;
  openWallpaperPicker(): void;
  expandNotificationShade(): void;
}

/** Opens other apps and system screens, and shows the error when one does not open. */
export function useAppCommands(): AppCommands {
  const { apps, appShortcuts, homeRole } = useServices();
  const { callService } = useNotifier();

  return useMemo(
    () => ({
      launchApp: async (app) => (await callService(() => apps.launchApp(toAppKey(app)))).ok,
      launchShortcut: (shortcut) =>
        void callService(() => appShortcuts.launchShortcut(toAppShortcutKey(shortcut))),
      openAppInfo: (packageKey) =>
        void callService(() => apps.openAppInfo(toPackageKey(packageKey))),
      expandNotificationShade: () => void callService(() => homeRole.expandNotificationShade()),
      openHomeSelector: () => void callService(() => homeRole.openHomeSelector()),
      openWallpaperPicker: () => void callService(() => homeRole.openWallpaperPicker()),
    }),
    [apps, appShortcuts, homeRole, callService],
  );
}
