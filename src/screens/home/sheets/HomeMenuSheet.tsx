import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../constants/dimensions';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { ScreenProps } from '../../../navigation/routes';
import { useCodesStore } from '../../../stores/StoresContext';

export function HomeMenuSheet({ navigation }: ScreenProps<'HomeMenu'>): ReactNode {
  const { t } = useTranslation();
  const counters = useCodesStore((state) => state.counters);
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  const entries = [
    {
      route: 'Create',
      icon: 'qrcode-plus',
      title: t('create.title'),
      subtitle: t('home.menuHints.create'),
    },
    {
      route: 'History',
      icon: 'history',
      title: t('history.title'),
      subtitle: t('common.totals', { ...counters }),
    },
    {
      route: 'Usage',
      icon: 'chart-bar',
      title: t('usage.title'),
      subtitle: t('home.menuHints.usage'),
    },
    {
      route: 'Settings',
      icon: 'cog-outline',
      title: t('settings.title'),
      subtitle: t('home.menuHints.settings'),
    },
  ] as const;

  return (
    <BottomSheet>
      <View style={styles.grid}>
        {entries.map(({ route, icon, title, subtitle }) => (
          <Touchable
            key={route}
            hasSurface
            aria-label={title}
            accessibilityHint={subtitle}
            onPress={() => navigation.replace(route)}
            style={[styles.card, { flexBasis }]}
          >
            <IconTile icon={icon} size={44} />
            <Text variant="subtitle" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, padding: SPACING.lg, paddingEnd: SPACING.sm, borderRadius: RADII.card },
  title: { marginTop: SPACING.lg },
});
