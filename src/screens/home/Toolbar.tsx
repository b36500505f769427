import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAccessibilityActionProps } from '../../components/getAccessibilityActionProps';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { getTileStyle } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { OVERLAY_COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/dimensions';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useHomeStore } from '../../stores/StoresContext';
import { getRectStyle, type Rect } from './geometry/rects';

export function Toolbar({ rect }: { rect: Rect }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { expandNotificationShade } = useAppCommands();
  const setDrawerMode = useHomeStore((state) => state.setDrawerMode);
  const startEditing = useHomeStore((state) => state.startEditing);

  // TalkBack equivalents of the gestures on Home's empty space.
  const gestureActions = [
    { name: 'showAllApps', label: t('home.showAllApps'), run: () => setDrawerMode('browse') },
    { name: 'editHome', label: t('home.editHome'), run: () => startEditing() },
    { name: 'showNotifications', label: t('home.showNotifications'), run: expandNotificationShade },
  ];

  return (
    <View style={[getRectStyle(rect), styles.toolbar]}>
      <Touchable
        hasSurface
        aria-label={t('home.menu')}
        {...getAccessibilityActionProps(gestureActions)}
        onPress={() => navigation.navigate('HomeMenu')}
        style={[getTileStyle(rect.height), styles.menuButton]}
      >
        <Icon name="dots-horizontal" />
      </Touchable>
      <Touchable
        hasSurface
        aria-label={t('home.searchApps')}
        onPress={() => setDrawerMode('search')}
        style={styles.searchButton}
      >
        <Icon name="magnify" />
        <Text variant="paragraph" isCompact>
          {t('home.searchApps')}
        </Text>
      </Touchable>
      <IconButton
        icon="qrcode-scan"
        iconSize={26}
        color="onAccent"
        label={t('common.scan')}
        onPress={() => navigation.navigate('Scan')}
        style={[getTileStyle(rect.height + SPACING.xs), styles.scanButton]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  menuButton: { borderRadius: RADII.pill },
  searchButton: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  scanButton: {
    backgroundColor: OVERLAY_COLORS.accent,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.35)',
  },
});
