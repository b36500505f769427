import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { OVERLAY_COLORS } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/dimensions';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';

interface ZoomToggleProps {
  zoomFactor: number;
  onSelect: (zoomFactor: number) => void;
}

/** The preset at or below `zoomFactor` is selected, and shows the exact factor after a pinch. */
export function ZoomToggle({ zoomFactor, onSelect }: ZoomToggleProps): ReactNode {
  const { t } = useTranslation();
  const roundedFactor = Math.round(zoomFactor * 10) / 10;
  return (
    <View role="radiogroup" style={[useSurfaceStyle(), styles.toggle]}>
      {[1, 2].map((preset) => {
        const isSelected = preset === (roundedFactor < 2 ? 1 : 2);
        return (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('scan.zoomLabel', { factor: preset })}
            onPress={() => onSelect(preset)}
            style={[styles.preset, isSelected && styles.selected]}
          >
            <Text variant="tab" color={isSelected ? 'background' : 'text'} isCompact>
              {t('scan.zoomFactor', { factor: isSelected ? roundedFactor : preset })}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignSelf: 'center', padding: 2, borderRadius: RADII.pill },
  preset: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: OVERLAY_COLORS.text },
});
