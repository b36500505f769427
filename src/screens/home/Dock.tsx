import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { getTileStyle } from '../../components/IconTile';
import { OVERLAY_COLORS } from '../../constants/colors';
import { BORDER_WIDTH, RADII } from '../../constants/dimensions';
import { DOCK_SLOT_COUNT } from '../../constants/layout';
import { getDockItems } from '../../domain/layout/items';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { useHomeStore, useLayoutStore } from '../../stores/StoresContext';
import { createRange } from '../../utils/collections';
import type { HomeGeometry } from './geometry/homeGeometry';
import { getDockSlotRect } from './geometry/itemRects';
import { getRectStyle } from './geometry/rects';
import { HomeItemView } from './items/HomeItemView';
import type { ItemCommands } from './items/useItemCommands';

interface DockProps {
  geometry: HomeGeometry;
  commands: ItemCommands;
}

export const Dock = memo(function Dock({ geometry, commands }: DockProps): ReactNode {
  const items = useLayoutStore(useShallow((state) => getDockItems(state.layout)));
  const isEditing = useHomeStore((state) => state.isEditing);
  const emptySlot = (isEditing || items.length === 0) && (
    <View style={[getTileStyle(geometry.dockIconSize - 4), styles.emptySlot]} />
  );
  return (
    <>
      <View style={[getRectStyle(geometry.dock), useSurfaceStyle(), styles.dock]} />
      {createRange(DOCK_SLOT_COUNT).map((dockSlot) => {
        const item = items.find((candidate) => candidate.dockSlot === dockSlot);
        return (
          <View
            key={dockSlot}
            testID={`dock-slot-${dockSlot}`}
            style={[getRectStyle(getDockSlotRect(geometry, dockSlot)), styles.slot]}
          >
            {item ? (
              <HomeItemView key={item.id} item={item} geometry={geometry} commands={commands} />
            ) : (
              emptySlot
            )}
          </View>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  dock: { borderRadius: RADII.dock },
  slot: { justifyContent: 'center' },
  emptySlot: {
    alignSelf: 'center',
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: OVERLAY_COLORS.outline,
    opacity: 0.7,
  },
});
