import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { GestureStateManager, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SWIPE_SLOP } from '../constants/dimensions';
import { SETTLE_SPRING } from '../constants/timing';
import { clamp } from '../utils/clamp';
import { projectPosition } from '../utils/projectPosition';

const DISMISS_DISTANCE = 120;

interface PullDownOptions {
  /** 1 while the surface is fully open, and 0 when it is off screen. */
  openProgress: SharedValue<number>;
  height: number;
  /** A pull that starts within this distance of the top works at any scroll offset. */
  headerHeight: number;
  onDismiss: () => void;
}

export interface PullDownGesture {
  gesture: PanGesture;
  scrollOffset: SharedValue<number>;
  /** The `onScroll` handler of the surface's scroll view. */
  trackScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Dismisses a surface that the user pulls down while its content is scrolled to the top. */
export function usePullDownGesture({
  openProgress,
  height,
  headerHeight,
  onDismiss,
}: PullDownOptions): PullDownGesture {
  const scrollOffset = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetY: SWIPE_SLOP,
    failOffsetY: -SWIPE_SLOP,
    onBegin: (event) => {
      'worklet';
      if (scrollOffset.get() > 1 && event.y > headerHeight) {
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onUpdate: (event) => {
      'worklet';
      openProgress.set(clamp(1 - event.translationY / height, 0, 1));
    },
    onDeactivate: (event) => {
      'worklet';
      const isDismissed =
        !event.canceled && projectPosition(event.translationY, event.velocityY) > DISMISS_DISTANCE;
      openProgress.set(withSpring(isDismissed ? 0 : 1, SETTLE_SPRING));
      if (isDismissed) {
        scheduleOnRN(onDismiss);
      }
    },
  });
  return {
    gesture,
    scrollOffset,
    trackScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
  };
}
