import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/dimensions';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  actions?: ReactNode;
  /** For a header over the camera preview. */
  isFloating?: boolean;
}

export function ScreenHeader({ title, actions, isFloating }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  return (
    <View style={[styles.header, isFloating && styles.floating]}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        hasSurface={isFloating}
        onPress={closeRoute}
      />
      <Text role="heading" variant="title" isCompact style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  floating: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  title: { flex: 1 },
});
