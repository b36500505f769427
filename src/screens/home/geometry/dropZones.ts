import { DOCK_SLOT_COUNT } from '../../../constants/layout';
import type { DropTarget } from '../../../domain/layout/dropItem';
import type { Span } from '../../../types/layout';
import { clamp } from '../../../utils/clamp';
import type { HomeGeometry } from './homeGeometry';
import { getCellIconRect, getDockIconRect, getDockSlotRect } from './itemRects';
import { containsPoint, getCenter, type Point, type Rect } from './rects';

/** A drop within this fraction of an icon's size from its center counts as centered. */
const CENTER_RADIUS_RATIO = 0.42;
const PAGE_EDGE_WIDTH = 16;

export interface DragSession extends Span {
  itemId: string;
  /** From the finger to the center of the dragged item. */
  centerOffset: Point;
}

export type DropZone = DropTarget | { kind: 'remove' };

export function getDraggedCenter({ centerOffset }: DragSession, pointer: Point): Point {
  'worklet';
  return { x: pointer.x + centerOffset.x, y: pointer.y + centerOffset.y };
}

function isOverCenter(iconRect: Rect, point: Point): boolean {
  'worklet';
  const center = getCenter(iconRect);
  return Math.hypot(point.x - center.x, point.y - center.y) < iconRect.width * CENTER_RADIUS_RATIO;
}

/** Returns where a release at `pointer` drops the item. Outside every zone it is the nearest cell. */
export function findDropZone(
  geometry: HomeGeometry,
  pageId: string,
  session: DragSession,
  pointer: Point,
): DropZone {
  'worklet';
  const { grid, dock, columns, rows, cellWidth, cellHeight } = geometry;
  if (containsPoint(geometry.removeTarget, pointer)) {
    return { kind: 'remove' };
  }
  const center = getDraggedCenter(session, pointer);
  if (dock.height > 0 && pointer.y >= dock.y) {
    const slotPosition = (center.x - getDockSlotRect(geometry, 0).x) / geometry.dockSlotWidth;
    const dockSlot = clamp(Math.floor(slotPosition), 0, DOCK_SLOT_COUNT - 1);
    return {
      kind: 'dock',
      dockSlot,
      isCentered: isOverCenter(getDockIconRect(geometry, dockSlot), center),
    };
  }
  const { spanX, spanY } = session;
  const col = clamp(Math.round((center.x - grid.x) / cellWidth - spanX / 2), 0, columns - spanX);
  const row = clamp(Math.round((center.y - grid.y) / cellHeight - spanY / 2), 0, rows - spanY);
  return {
    kind: 'cell',
    pageId,
    col,
    row,
    isCentered: isOverCenter(getCellIconRect(geometry, { col, row }), center),
  };
}

/** Returns -1 at the grid's start edge, 1 at its end edge and 0 elsewhere. */
export function getEdgeDirection({ grid }: HomeGeometry, { x, y }: Point): number {
  'worklet';
  if (y < grid.y || y > grid.y + grid.height) {
    return 0;
  }
  if (x < grid.x + PAGE_EDGE_WIDTH) {
    return -1;
  }
  return x > grid.x + grid.width - PAGE_EDGE_WIDTH ? 1 : 0;
}
