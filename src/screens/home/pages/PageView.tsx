import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/shallow';

import { DIRECTION_SIGN } from '../../../constants/direction';
import { getPageItems } from '../../../domain/layout/items';
import { useHomeStore, useLayoutStore } from '../../../stores/StoresContext';
import type { Cell, HomePage } from '../../../types/layout';
import type { HomeGeometry } from '../geometry/homeGeometry';
import { getPlacementRect } from '../geometry/itemRects';
import { getRectStyle } from '../geometry/rects';
import { HomeItemView } from '../items/HomeItemView';
import type { ItemCommands } from '../items/useItemCommands';
import { EditGrid } from './EditGrid';
import { FirstRunHint } from './FirstRunHint';

export interface PageViewProps {
  page: HomePage;
  isCurrent: boolean;
  pagePosition: SharedValue<number>;
  geometry: HomeGeometry;
  commands: ItemCommands;
}

/** In this order, a remove badge is drawn above the neighbors that it overlaps. */
function compareReadingOrder(first: Cell, second: Cell): number {
  return first.row - second.row || first.col - second.col;
}

export const PageView = memo(function PageView({
  page,
  isCurrent,
  pagePosition,
  geometry,
  commands,
}: PageViewProps): ReactNode {
  const { t } = useTranslation();
  const items = useLayoutStore(
    useShallow((state) => getPageItems(state.layout, page.id).sort(compareReadingOrder)),
  );
  const isLayoutEmpty = useLayoutStore((state) => state.layout.items.length === 0);
  const isEditing = useHomeStore((state) => state.isEditing);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (page.index - pagePosition.get()) * geometry.width * DIRECTION_SIGN },
    ],
  }));

  return (
    <Animated.View
      role="group"
      aria-label={t('home.page', { number: page.index + 1 })}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, slideStyle]}
    >
      {isEditing && <EditGrid geometry={geometry} items={items} />}
      {isLayoutEmpty && !isEditing && <FirstRunHint rect={geometry.grid} />}
      {items.map((item) => (
        <View key={item.id} style={getRectStyle(getPlacementRect(geometry, item))}>
          <HomeItemView item={item} geometry={geometry} commands={commands} />
        </View>
      ))}
    </Animated.View>
  );
});
