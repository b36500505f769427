import { useEffect, useMemo } from 'react';
import {
  GestureStateManager,
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LONG_PRESS_DELAY_MS } from '../../../constants/timing';
import { useNotifier } from '../../../hooks/useNotifier';
import { useServices } from '../../../services/ServicesContext';
import { useHomeStore, useStores } from '../../../stores/StoresContext';
import {
  findDropZone,
  getDraggedCenter,
  getEdgeDirection,
  type DragSession,
} from '../geometry/dropZones';
import type { HomeGeometry } from '../geometry/homeGeometry';
import { getContentRect, getEventPoint } from '../geometry/itemRects';
import { containsPoint, type Point } from '../geometry/rects';
import { useVisibleItems } from '../useCurrentPage';
import { createDragController, type DragValues } from './dragController';
import type { DropPreview } from './dropPreview';

const EDIT_DRAG_SLOP = 6;

interface DragGestures {
  /** Lifts an item after a long press, and drags it with the same touch. */
  longPressDrag: PanGesture;
  /** In edit mode, drags an item with no long press. */
  immediateDrag: PanGesture;
  dragValues: DragValues;
}

export function useDragGestures(
  geometry: HomeGeometry,
  removeItem: (itemId: string) => void,
): DragGestures {
  const stores = useStores();
  const { haptics } = useServices();
  const notifier = useNotifier();
  const isEditing = useHomeStore((state) => state.isEditing);
  const contentRects = useVisibleItems().map((item) => getContentRect(geometry, item));
  const session = useSharedValue<DragSession | null>(null);
  const center = useSharedValue<Point>({ x: 0, y: 0 });
  const dropPreview = useSharedValue<DropPreview | null>(null);
  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });
  const reportedZoneKey = useSharedValue('');
  const values = useMemo(() => ({ session, center, dropPreview }), [session, center, dropPreview]);
  const { startDrag, updateZone, dropAt, cancelDrag } = useMemo(
    () => createDragController({ geometry, values, stores, haptics, notifier, removeItem }),
    [geometry, values, stores, haptics, notifier, removeItem],
  );

  // Back, Home and a pause end a drag through the store, while the finger is still down.
  useEffect(() => {
    const unsubscribe = stores.homeStore.subscribe(({ draggedItemId }) => {
      if (draggedItemId === null) {
        cancelDrag();
      }
    });
    return () => {
      unsubscribe();
      cancelDrag();
    };
  }, [stores, cancelDrag]);

  // Both gestures share these. The worklets plugin does not accept a spread in a gesture's config.
  const { onActivate, onUpdate, onDeactivate }: PanGestureConfig = {
    onActivate: () => {
      'worklet';
      reportedZoneKey.set('');
      // The drag layer can mount before the controller's write reaches the UI thread.
      center.set(touchStart.get());
      scheduleOnRN(startDrag, touchStart.get());
    },
    onUpdate: (event) => {
      'worklet';
      const currentSession = session.get();
      if (currentSession === null) {
        return;
      }
      const pointer = getEventPoint(geometry, event);
      center.set(getDraggedCenter(currentSession, pointer));
      const zoneKey = JSON.stringify([
        findDropZone(geometry, '', currentSession, pointer),
        getEdgeDirection(geometry, pointer),
      ]);
      if (zoneKey !== reportedZoneKey.get()) {
        reportedZoneKey.set(zoneKey);
        scheduleOnRN(updateZone, pointer);
      }
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.canceled) {
        scheduleOnRN(cancelDrag);
      } else {
        scheduleOnRN(dropAt, getEventPoint(geometry, event));
      }
    },
  };

  const longPressDrag = usePanGesture({
    onActivate,
    onUpdate,
    onDeactivate,
    activateAfterLongPress: LONG_PRESS_DELAY_MS,
    onBegin: (event) => {
      'worklet';
      const pointer = getEventPoint(geometry, event);
      touchStart.set(pointer);
      if (containsPoint(geometry.toolbar, pointer) || containsPoint(geometry.banner, pointer)) {
        GestureStateManager.fail(event.handlerTag);
      }
    },
  });

  const immediateDrag = usePanGesture({
    onActivate,
    onUpdate,
    onDeactivate,
    minDistance: EDIT_DRAG_SLOP,
    onBegin: (event) => {
      'worklet';
      const pointer = getEventPoint(geometry, event);
      touchStart.set(pointer);
      if (!isEditing || !contentRects.some((rect) => containsPoint(rect, pointer))) {
        GestureStateManager.fail(event.handlerTag);
      }
    },
  });

  return { longPressDrag, immediateDrag, dragValues: values };
}
