import { GestureStateManager, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { SWIPE_SLOP } from '../../constants/dimensions';
import { SETTLE_SPRING } from '../../constants/timing';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useHomeStore, useStores } from '../../stores/StoresContext';
import { selectWidgetStatus } from '../../stores/widgetsStore';
import { clamp } from '../../utils/clamp';
import { projectPosition } from '../../utils/projectPosition';
import type { HomeGeometry } from './geometry/homeGeometry';
import { getContentRect, getEventPoint } from './geometry/itemRects';
import { containsPoint } from './geometry/rects';
import { useVisibleItems } from './useCurrentPage';

const TRIGGER_DISTANCE = 100;

/** A swipe up pulls the drawer open, and a swipe down opens the notification shade. */
export function useVerticalSwipe(
  geometry: HomeGeometry,
  drawerProgress: SharedValue<number>,
): PanGesture {
  const { expandNotificationShade } = useAppCommands();
  const isEditing = useHomeStore((state) => state.isEditing);
  const setDrawerMode = useHomeStore((state) => state.setDrawerMode);
  const visibleItems = useVisibleItems();
  const scrollableItems = useStore(
    useStores().widgetsStore,
    useShallow((state) =>
      visibleItems.filter((item) => selectWidgetStatus(state, item)?.isScrollable),
    ),
  );
  const scrollableRects = scrollableItems.map((item) => getContentRect(geometry, item));

  return usePanGesture({
    activeOffsetY: [-SWIPE_SLOP, SWIPE_SLOP],
    onBegin: (event) => {
      'worklet';
      const pointer = getEventPoint(geometry, event);
      if (isEditing || scrollableRects.some((rect) => containsPoint(rect, pointer))) {
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onUpdate: (event) => {
      'worklet';
      drawerProgress.set(clamp(-event.translationY / geometry.drawerTravel, 0, 1));
    },
    onDeactivate: (event) => {
      'worklet';
      const distance = event.canceled ? 0 : projectPosition(event.translationY, event.velocityY);
      const shouldOpenDrawer = distance < -TRIGGER_DISTANCE;
      drawerProgress.set(withSpring(shouldOpenDrawer ? 1 : 0, SETTLE_SPRING));
      if (shouldOpenDrawer) {
        scheduleOnRN(setDrawerMode, 'browse');
      } else if (distance > TRIGGER_DISTANCE && event.translationY > 0) {
        scheduleOnRN(expandNotificationShade);
      }
    },
  });
}
