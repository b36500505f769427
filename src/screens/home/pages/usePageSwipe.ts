import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SWIPE_SLOP } from '../../../constants/dimensions';
import { DIRECTION_SIGN } from '../../../constants/direction';
import { SETTLE_SPRING } from '../../../constants/timing';
import { useHomeStore, useLayoutStore } from '../../../stores/StoresContext';
import { clamp } from '../../../utils/clamp';
import { projectPosition } from '../../../utils/projectPosition';

const OVERSCROLL_RESISTANCE = 0.25;
/** The fraction of a page's width that a swipe must travel to turn it. */
const PAGE_TURN_THRESHOLD = 0.3;

interface PageSwipe {
  pageSwipe: PanGesture;
  /** The scroll position in pages: 1.5 is halfway between the second and third. */
  pagePosition: SharedValue<number>;
}

export function usePageSwipe(pageWidth: number): PageSwipe {
  const pageIndex = useHomeStore((state) => state.pageIndex);
  const showPage = useHomeStore((state) => state.showPage);
  const lastPageIndex = useLayoutStore((state) => state.layout.pages.length - 1);
  const pagePosition = useSharedValue(pageIndex);
  const startPosition = useSharedValue(0);
  const pagesPerDp = -DIRECTION_SIGN / pageWidth;

  useEffect(() => {
    pagePosition.set(withSpring(pageIndex, SETTLE_SPRING));
  }, [pagePosition, pageIndex]);

  const pageSwipe = usePanGesture({
    activeOffsetX: [-SWIPE_SLOP, SWIPE_SLOP],
    onActivate: () => {
      'worklet';
      startPosition.set(pagePosition.get());
    },
    onUpdate: (event) => {
      'worklet';
      const position = startPosition.get() + event.translationX * pagesPerDp;
      const boundedPosition = clamp(position, 0, lastPageIndex);
      pagePosition.set(boundedPosition + (position - boundedPosition) * OVERSCROLL_RESISTANCE);
    },
    onDeactivate: (event) => {
      'worklet';
      const distance = projectPosition(event.translationX, event.velocityX) * pagesPerDp;
      const step =
        !event.canceled && Math.abs(distance) > PAGE_TURN_THRESHOLD ? Math.sign(distance) : 0;
      const nextPageIndex = clamp(pageIndex + step, 0, lastPageIndex);
      pagePosition.set(
        withSpring(nextPageIndex, { ...SETTLE_SPRING, velocity: event.velocityX * pagesPerDp }),
      );
      scheduleOnRN(showPage, nextPageIndex);
    },
  });

  return { pageSwipe, pagePosition };
}
