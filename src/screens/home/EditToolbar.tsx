import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { SPACING } from '../../constants/dimensions';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useHomeStore } from '../../stores/StoresContext';
import type { HomeGeometry } from './geometry/homeGeometry';
import { getRectStyle } from './geometry/rects';
import { useCurrentPageId } from './useCurrentPage';

export function EditToolbar({ geometry }: { geometry: HomeGeometry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openWallpaperPicker } = useAppCommands();
  const stopEditing = useHomeStore((state) => state.stopEditing);
  const pageId = useCurrentPageId();

  function openWidgetPicker(): void {
    const { columns, rows, cellWidth, cellHeight } = geometry;
    navigation.navigate('WidgetPicker', {
      pageId,
      cellMetrics: { columns, rows, cellWidth, cellHeight },
    });
  }

  const buttons: ButtonProps[] = [
    {
      variant: 'outlined',
      icon: 'widgets-outline',
      label: t('widgets.title'),
      onPress: openWidgetPicker,
    },
    {
      variant: 'outlined',
      icon: 'image-outline',
      label: t('common.wallpaper'),
      onPress: openWallpaperPicker,
    },
    { icon: 'check', label: t('common.done'), onPress: stopEditing },
  ];

  return (
    <View style={[getRectStyle(geometry.toolbar), styles.toolbar]}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}

          isCompact
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
