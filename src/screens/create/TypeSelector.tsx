import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTENT_TYPE_ICONS } from '../../components/contentTypeIcons';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/dimensions';
import { DRAFT_TYPES, type DraftType } from '../../domain/codes/draft';
import { useColors } from '../../hooks/useColors';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';

interface TypeSelectorProps {
  selectedType: DraftType;
  onSelect: (type: DraftType) => void;
}

export function TypeSelector({ selectedType, onSelect }: TypeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const surfaceStyle = useSurfaceStyle();
  const selectedStyle = { backgroundColor: colors.accentContainer, borderColor: colors.accentText };
  return (
    <View role="tablist" style={styles.selector}>
      {DRAFT_TYPES.map((type) => {
        const isSelected = type === selectedType;
        const color = isSelected ? 'accentText' : 'text';
        return (
          <Touchable
            key={type}
            role="tab"
            aria-label={t(`create.types.${type}`)}
            aria-selected={isSelected}
            onPress={() => onSelect(type)}
            style={styles.touchTarget}
          >
            <View style={[surfaceStyle, styles.chip, isSelected && selectedStyle]}>
              <Icon name={CONTENT_TYPE_ICONS[type]} size={18} color={color} />
              <Text variant="tab" color={color} isCompact>
                {t(`create.types.${type}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  touchTarget: { width: '33.3%', height: MIN_TOUCH_SIZE, padding: SPACING.xs },
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.pill,
  },
});
