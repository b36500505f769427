import { memo, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHandle } from '../../../components/SheetHandle';
import { VerticalGradient } from '../../../components/VerticalGradient';
import { SPACING } from '../../../constants/dimensions';
import { SETTLE_SPRING } from '../../../constants/timing';
import { useColors } from '../../../hooks/useColors';
import { usePullDownGesture } from '../../../hooks/usePullDownGesture';
import { useHomeStore } from '../../../stores/StoresContext';
import type { HomeGeometry } from '../geometry/homeGeometry';
import { DrawerContent } from './DrawerContent';

const HEADER_HEIGHT = 90;
const BACKGROUND_OPACITY = 0.95;
/** The drawer is fully opaque after this fraction of its travel. */
const FADE_IN_PROGRESS = 0.25;

interface AppDrawerProps {
  geometry: HomeGeometry;
  openProgress: SharedValue<number>;
}

/** A layer above Home that stays mounted, so that it can follow the finger. */
export const AppDrawer = memo(function AppDrawer({
  geometry,
  openProgress,
}: AppDrawerProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOpen = useHomeStore((state) => state.drawerMode !== 'closed');
  const setDrawerMode = useHomeStore((state) => state.setDrawerMode);
  const { drawerTravel } = geometry;
  const pullDown = usePullDownGesture({
    openProgress,
    height: drawerTravel,
    headerHeight: insets.top + HEADER_HEIGHT,
    onDismiss: () => setDrawerMode('closed'),
  });
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, openProgress.get() / FADE_IN_PROGRESS),
    transform: [{ translateY: (1 - openProgress.get()) * drawerTravel }],
  }));
  const contentWidth = geometry.grid.width + 2 * SPACING.md;

  useEffect(() => {
    openProgress.set(withSpring(isOpen ? 1 : 0, SETTLE_SPRING));
  }, [openProgress, isOpen]);

  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closed, slideStyle]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.background, opacity: BACKGROUND_OPACITY },
        ]}
      />
      <GestureDetector gesture={pullDown.gesture}>
        <View collapsable={false} style={styles.fill}>
          <KeyboardAvoidingView
            behavior="padding"
            enabled={isOpen}
            style={[styles.content, { width: contentWidth, paddingTop: insets.top }]}
          >
            <SheetHandle />
            <DrawerContent width={contentWidth} pullDown={pullDown} />
          </KeyboardAvoidingView>
        </View>
      </GestureDetector>
      <VerticalGradient
        color={colors.background}
        opacities={[0, 0.85, 1]}
        style={[styles.edgeFade, { height: insets.bottom + 48 }]}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  closed: { pointerEvents: 'none' },
  fill: { flex: 1 },
  content: { flex: 1, alignSelf: 'center' },
  edgeFade: { position: 'absolute', start: 0, end: 0, bottom: 0 },
});
