import { useShallow } from 'zustand/shallow';

import { getPage } from '../../domain/layout/pages';
import { useHomeStore, useLayoutStore } from '../../stores/StoresContext';
import type { HomeItem, HomePage, Layout } from '../../types/layout';

/** `pageIndex` can briefly lag behind the removal of a page. */
export function getCurrentPage(layout: Layout, pageIndex: number): HomePage {
  return layout.pages[pageIndex] ?? getPage(layout, 0);
}

/** Returns the items of the current page and of the dock. */
export function getVisibleItems(layout: Layout, pageIndex: number): HomeItem[] {
  const pageId = getCurrentPage(layout, pageIndex).id;
  return layout.items.filter((item) => item.pageId === pageId || item.dockSlot !== null);
}

export function useCurrentPageId(): string {
  const pageIndex = useHomeStore((state) => state.pageIndex);
  return useLayoutStore((state) => getCurrentPage(state.layout, pageIndex).id);
}

export function useVisibleItems(): HomeItem[] {
  const pageIndex = useHomeStore((state) => state.pageIndex);
  return useLayoutStore(useShallow((state) => getVisibleItems(state.layout, pageIndex)));
}
