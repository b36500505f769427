import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { OVERLAY_COLORS } from '../../../constants/colors';
import { BORDER_WIDTH, RADII, SPACING } from '../../../constants/dimensions';
import { getRectStyle, type Rect } from '../geometry/rects';

export function RemoveTarget({ rect }: { rect: Rect }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[getRectStyle(rect), styles.target]}>
      <Icon name="trash-can-outline" color="danger" />
      <Text variant="button" color="danger" isCompact>
        {t('home.dropToRemove')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    borderRadius: RADII.dock,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: OVERLAY_COLORS.danger,
    backgroundColor: OVERLAY_COLORS.surface,
  },
});
