import { createStore, type StoreApi } from 'zustand';

import { addItem, restoreItem } from '../domain/layout/addItem';
import { changeGridSize } from '../domain/layout/changeGridSize';
import { createItem, findItem, removeItem } from '../domain/layout/items';
import type { LayoutError, LayoutResult } from '../domain/layout/LayoutResult';
import { createEmptyLayout, getGridSize, removeEmptyPages } from '../domain/layout/pages';
import type { Repository } from '../storage/repository';
import type { GridSize, HomeItemContent, Layout } from '../types/layout';
import type { Result } from '../types/result';
import { attemptWrite, type WriteResult } from './attemptWrite';
import type { SettingsStore } from './settingsStore';
import type { UndoStore } from './undoStore';

export type LayoutUpdateError = LayoutError | 'storageFailed';

export interface LayoutState {
  layout: Layout;
  /** Applies a grid rule to the current layout and stores its result. */
  updateLayout(applyRule: (layout: Layout) => LayoutResult): Result<LayoutUpdateError>;
  /** Adds a one-cell item at the first free cell. */
  addContent(content: HomeItemContent): Result<LayoutUpdateError, { itemId: string }>;
  /** Registers the removal with the undo store. */
  removeItem(itemId: string): Result<LayoutUpdateError>;
  removeEmptyPages(): WriteResult;
  changeGridSize(grid: GridSize): Result<LayoutUpdateError>;
  resetLayout(): WriteResult;
}

export type LayoutStore = StoreApi<LayoutState>;

interface Dependencies {
  repository: Repository;
  settingsStore: SettingsStore;
  undoStore: UndoStore;
}

export function createLayoutStore({
  repository,
  settingsStore,
  undoStore,
}: Dependencies): LayoutStore {
  return createStore<LayoutState>()((set, get) => {
    function saveLayout(layout: Layout): WriteResult {
      if (layout === get().layout) {
        return { ok: true };
      }
      const result = attemptWrite(repository, () => repository.saveLayout(layout, get().layout));
      if (result.ok) {
        set({ layout });
      }
      return result;
    }

    return {
      layout: repository.loadLayout(),

      updateLayout(applyRule) {
        const result = applyRule(get().layout);
        return result.ok ? saveLayout(result.layout) : result;
      },

      addContent(content) {
        const item = createItem(content);
        const result = get().updateLayout((layout) => addItem(layout, item));
        return result.ok ? { ok: true, itemId: item.id } : result;
      },

      removeItem(itemId) {
        const homeItem = findItem(get().layout, itemId);
        if (homeItem === undefined) {
          return { ok: false, error: 'itemNotFound' };
        }
        const result = saveLayout(removeItem(get().layout, itemId));
        if (result.ok) {
          undoStore.getState().registerRemoval({
            homeItem,
            undo: () => get().updateLayout((layout) => restoreItem(layout, homeItem)),
          });
        }
        return result;
      },

      removeEmptyPages: () => saveLayout(removeEmptyPages(get().layout)),

      changeGridSize(grid) {
        const change = changeGridSize(get().layout, grid);
        if (!change.ok) {
          return change;
        }
        const settings = {
          ...settingsStore.getState().settings,
          gridColumns: grid.columns,
          gridRows: grid.rows,
        };
        const result = attemptWrite(repository, () => {
          repository.saveLayout(change.layout, get().layout);
          repository.saveSettings(settings);
        });
        if (result.ok) {
          set({ layout: change.layout });
          settingsStore.setState({ settings });
        }
        return result;
      },

      resetLayout() {
        undoStore.getState().commitRemoval();
        return saveLayout(createEmptyLayout(getGridSize(get().layout)));
      },
    };
  });
}
