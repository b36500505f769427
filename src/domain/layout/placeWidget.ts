import type { Layout, Span } from '../../types/layout';
import type { WidgetProviderKey } from '../../types/widgets';
import { addItem, addItemToPage } from './addItem';
import { createItem, findItem, upsertItem } from './items';
import type { LayoutResult } from './LayoutResult';
import { findPage } from './pages';

/** Where a new widget goes: the first free cells of a page, or into an existing placeholder. */
export type WidgetDestination =
  { kind: 'page'; pageId: string; span: Span } | { kind: 'placeholder'; itemId: string };

export function placeWidget(
  layout: Layout,
  provider: WidgetProviderKey,
  widgetId: number | null,
  destination: WidgetDestination,
): LayoutResult {
  if (destination.kind === 'placeholder') {
    const placeholder = findItem(layout, destination.itemId);
    return placeholder?.kind === 'widget'
      ? { ok: true, layout: upsertItem(layout, { ...placeholder, widgetId }) }
      : { ok: false, error: 'itemNotFound' };
  }
  const item = createItem({ kind: 'widget', ...provider, widgetId }, destination.span);
  const page = findPage(layout, destination.pageId);
  // An empty page is removed when edit mode ends, which can happen during configuration.
  return page === undefined ? addItem(layout, item) : addItemToPage(layout, item, page);
}
