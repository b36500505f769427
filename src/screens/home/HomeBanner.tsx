import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/dimensions';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useNotifier } from '../../hooks/useNotifier';
import { useStores } from '../../stores/StoresContext';
import { getRectStyle, type Rect } from './geometry/rects';

/** The width, at the default text size, that the logo and both lines of text need. */
const FULL_LAYOUT_WIDTH = 376;

export function HomeBanner({ rect }: { rect: Rect }): ReactNode {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const { reportResult } = useNotifier();
  const { openHomeSelector } = useAppCommands();
  const hasFullLayout = rect.width >= FULL_LAYOUT_WIDTH * useWindowDimensions().fontScale;

  function dismissBanner(): void {
    reportResult(settingsStore.getState().updateSettings({ homeBannerDismissed: true }));
  }

  return (
    <Card style={[getRectStyle(rect), styles.banner]}>
      {hasFullLayout && <Logo size={40} />}
      <View style={styles.texts}>
        <Text variant="tab" isCompact numberOfLines={2}>
          {t('home.banner.title')}
        </Text>
        {hasFullLayout && (
          <Text variant="caption" color="textSecondary" isCompact>
            {t('home.banner.message')}
          </Text>
        )}
      </View>
      <Button isCompact label={t('home.banner.action')} onPress={openHomeSelector} />
      <IconButton
        icon="close"
        iconSize={20}
        color="textSecondary"
        label={t('home.banner.dismiss')}
        onPress={dismissBanner}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingStart: 10 },
  texts: { flex: 1, paddingStart: SPACING.sm, paddingEnd: SPACING.xs },
});
