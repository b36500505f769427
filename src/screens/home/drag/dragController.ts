import { withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DROP_SPRING } from '../../../constants/timing';
import { dropItem } from '../../../domain/layout/dropItem';
import { findItem, getPageItems } from '../../../domain/layout/items';
import { appendPage, findPage } from '../../../domain/layout/pages';
import type { Notifier } from '../../../hooks/useNotifier';
import type { HapticsService } from '../../../services/HapticsService';
import type { Stores } from '../../../stores/createStores';
import type { Layout } from '../../../types/layout';
import { findDropZone, getEdgeDirection, type DragSession } from '../geometry/dropZones';
import type { HomeGeometry } from '../geometry/homeGeometry';
import { getContentRect, getPlacementRect } from '../geometry/itemRects';
import { containsPoint, getCenter, type Point } from '../geometry/rects';
import { getCurrentPage, getVisibleItems } from '../useCurrentPage';
import { getDropPreview, type DropPreview } from './dropPreview';

const PAGE_TURN_DELAY_MS = 650;

/** The drag state that the UI thread reads and writes. */
export interface DragValues {
  session: SharedValue<DragSession | null>;
  center: SharedValue<Point>;
  dropPreview: SharedValue<DropPreview | null>;
}

/** The JavaScript side of a drag. It runs only when the drag starts, changes zone or ends. */
export interface DragController {
  /** Lifts the item under `pointer`, or enters edit mode when there is none. */
  startDrag(pointer: Point): void;
  updateZone(pointer: Point): void;
  dropAt(pointer: Point): void;
  cancelDrag(): void;
}

interface Dependencies {
  geometry: HomeGeometry;
  values: DragValues;
  stores: Stores;
  haptics: HapticsService;
  notifier: Notifier;
  removeItem: (itemId: string) => void;
}

export function createDragController({
  geometry,
  values,
  stores,
  haptics,
  notifier,
  removeItem,
}: Dependencies): DragController {
  const { homeStore, layoutStore } = stores;
  const { startDrag, startEditing, endDrag, showPage } = homeStore.getState();
  const { updateLayout } = layoutStore.getState();
  const getLayout = (): Layout => layoutStore.getState().layout;
  const getPageIndex = (): number => homeStore.getState().pageIndex;
  const getPageId = (): string => getCurrentPage(getLayout(), getPageIndex()).id;
  let session: DragSession | null = null;
  let pageTurnTimer: ReturnType<typeof setTimeout> | undefined;

  function clearSession(): void {
    clearTimeout(pageTurnTimer);
    session = null;
    values.session.set(null);
    values.dropPreview.set(null);
  }

  function turnPage(direction: number, pointer: Point): void {
    const pageIndex = getPageIndex() + direction;
    if (
      pageIndex === getLayout().pages.length &&
      getPageItems(getLayout(), getPageId()).length > 0
    ) {
      notifier.reportResult(updateLayout(appendPage));
    }
    showPage(pageIndex);
    if (getPageIndex() === pageIndex) {
      haptics.playTick();
      updateZone(pointer);
    }
  }

  function updateZone(pointer: Point): void {
    if (session === null) {
      return;
    }
    const zone = findDropZone(geometry, getPageId(), session, pointer);
    values.dropPreview.set(getDropPreview(geometry, getLayout(), session, zone));
    clearTimeout(pageTurnTimer);
    const direction = getEdgeDirection(geometry, pointer);
    if (direction !== 0) {
      pageTurnTimer = setTimeout(() => turnPage(direction, pointer), PAGE_TURN_DELAY_MS);
    }
  }

  function finishSettling(): void {
    // A new drag can interrupt the animation of the previous one.
    if (session === null) {
      endDrag();
    }
  }

  /** Springs the overlay to where the item now is, which after a refused drop is where it was. */
  function settleItem(itemId: string): void {
    const item = findItem(getLayout(), itemId);
    if (item === undefined) {
      endDrag();
      return;
    }
    const pageOffset =
      (findPage(getLayout(), item.pageId)?.index ?? getPageIndex()) - getPageIndex();
    const { x, y } = getCenter(getContentRect(geometry, item));
    values.center.set(
      withSpring({ x: x + pageOffset * geometry.width, y }, DROP_SPRING, () => {
        'worklet';
        scheduleOnRN(finishSettling);
      }),
    );
  }

  return {
    updateZone,

    startDrag(pointer) {
      haptics.playTick();
      const item = getVisibleItems(getLayout(), getPageIndex()).find((candidate) =>
        containsPoint(getPlacementRect(geometry, candidate), pointer),
      );
      if (item === undefined) {
        startEditing();
        return;
      }
      const center = getCenter(getContentRect(geometry, item));
      const centerOffset = { x: center.x - pointer.x, y: center.y - pointer.y };
      session = { itemId: item.id, spanX: item.spanX, spanY: item.spanY, centerOffset };
      values.center.set(center);
      values.session.set(session);
      startDrag(item.id);
    },

    dropAt(pointer) {
      if (session === null) {
        return;
      }
      const { itemId } = session;
      const zone = findDropZone(geometry, getPageId(), session, pointer);
      clearSession();
      if (zone.kind === 'remove') {
        removeItem(itemId);
      } else {
        notifier.reportResult(updateLayout((layout) => dropItem(layout, itemId, zone)));
      }
      settleItem(itemId);
    },

    cancelDrag() {
      if (session !== null) {
        clearSession();
        endDrag();
      }
    },
  };
}
