import { dropItem, findMergeTarget, type DropTarget } from '../../../domain/layout/dropItem';
import { findItem } from '../../../domain/layout/items';
import type { Layout } from '../../../types/layout';
import type { DragSession, DropZone } from '../geometry/dropZones';
import type { HomeGeometry } from '../geometry/homeGeometry';
import { getAreaRect, getCellIconRect, getDockIconRect } from '../geometry/itemRects';
import { insetRect, type Rect } from '../geometry/rects';

const ICON_OUTLINE_MARGIN = 6;
const WIDGET_OUTLINE_INSET = 3;

/** The outline that shows what a release would do. */
export interface DropPreview {
  rect: Rect;
  outcome: 'move' | 'merge' | 'remove' | 'refuse';
}

function getOutlineRect(
  geometry: HomeGeometry,
  layout: Layout,
  session: DragSession,
  target: DropTarget,
): Rect {
  if (target.kind === 'dock') {
    return insetRect(getDockIconRect(geometry, target.dockSlot), -ICON_OUTLINE_MARGIN);
  }
  return findItem(layout, session.itemId)?.kind === 'widget'
    ? insetRect(getAreaRect(geometry, { ...target, ...session }), WIDGET_OUTLINE_INSET)
    : insetRect(getCellIconRect(geometry, target), -ICON_OUTLINE_MARGIN);
}

export function getDropPreview(
  geometry: HomeGeometry,
  layout: Layout,
  session: DragSession,
  zone: DropZone,
): DropPreview {
  if (zone.kind === 'remove') {
    return { rect: geometry.removeTarget, outcome: 'remove' };
  }
  const rect = getOutlineRect(geometry, layout, session, zone);
  if (!dropItem(layout, session.itemId, zone).ok) {
    return { rect, outcome: 'refuse' };
  }
  return { rect, outcome: findMergeTarget(layout, session.itemId, zone) ? 'merge' : 'move' };
}
