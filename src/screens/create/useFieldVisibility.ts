import { useRef, type RefObject } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

import { SPACING } from '../../constants/dimensions';
import type { DraftTextField } from '../../domain/codes/draft';

export interface FieldTracker {
  /** `field` is null after a blur. */
  trackFocus(field: DraftTextField | null): void;
  /** `layout` is relative to the scroll view's content. */
  trackLayout(field: DraftTextField, layout: LayoutRectangle): void;
}

interface FieldVisibility {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  tracker: FieldTracker;
}

/** Scrolls the focused field into view with its error message. Android reveals only the cursor. */
export function useFieldVisibility(): FieldVisibility {
  const scrollRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });
  const layoutsRef = useRef(new Map<DraftTextField | null, LayoutRectangle>());
  const focusedFieldRef = useRef<DraftTextField | null>(null);

  function revealFocusedField(): void {
    const layout = layoutsRef.current.get(focusedFieldRef.current);
    const { offset, height } = viewportRef.current;
    const minOffset = layout === undefined ? 0 : layout.y + layout.height + SPACING.sm - height;
    if (minOffset > offset) {
      scrollRef.current?.scrollTo({ y: minOffset });
    }
  }

  return {
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 32,
      onScroll(event) {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      },
      onLayout(event) {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
      },
    },
    tracker: {
      trackFocus(field) {
        focusedFieldRef.current = field;
        revealFocusedField();
      },
      trackLayout(field, layout) {
        layoutsRef.current.set(field, layout);
        if (field === focusedFieldRef.current) {
          revealFocusedField();
        }
      },
    },
  };
}
