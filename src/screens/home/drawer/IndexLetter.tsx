import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getTileStyle } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { APP_ICON_SIZE } from '../../../constants/dimensions';
import { useColors } from '../../../hooks/useColors';

interface IndexLetterProps {
  letter: string;
  /** The range of sections that this letter stands for. */
  firstIndex: number;
  lastIndex: number;
  touchedIndex: SharedValue<number>;
}

/** A letter of the index, with an enlarged copy beside the finger while it is touched. */
export function IndexLetter({
  letter,
  firstIndex,
  lastIndex,
  touchedIndex,
}: IndexLetterProps): ReactNode {
  const colors = useColors();
  const popupStyle = useAnimatedStyle(() => ({
    opacity: touchedIndex.get() >= firstIndex && touchedIndex.get() <= lastIndex ? 1 : 0,
  }));
  return (
    <View style={styles.letter}>
      <Text variant="small" color="textSecondary" allowFontScaling={false}>
        {letter}
      </Text>
      <Animated.View
        aria-hidden
        style={[
          getTileStyle(APP_ICON_SIZE),
          styles.popup,
          { backgroundColor: colors.accent },
          popupStyle,
        ]}
      >
        <Text variant="headline" color="onAccent" allowFontScaling={false}>
          {letter}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  letter: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  popup: { position: 'absolute', end: 56, pointerEvents: 'none' },
});
