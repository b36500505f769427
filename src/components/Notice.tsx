import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/dimensions';
import { useColors } from '../hooks/useColors';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  title: string;
  message: string;
}

export function Notice({ title, message }: NoticeProps): ReactNode {
  const colors = useColors();
  return (
    <Card
      accessible
      role="alert"
      style={[
        styles.notice,
        { backgroundColor: colors.warningContainer, borderColor: colors.warningBorder },
      ]}
    >
      <Icon name="alert-outline" color="warning" />
      <View style={styles.texts}>
        <Text variant="button" color="warning">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
