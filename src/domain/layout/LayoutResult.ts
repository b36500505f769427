import type { Layout } from '../../types/layout';
import type { Result } from '../../types/result';

export type LayoutError =
  | 'alreadyInFolder'
  | 'cellOccupied'
  | 'dockFull'
  | 'gridTooSmall'
  | 'homeFull'
  | 'itemNotFound'
  | 'outsideGrid'
  | 'pageFull'
  | 'widgetInDock';

export type LayoutResult = Result<LayoutError, { layout: Layout }>;
