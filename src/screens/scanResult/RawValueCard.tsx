import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PASSWORD_MASK } from '../../components/PayloadFields';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/dimensions';
import { useCopyText } from './useCopyText';

const WIFI_PASSWORD_FIELD_PATTERN = /([:;]\s*P\s*:)(?:\\[^]?|[^\\;])*/gi;

interface RawValueCardProps {
  rawValue: string;
  isSensitive: boolean;
  isPasswordVisible: boolean;
}

export function RawValueCard({
  rawValue,
  isSensitive,
  isPasswordVisible,
}: RawValueCardProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="caption" color="textSecondary">
          {t('scan.rawValue')}
        </Text>
        <IconButton
          icon="content-copy"
          iconSize={20}
          color="textSecondary"
          label={t('scan.copyRawValue')}
          onPress={() => copyText(rawValue, isSensitive)}
        />
      </View>
      <Text variant="monospace" selectable={!isSensitive} style={styles.value}>
        {isPasswordVisible
          ? rawValue
          : rawValue.replace(WIFI_PASSWORD_FIELD_PATTERN, `$1${PASSWORD_MASK}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  value: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
