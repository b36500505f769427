import { createStore, type StoreApi } from 'zustand';

import { UNDO_TIMEOUT_MS } from '../constants/timing';
import type { LayoutError } from '../domain/layout/LayoutResult';
import type { HomeItem } from '../types/layout';
import type { Result } from '../types/result';

type UndoResult = Result<LayoutError | 'storageFailed'>;

/** A removal that is already stored, and that `undo` reverses. */
export interface Removal {
  undo(): UndoResult;
  /** A removed Home item keeps its widget id or pinned shortcut until the removal is committed. */
  homeItem?: HomeItem;
}

export interface UndoState {
  removal: Removal | null;
  /** Commits the previous removal, and commits this one after `UNDO_TIMEOUT_MS`. */
  registerRemoval(removal: Removal): void;
  commitRemoval(): void;
  undoRemoval(): UndoResult;
}

export type UndoStore = StoreApi<UndoState>;

export function createUndoStore(): UndoStore {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<UndoState>()((set, get) => ({
    removal: null,

    registerRemoval(removal) {
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(get().commitRemoval, UNDO_TIMEOUT_MS);
      set({ removal });
    },

    commitRemoval() {
      clearTimeout(expiryTimer);
      set({ removal: null });
    },

    undoRemoval() {
      const result = get().removal?.undo() ?? { ok: true };
      get().commitRemoval();
      return result;
    },
  }));
}
