import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/dimensions';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Runs after the sheet closes. */
  onConfirm: () => void;
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  children,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();

  function handleConfirm(): void {
    if (closeRoute()) {
      onConfirm();
    }
  }

  return (
    <BottomSheet title={title}>
      <Text variant="paragraph" color="textSecondary">
        {message}
      </Text>
      {children}
      <View style={styles.actions}>
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={closeRoute} />
          <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
        </ButtonRow>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.sm },
});
