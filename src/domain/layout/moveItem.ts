import type { Cell, HomeItem, Layout } from '../../types/layout';
import { addItemToNewPage, addItemToPage } from './addItem';
import { areOverlapping, findNearestFreeCell, isInsideGrid, type Area } from './grid';
import { assignCell, findItem, getPageItems, removeItem, upsertItem } from './items';
import type { LayoutResult } from './LayoutResult';
import { findPage } from './pages';

/**
 * Puts `item` at the position that it records. Each icon under it moves to the nearest free cell
 * of the page. A widget is never displaced.
 */
function insertWithDisplacement(layout: Layout, item: HomeItem): LayoutResult {
  const page = findPage(layout, item.pageId);
  if (page === undefined || !isInsideGrid(page, item)) {
    return { ok: false, error: 'outsideGrid' };
  }
  const overlappedItems = getPageItems(layout, page.id).filter(
    (other) => other.id !== item.id && areOverlapping(other, item),
  );
  if (overlappedItems.some((other) => other.kind === 'widget')) {
    return { ok: false, error: 'cellOccupied' };
  }
  let nextLayout = upsertItem(layout, item);
  for (const overlappedItem of overlappedItems) {
    const cell = findNearestFreeCell(page, getPageItems(nextLayout, page.id), overlappedItem);
    if (cell === null) {
      return { ok: false, error: 'pageFull' };
    }
    nextLayout = upsertItem(nextLayout, assignCell(overlappedItem, page.id, cell));
  }
  return { ok: true, layout: nextLayout };
}

export function moveItemToCell(
  layout: Layout,
  itemId: string,
  pageId: string,
  cell: Cell,
): LayoutResult {
  const item = findItem(layout, itemId);
  if (item === undefined) {
    return { ok: false, error: 'itemNotFound' };
  }
  return insertWithDisplacement(layout, assignCell(item, pageId, cell));
}

/** Moves an item to the first free cell of a page. A `pageIndex` past the last page appends one. */
export function moveItemToPage(layout: Layout, itemId: string, pageIndex: number): LayoutResult {
  const item = findItem(layout, itemId);
  if (item === undefined) {
    return { ok: false, error: 'itemNotFound' };
  }
  const page = layout.pages[pageIndex];
  const remainingLayout = removeItem(layout, itemId);
  return page === undefined
    ? addItemToNewPage(remainingLayout, item)
    : addItemToPage(remainingLayout, item, page);
}

export function resizeWidget(
  layout: Layout,
  itemId: string,
  { col, row, spanX, spanY }: Area,
): LayoutResult {
  if (spanX < 1 || spanY < 1) {
    throw new RangeError(`spanX and spanY must be at least 1, received ${spanX} and ${spanY}`);
  }
  const item = findItem(layout, itemId);
  if (item?.kind !== 'widget') {
    return { ok: false, error: 'itemNotFound' };
  }
  return insertWithDisplacement(layout, { ...item, col, row, spanX, spanY });
}
