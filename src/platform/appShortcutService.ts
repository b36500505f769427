import type { AppShortcutService } from '../services/AppShortcutService';
import { callNative } from './callNative';
import { createSubscribe } from './createSubscribe';
import { NativeLauncher } from './specs/NativeLauncher';

export const appShortcutService: AppShortcutService = {
  listShortcuts: (app) => callNative(() => NativeLauncher.listShortcuts(app)),
  findShortcut: (key) => callNative(() => NativeLauncher.findShortcut(key)),
  launchShortcut: (key) => callNative(() => NativeLauncher.launchShortcut(key)),
  setPinnedShortcuts: (keys) => callNative(() => NativeLauncher.setPinnedShortcuts(keys)),
  listPinRequests: () => callNative(() => NativeLauncher.listPinRequests()),
  acknowledgePinRequest: (key) => callNative(() => NativeLauncher.acknowledgePinRequest(key)),
  onPinRequestQueued: createSubscribe((listener) => NativeLauncher.onPinRequestQueued(listener)),
};
