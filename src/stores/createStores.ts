import type { Services } from '../services/Services';
import { NewerDatabaseError } from '../storage/migrations';
import { openRepository } from '../storage/repository';
import type { HomeItem } from '../types/layout';
import { createAppsStore, type AppsStore } from './appsStore';
import { createCodesStore, type CodesStore } from './codesStore';
import { createHomeStore, type HomeStore } from './homeStore';
import { createLayoutStore, type LayoutStore } from './layoutStore';
import { createPinnedShortcutsStore, type PinnedShortcutsStore } from './pinnedShortcutsStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSystemStore, type SystemStore } from './systemStore';
import { createTransferStore, type TransferStore } from './transferStore';
import { createUndoStore, type UndoStore } from './undoStore';
import { createWidgetSetup, type WidgetSetup } from './widgetSetup';
import { createWidgetsStore, type WidgetsStore } from './widgetsStore';

export interface Stores {
  appsStore: AppsStore;
  codesStore: CodesStore;
  homeStore: HomeStore;
  layoutStore: LayoutStore;
  pinnedShortcutsStore: PinnedShortcutsStore;
  settingsStore: SettingsStore;
  systemStore: SystemStore;
  transferStore: TransferStore;
  undoStore: UndoStore;
  widgetSetup: WidgetSetup;
  widgetsStore: WidgetsStore;
}

export class DatabaseReadError extends Error {
  constructor(cause: unknown) {
    super(`Reading the database failed: ${String(cause)}`);
    this.name = 'DatabaseReadError';
  }
}

function loadStores(services: Services): Stores {
  const repository = openRepository(services.openDatabase());
  const undoStore = createUndoStore();
  const settingsStore = createSettingsStore(repository);
  const layoutStore = createLayoutStore({ repository, settingsStore, undoStore });

  /** Returns the items that hold system resources: those on Home, and one that Undo can restore. */
  function getRetainedItems(): HomeItem[] {
    return layoutStore.getState().layout.items.concat(undoStore.getState().removal?.homeItem ?? []);
  }

  const appsStore = createAppsStore({
    repository,
    appService: services.apps,
    layoutStore,
    undoStore,
  });
  const codesStore = createCodesStore({ repository, settingsStore, undoStore });
  const widgetsStore = createWidgetsStore(services.widgets, getRetainedItems);
  const dataStores = { appsStore, codesStore, layoutStore, settingsStore, undoStore };

  return {
    ...dataStores,
    homeStore: createHomeStore(layoutStore),
    pinnedShortcutsStore: createPinnedShortcutsStore({
      appShortcuts: services.appShortcuts,
      layoutStore,
      getRetainedItems,
    }),
    systemStore: createSystemStore(services),
    transferStore: createTransferStore({ repository, services, ...dataStores }),
    widgetSetup: createWidgetSetup({ services, layoutStore, widgetsStore }),
    widgetsStore,
  };
}

/** Reads everything that Home needs, synchronously. Throws when the database cannot be read. */
export function createStores(services: Services): Stores {
  try {
    return loadStores(services);
  } catch (error) {
    throw error instanceof NewerDatabaseError ? error : new DatabaseReadError(error);
  }
}
