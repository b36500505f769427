import type { Cell, HomeItem, HomeItemContent, Layout, Placement, Span } from '../../types/layout';
import { createId } from '../../utils/createId';
import { SINGLE_CELL_SPAN } from './grid';
import type { LayoutResult } from './LayoutResult';

/** Returns an item that has no position yet. Pass it to `addItem` or `addItemToPage`. */
export function createItem(
  content: HomeItemContent,
  { spanX, spanY }: Span = SINGLE_CELL_SPAN,
): HomeItem {
  return { ...content, id: createId(), pageId: null, dockSlot: null, col: 0, row: 0, spanX, spanY };
}

export function findItem(layout: Layout, itemId: string | null): HomeItem | undefined {
  return layout.items.find((item) => item.id === itemId);
}

export function getPageItems(layout: Layout, pageId: string): HomeItem[] {
  return layout.items.filter((item) => item.pageId === pageId);
}

export function getDockItems(layout: Layout): HomeItem[] {
  return layout.items.filter((item) => item.dockSlot !== null);
}

export function getPlacement({ pageId, dockSlot, col, row, spanX, spanY }: Placement): Placement {
  return { pageId, dockSlot, col, row, spanX, spanY };
}

export function assignCell(item: HomeItem, pageId: string, { col, row }: Cell): HomeItem {
  return { ...item, pageId, dockSlot: null, col, row };
}

/** Replaces the item that has the same id, or appends `item`. It checks no grid rule. */
export function upsertItem(layout: Layout, item: HomeItem): Layout {
  const items =
    findItem(layout, item.id) === undefined
      ? [...layout.items, item]
      : layout.items.map((existingItem) => (existingItem.id === item.id ? item : existingItem));
  return { ...layout, items };
}

export function removeItem(layout: Layout, itemId: string): Layout {
  return { ...layout, items: layout.items.filter((item) => item.id !== itemId) };
}

export function getWidgetIds(items: HomeItem[]): number[] {
  return items.flatMap((item) => (item.kind === 'widget' ? (item.widgetId ?? []) : []));
}

/** Sets the label of a folder or a pinned code. */
export function renameItem(layout: Layout, itemId: string, label: string): LayoutResult {
  const item = findItem(layout, itemId);
  if (item?.kind !== 'folder' && item?.kind !== 'code') {
    return { ok: false, error: 'itemNotFound' };
  }
  return { ok: true, layout: upsertItem(layout, { ...item, label: label.trim() }) };
}
