import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getAccessibilityActionProps } from '../../../components/getAccessibilityActionProps';
import { OVERLAY_COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/dimensions';
import { useHomeStore, useLayoutStore } from '../../../stores/StoresContext';
import { createRange } from '../../../utils/collections';
import { getRectStyle, type Rect } from '../geometry/rects';

const DOT_SIZE = 6;

interface PageDotProps {
  index: number;
  pagePosition: SharedValue<number>;
}

function PageDot({ index, pagePosition }: PageDotProps): ReactNode {
  const dotStyle = useAnimatedStyle(() => {
    const proximity = Math.max(0, 1 - Math.abs(pagePosition.get() - index));
    return { width: DOT_SIZE * (1 + 2 * proximity), opacity: 0.45 + 0.55 * proximity };
  });
  return <Animated.View style={[styles.dot, dotStyle]} />;
}

interface PageIndicatorProps {
  rect: Rect;
  pagePosition: SharedValue<number>;
}

export function PageIndicator({ rect, pagePosition }: PageIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const pageCount = useLayoutStore((state) => state.layout.pages.length);
  const pageIndex = useHomeStore((state) => state.pageIndex);
  const showPage = useHomeStore((state) => state.showPage);
  if (pageCount === 1) {
    return null;
  }
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('home.pagePosition', { number: pageIndex + 1, pageCount })}
      {...getAccessibilityActionProps([
        { name: 'increment', label: t('home.nextPage'), run: () => showPage(pageIndex + 1) },
        { name: 'decrement', label: t('home.previousPage'), run: () => showPage(pageIndex - 1) },
      ])}
      style={[getRectStyle(rect), styles.indicator]}
    >
      {createRange(pageCount).map((index) => (
        <PageDot key={index} index={index} pagePosition={pagePosition} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: DOT_SIZE,
  },
  dot: { height: DOT_SIZE, borderRadius: RADII.pill, backgroundColor: OVERLAY_COLORS.text },
});
