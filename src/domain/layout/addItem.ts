import type { HomeItem, HomePage, Layout } from '../../types/layout';
import { areOverlapping, clampSpan, findFreeCell, isInsideGrid } from './grid';
import { assignCell, getPageItems, upsertItem } from './items';
import type { LayoutResult } from './LayoutResult';
import { appendPage, findPage, getPage } from './pages';

/** Adds `item` at the first free cell of `page`, with its span clamped to the grid. */
export function addItemToPage(layout: Layout, item: HomeItem, page: HomePage): LayoutResult {
  const span = clampSpan(page, item);
  const cell = findFreeCell(page, getPageItems(layout, page.id), span);
  if (cell === null) {
    return { ok: false, error: 'pageFull' };
  }
  return { ok: true, layout: upsertItem(layout, assignCell({ ...item, ...span }, page.id, cell)) };
}

export function addItemToNewPage(layout: Layout, item: HomeItem): LayoutResult {
  const result = appendPage(layout);
  return result.ok
    ? addItemToPage(result.layout, item, getPage(result.layout, layout.pages.length))
    : result;
}

/**
 * Adds `item` at the first free cell, searching from `startPageIndex` and then the pages before
 * it. Appends a page when none has space.
 */
export function addItem(layout: Layout, item: HomeItem, startPageIndex = 0): LayoutResult {
  const pages = [...layout.pages.slice(startPageIndex), ...layout.pages.slice(0, startPageIndex)];
  for (const page of pages) {
    const result = addItemToPage(layout, item, page);
    if (result.ok) {
      return result;
    }
  }
  return addItemToNewPage(layout, item);
}

/** Returns whether `item`, which is not in `layout`, fits at the position that it records. */
export function isPlacementFree(layout: Layout, item: HomeItem): boolean {
  if (item.dockSlot !== null) {
    return !layout.items.some((other) => other.dockSlot === item.dockSlot);
  }
  const page = findPage(layout, item.pageId);
  return (
    page !== undefined &&
    isInsideGrid(page, item) &&
    !getPageItems(layout, page.id).some((other) => areOverlapping(other, item))
  );
}

/** Returns a removed item to its old position, or else to the first free cell. */
export function restoreItem(layout: Layout, item: HomeItem): LayoutResult {
  return isPlacementFree(layout, item)
    ? { ok: true, layout: upsertItem(layout, item) }
    : addItem(layout, item, findPage(layout, item.pageId)?.index);
}
