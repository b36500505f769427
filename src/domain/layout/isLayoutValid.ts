import { DOCK_SLOT_COUNT, MAX_PAGE_COUNT } from '../../constants/layout';
import type { GridSize, HomeItem, Layout } from '../../types/layout';
import { hasDuplicates } from '../../utils/collections';
import { isPlacementFree } from './addItem';
import { removeItem } from './items';

function isItemValid(item: HomeItem): boolean {
  if (item.kind === 'widget') {
    return item.dockSlot === null && item.spanX >= 1 && item.spanY >= 1;
  }
  if (item.kind === 'folder' && item.apps.length < 2) {
    return false;
  }
  const isValidInDock =
    item.dockSlot === null ||
    (item.dockSlot < DOCK_SLOT_COUNT && item.pageId === null && item.col === 0 && item.row === 0);
  return isValidInDock && item.spanX === 1 && item.spanY === 1;
}

/** Checks every invariant of a layout that did not come from the grid rules. */
export function isLayoutValid(layout: Layout, { columns, rows }: GridSize): boolean {
  const { pages, items } = layout;
  return (
    pages.length >= 1 &&
    pages.length <= MAX_PAGE_COUNT &&
    pages.every(
      (page, index) => page.index === index && page.columns === columns && page.rows === rows,
    ) &&
    items.length <= pages.length * columns * rows + DOCK_SLOT_COUNT &&
    !hasDuplicates(pages.map((page) => page.id)) &&
    !hasDuplicates(items.map((item) => item.id)) &&
    items.every((item) => isItemValid(item) && isPlacementFree(removeItem(layout, item.id), item))
  );
}
