import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SWIPE_SLOP } from '../../constants/dimensions';
import { DIRECTION_SIGN } from '../../constants/direction';
import { SETTLE_SPRING } from '../../constants/timing';
import { useColors } from '../../hooks/useColors';
import { projectPosition } from '../../utils/projectPosition';

const BUTTON_WIDTH = 76;
const DELETE_DISTANCE = 150;

interface SwipeToDeleteProps {
  /** The list recycles rows. A new key closes the row. */
  rowKey: string;
  /** Returns whether the row was deleted. */
  onDelete: () => boolean;
  children: ReactNode;
}

/** A short swipe toward the start edge reveals a delete button. A long one deletes. */
export function SwipeToDelete({ rowKey, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const revealedWidth = useSharedValue(0);
  const startWidth = useSharedValue(0);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [rowKey]);

  useLayoutEffect(() => revealedWidth.set(0), [revealedWidth, rowKey]);

  function deleteRow(): void {
    revealedWidth.set(withSpring(onDelete() ? width : 0, SETTLE_SPRING));
  }

  const gesture = usePanGesture({
    activeOffsetX: [-SWIPE_SLOP, SWIPE_SLOP],
    failOffsetY: [-SWIPE_SLOP, SWIPE_SLOP],
    onActivate: () => {
      'worklet';
      startWidth.set(revealedWidth.get());
    },
    onUpdate: (event) => {
      'worklet';
      revealedWidth.set(Math.max(0, startWidth.get() - event.translationX * DIRECTION_SIGN));
    },
    onDeactivate: (event) => {
      'worklet';
      const distance = event.canceled
        ? 0
        : projectPosition(revealedWidth.get(), -event.velocityX * DIRECTION_SIGN);
      if (Math.min(distance, revealedWidth.get()) > DELETE_DISTANCE) {
        scheduleOnRN(deleteRow);
        return;
      }
      const shouldReveal = distance > BUTTON_WIDTH / 2;
      revealedWidth.set(withSpring(shouldReveal ? BUTTON_WIDTH : 0, SETTLE_SPRING));
      scheduleOnRN(setIsRevealed, shouldReveal);
    },
  });

  const actionStyle = useAnimatedStyle(() => ({ opacity: revealedWidth.get() > 1 ? 1 : 0 }));
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -revealedWidth.get() * DIRECTION_SIGN }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Animated.View
          aria-hidden={!isRevealed}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.danger }, actionStyle]}
        >
          <Touchable
            aria-label={t('common.delete')}
            disabled={!isRevealed}
            onPress={deleteRow}
            style={styles.button}
          >
            <Icon name="trash-can-outline" color="onDanger" />
          </Touchable>
        </Animated.View>
        <Animated.View style={[{ backgroundColor: colors.surface }, rowStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    width: BUTTON_WIDTH,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
