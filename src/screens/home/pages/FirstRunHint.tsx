import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/dimensions';
import { getRectStyle, type Rect } from '../geometry/rects';

export function FirstRunHint({ rect }: { rect: Rect }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[getRectStyle(rect), styles.hint, { paddingBottom: rect.height / 4 }]}>
      <Icon name="chevron-double-up" size={30} />
      <Text variant="subtitle" isCentered style={styles.title}>
        {t('home.hint.title')}
      </Text>
      <Text variant="paragraph" color="textSecondary" isCentered>
        {t('home.hint.message')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  title: { fontSize: 18, lineHeight: 24 },
});
