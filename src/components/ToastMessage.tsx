import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BORDER_WIDTH,
  CENTERED_COLUMN,
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  SCREEN_PADDING,
  SPACING,
} from '../constants/dimensions';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToastContent {
  tone: 'success' | 'error';
  message: string;
  onUndo?: () => void;
}

export function ToastMessage({ tone, message, onUndo }: ToastContent): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.container, onUndo === undefined && styles.passive]}>
      <View
        role="alert"
        style={[
          styles.toast,
          { backgroundColor: colors.surfaceRaised, borderColor: colors.handle },
        ]}
      >
        {tone === 'error' ? (
          <Icon name="alert-circle-outline" size={22} color="warning" />
        ) : (
          <Icon name="check-circle-outline" size={22} color="accentText" />
        )}
        <Text variant="paragraph" style={styles.message}>
          {message}
        </Text>
        {onUndo && (
          <Touchable onPress={onUndo} style={styles.action}>
            <Text variant="button" color="accentText">
              {t('common.undo')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_PADDING },
  passive: { pointerEvents: 'none' },
  toast: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: BORDER_WIDTH,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
