import { MAX_PAGE_COUNT } from '../../constants/layout';
import type { GridSize, HomePage, Layout } from '../../types/layout';
import { createId } from '../../utils/createId';
import type { LayoutResult } from './LayoutResult';

export function createEmptyLayout({ columns, rows }: GridSize): Layout {
  return { pages: [{ id: createId(), index: 0, columns, rows }], items: [] };
}

export function getPage(layout: Layout, pageIndex: number): HomePage {
  const page = layout.pages[pageIndex];
  if (page === undefined) {
    throw new RangeError(
      `pageIndex must be in 0..${layout.pages.length - 1}, received ${pageIndex}`,
    );
  }
  return page;
}

export function findPage(layout: Layout, pageId: string | null): HomePage | undefined {
  return layout.pages.find((page) => page.id === pageId);
}

export function getGridSize(layout: Layout): GridSize {
  const { columns, rows } = getPage(layout, 0);
  return { columns, rows };
}

export function appendPage(layout: Layout): LayoutResult {
  if (layout.pages.length >= MAX_PAGE_COUNT) {
    return { ok: false, error: 'homeFull' };
  }
  const page = { id: createId(), index: layout.pages.length, ...getGridSize(layout) };
  return { ok: true, layout: { ...layout, pages: [...layout.pages, page] } };
}

/** Removes every empty page but the first. Returns `layout` itself when there is none. */
export function removeEmptyPages(layout: Layout): Layout {
  const usedPageIds = new Set(layout.items.map((item) => item.pageId));
  const pages = layout.pages.filter((page) => page.index === 0 || usedPageIds.has(page.id));
  if (pages.length === layout.pages.length) {
    return layout;
  }
  return { ...layout, pages: pages.map((page, index) => ({ ...page, index })) };
}
