import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { BORDER_WIDTH, RADII } from '../constants/dimensions';
import { DIRECTION_SIGN } from '../constants/direction';
import { SETTLE_SPRING } from '../constants/timing';
import { useColors } from '../hooks/useColors';
import { Row, type RowProps } from './Row';

const THUMB_SIZE = 20;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'style'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_SIZE * DIRECTION_SIGN : 0, SETTLE_SPRING) }],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceRaised, borderColor: colors.outline };
  const thumbColor = isOn ? colors.onAccent : colors.textSecondary;
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackColors]}>
          <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADII.pill, borderWidth: BORDER_WIDTH },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
