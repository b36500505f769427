import type { AppKey, AppShortcut, AppShortcutKey } from '../types/apps';
import type { Subscribe } from './Subscribe';

/** Shortcuts that apps publish. Android exposes them only to the default Home app. */
export interface AppShortcutService {
  /** Lists manifest and dynamic shortcuts by rank. Empty while Quoin is not the Home app. */
  listShortcuts(app: AppKey): Promise<AppShortcut[]>;
  /** Returns null when the shortcut is disabled, deleted or not accessible. */
  findShortcut(key: AppShortcutKey): Promise<AppShortcut | null>;
  launchShortcut(key: AppShortcutKey): Promise<void>;
  /** Pins `keys` and the unacknowledged pin requests, and unpins every other shortcut. */
  setPinnedShortcuts(keys: AppShortcutKey[]): Promise<void>;
  /** Lists the pin requests that the user accepted. Each is stored natively until acknowledged. */
  listPinRequests(): Promise<AppShortcut[]>;
  acknowledgePinRequest(key: AppShortcutKey): Promise<void>;
  onPinRequestQueued: Subscribe;
}
