import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/dimensions';
import { useColors } from '../hooks/useColors';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  values,
  selectedValue,
  getLabel,
  onSelect,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.accentContainer, borderColor: colors.accentText };
  return (
    <View role="tablist" style={[useSurfaceStyle(), styles.control, style]}>
      {values.map((value) => {
        const label = getLabel(value);
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.outline, isSelected && selectedStyle]}>
              <Text variant="tab" color={isSelected ? 'text' : 'textSecondary'} isCompact>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADII.input },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: '28%', minHeight: MIN_TOUCH_SIZE, padding: 3 },
  outline: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input - 3,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
});
