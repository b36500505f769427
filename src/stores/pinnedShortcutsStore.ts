import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { getAppShortcutId, toAppShortcutKey } from '../domain/apps/appKeys';
import type { AppShortcutService } from '../services/AppShortcutService';
import { attemptServiceCall } from '../services/attemptServiceCall';
import type { AppShortcut } from '../types/apps';
import type { HomeItem } from '../types/layout';
import type { Result } from '../types/result';
import { coalesceRuns } from '../utils/coalesceRuns';
import type { LayoutStore, LayoutUpdateError } from './layoutStore';

export interface PinnedShortcutsState {
  /** By `getAppShortcutId`. Null when the system reports the shortcut as unavailable. */
  shortcutsById: Record<string, AppShortcut | null>;
  /** Adds each accepted pin request to Home. A request that cannot be stored stays queued. */
  acceptPinRequests(): Promise<Result<LayoutUpdateError>>;
  /** Unpins shortcuts that no item holds, and queries the rest. The next run repairs a failure. */
  synchronizeShortcuts(): Promise<void>;
}

export type PinnedShortcutsStore = StoreApi<PinnedShortcutsState>;

interface Dependencies {
  appShortcuts: AppShortcutService;
  layoutStore: LayoutStore;
  getRetainedItems: () => HomeItem[];
}

export function createPinnedShortcutsStore({
  appShortcuts,
  layoutStore,
  getRetainedItems,
}: Dependencies): PinnedShortcutsStore {
  function addShortcutOnce(shortcut: AppShortcut): Result<LayoutUpdateError> {
    const { layout, addContent } = layoutStore.getState();
    const isOnHome = layout.items.some(
      (item) =>
        item.kind === 'pinnedShortcut' && getAppShortcutId(item) === getAppShortcutId(shortcut),
    );
    return isOnHome
      ? { ok: true }
      : addContent({
          kind: 'pinnedShortcut',
          ...toAppShortcutKey(shortcut),
          label: shortcut.label,
        });
  }

  return createStore<PinnedShortcutsState>()((set, get) => {
    async function refreshShortcuts(): Promise<void> {
      const keys = getRetainedItems()
        .filter((item) => item.kind === 'pinnedShortcut')
        .map(toAppShortcutKey);
      await appShortcuts.setPinnedShortcuts(keys);
      for (const key of keys) {
        const shortcut = await appShortcuts.findShortcut(key);
        const { shortcutsById } = get();
        if (!shallow(shortcut, shortcutsById[getAppShortcutId(key)])) {
          set({ shortcutsById: { ...shortcutsById, [getAppShortcutId(key)]: shortcut } });
        }
      }
    }

    return {
      shortcutsById: {},

      acceptPinRequests: coalesceRuns(async () => {
        const query = await attemptServiceCall(() => appShortcuts.listPinRequests());
        let result: Result<LayoutUpdateError> = { ok: true };
        for (const shortcut of query.ok ? query.value : []) {
          result = addShortcutOnce(shortcut);
          if (!result.ok && result.error === 'storageFailed') {
            break;
          }
          await attemptServiceCall(() =>
            appShortcuts.acknowledgePinRequest(toAppShortcutKey(shortcut)),
          );
        }
        return result;
      }),

      synchronizeShortcuts: coalesceRuns(async () => {
        await attemptServiceCall(refreshShortcuts);
      }),
    };
  });
}
