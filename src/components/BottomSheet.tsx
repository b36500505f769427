import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureDetector, ScrollView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY_COLORS } from '../constants/colors';
import {
  BORDER_WIDTH,
  CENTERED_COLUMN,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_PADDING,
  SPACING,
} from '../constants/dimensions';
import { SETTLE_SPRING } from '../constants/timing';
import { useColors } from '../hooks/useColors';
import { usePullDownGesture } from '../hooks/usePullDownGesture';
import { useSystemBars } from '../hooks/useSystemBars';
import { useToastClearance } from '../hooks/useToastClearance';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { Backdrop } from './Backdrop';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

interface BottomSheetProps {
  title?: string;
  /** Shown before the title. */
  icon?: ReactNode;
  children: ReactNode;
}

/** The content of a `transparentModal` route. Dismissing it closes the route. */
export function BottomSheet({ title, icon, children }: BottomSheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const closeRoute = useCloseRoute();
  const [height, setHeight] = useState(frame.height);
  const openProgress = useSharedValue(0);
  const { gesture, trackScroll } = usePullDownGesture({
    openProgress,
    height,
    headerHeight: MIN_TOUCH_SIZE,
    onDismiss: closeRoute,
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * height }],
  }));
  useSystemBars(OVERLAY_COLORS, colors);
  useToastClearance(Math.min(height, frame.height * 0.8) - insets.bottom);

  useEffect(() => {
    Keyboard.dismiss();
    openProgress.set(withSpring(1, SETTLE_SPRING));
  }, [openProgress]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + MIN_TOUCH_SIZE }]}
    >
      <Backdrop openProgress={openProgress} onPress={closeRoute} />
      <GestureDetector gesture={gesture}>
        <Animated.View
          role="dialog"
          aria-label={title}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.sheet,
              borderColor: colors.border,
              paddingBottom: insets.bottom,
            },
            slideStyle,
          ]}
        >
          <SheetHandle />
          <ScrollView
            simultaneousWith={gesture}
            onScroll={trackScroll}
            scrollEventThrottle={16}
            overScrollMode="never"
            contentContainerStyle={styles.content}
          >
            {title !== undefined && (
              <View style={styles.header}>
                {icon}
                <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
              </View>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    ...CENTERED_COLUMN,
    flexShrink: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    borderTopWidth: BORDER_WIDTH,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: 2 },
  title: { flexShrink: 1 },
});
