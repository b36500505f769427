import { createStore, type StoreApi } from 'zustand';

import { findItem } from '../domain/layout/items';
import { findPage } from '../domain/layout/pages';
import { clamp } from '../utils/clamp';
import type { LayoutStore } from './layoutStore';

/** `search` opens the drawer with the keyboard. */
export type DrawerMode = 'closed' | 'browse' | 'search';

/** What Home currently shows. None of it is stored. */
export interface HomeState {
  pageIndex: number;
  drawerMode: DrawerMode;
  isEditing: boolean;
  draggedItemId: string | null;
  /** The widget that shows resize handles in edit mode. */
  selectedItemId: string | null;
  openFolderId: string | null;
  showPage(pageIndex: number): void;
  /** Shows the page that holds the item. Does nothing for a dock item. */
  showItem(itemId: string): void;
  setDrawerMode(drawerMode: DrawerMode): void;
  setOpenFolder(folderId: string | null): void;
  startEditing(selectedItemId?: string): void;
  stopEditing(): void;
  startDrag(itemId: string): void;
  endDrag(): void;
  /** Closes the folder or the drawer, or else edit mode. Returns false when none is open. */
  closeTopLayer(): boolean;
  /** Returns false when nothing was open. */
  closeAllLayers(): boolean;
}

export type HomeStore = StoreApi<HomeState>;

export function createHomeStore(layoutStore: LayoutStore): HomeStore {
  const homeStore = createStore<HomeState>()((set, get) => ({
    pageIndex: 0,
    drawerMode: 'closed',
    isEditing: false,
    draggedItemId: null,
    selectedItemId: null,
    openFolderId: null,

    showPage(pageIndex) {
      set({ pageIndex: clamp(pageIndex, 0, layoutStore.getState().layout.pages.length - 1) });
    },

    showItem(itemId) {
      const { layout } = layoutStore.getState();
      const page = findPage(layout, findItem(layout, itemId)?.pageId ?? null);
      get().showPage(page?.index ?? get().pageIndex);
    },

    setDrawerMode: (drawerMode) => set({ drawerMode }),

    setOpenFolder: (openFolderId) => set({ openFolderId }),

    startEditing: (selectedItemId) =>
      set({ isEditing: true, selectedItemId: selectedItemId ?? null }),

    stopEditing() {
      set({ isEditing: false, draggedItemId: null, selectedItemId: null });
      // A failed write only keeps the empty pages until edit mode next ends.
      layoutStore.getState().removeEmptyPages();
    },

    startDrag: (itemId) => set({ isEditing: true, draggedItemId: itemId, selectedItemId: itemId }),

    endDrag: () => set({ draggedItemId: null }),

    closeTopLayer() {
      const { openFolderId, drawerMode, isEditing, stopEditing } = get();
      if (openFolderId !== null || drawerMode !== 'closed') {
        set({ openFolderId: null, drawerMode: 'closed' });
        return true;
      }
      if (isEditing) {
        stopEditing();
      }
      return isEditing;
    },

    closeAllLayers() {
      const wasOpen = get().closeTopLayer();
      // Edit mode can be open under a folder.
      get().closeTopLayer();
      return wasOpen;
    },
  }));

  // Stay on the same page when pages are removed, and close a folder that no longer exists.
  layoutStore.subscribe(({ layout }, { layout: previousLayout }) => {
    const { pageIndex, openFolderId } = homeStore.getState();
    const page = findPage(layout, previousLayout.pages[pageIndex]?.id ?? null);
    homeStore.setState({
      pageIndex: page?.index ?? Math.min(pageIndex, layout.pages.length - 1),
      openFolderId: findItem(layout, openFolderId)?.kind === 'folder' ? openFolderId : null,
    });
  });

  return homeStore;
}
