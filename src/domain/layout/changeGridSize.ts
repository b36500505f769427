import type { GridSize, Layout } from '../../types/layout';
import { addItem } from './addItem';
import { clampSpan, isInsideGrid } from './grid';
import type { LayoutResult } from './LayoutResult';
import { findPage } from './pages';

/** Moves only the items that no longer fit, and clamps a widget that is larger than `grid`. */
export function changeGridSize(layout: Layout, grid: GridSize): LayoutResult {
  const items = layout.items.map((item) => ({ ...item, ...clampSpan(grid, item) }));
  let nextLayout: Layout = {
    pages: layout.pages.map((page) => ({ ...page, columns: grid.columns, rows: grid.rows })),
    items: items.filter((item) => isInsideGrid(grid, item)),
  };
  // Largest first, so that icons do not fragment the space that a widget needs.
  const displacedItems = items
    .filter((item) => !isInsideGrid(grid, item))
    .sort((first, second) => second.spanX * second.spanY - first.spanX * first.spanY);
  for (const item of displacedItems) {
    const result = addItem(nextLayout, item, findPage(layout, item.pageId)?.index);
    if (!result.ok) {
      return { ok: false, error: 'gridTooSmall' };
    }
    nextLayout = result.layout;
  }
  return { ok: true, layout: nextLayout };
}
