import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_ROW_HEIGHT, SPACING } from '../constants/dimensions';
import { usePayloadFields } from '../hooks/usePayloadFields';
import type { Payload } from '../types/payloads';
import { RowGroup } from './Card';
import { PasswordToggle } from './PasswordToggle';
import { Text } from './Text';

export const PASSWORD_MASK = '••••••••';

interface PayloadFieldsProps {
  payload: Payload;
  isPasswordVisible: boolean;
  onPasswordVisibilityChange: (isVisible: boolean) => void;
}

export function PayloadFields({
  payload,
  isPasswordVisible,
  onPasswordVisibilityChange,
}: PayloadFieldsProps): ReactNode {
  const { t } = useTranslation();
  const fields = usePayloadFields(payload);
  return (
    <RowGroup>
      {fields.map(({ name, value }) => (
        <View key={name} style={styles.row}>
          <View style={styles.texts}>
            <Text variant="caption" color="textSecondary">
              {t(`codes.fields.${name}`)}
            </Text>
            {/* A selection would be copied without the sensitive flag. */}
            <Text selectable={name !== 'password'}>
              {name === 'password' && !isPasswordVisible ? PASSWORD_MASK : value}
            </Text>
          </View>
          {name === 'password' && (
            <PasswordToggle isVisible={isPasswordVisible} onChange={onPasswordVisibilityChange} />
          )}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.xs,
  },
  texts: { flex: 1, paddingStart: SPACING.lg, paddingEnd: SPACING.md, paddingVertical: 10 },
});
