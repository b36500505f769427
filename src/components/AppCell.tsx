import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APP_ICON_SIZE } from '../constants/dimensions';
import { getAppAccessibilityLabel } from '../i18n/getAppAccessibilityLabel';
import type { InstalledApp } from '../types/apps';
import { AppIcon } from './AppIcon';
import { getAccessibilityActionProps } from './getAccessibilityActionProps';
import { IconCell } from './IconCell';

export const APP_CELL_HEIGHT = 104;

interface AppCellProps {
  app: InstalledApp;
  onPress: (app: InstalledApp) => void;
  onLongPress: (app: InstalledApp) => void;
}

/** An app in the drawer or in a folder. */
export const AppCell = memo(function AppCell({
  app,
  onPress,
  onLongPress,
}: AppCellProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.cell}>
      <IconCell
        label={app.label}
        aria-label={getAppAccessibilityLabel(app, t)}
        {...getAccessibilityActionProps([
          { name: 'longpress', label: t('apps.showActions'), run: () => onLongPress(app) },
        ])}
        onPress={() => onPress(app)}
        onLongPress={() => onLongPress(app)}
      >
        <AppIcon app={app} size={APP_ICON_SIZE} />
      </IconCell>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { height: APP_CELL_HEIGHT },
});
