import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SHORT_WINDOW_HEIGHT, SPACING } from '../constants/dimensions';
import { useColors } from '../hooks/useColors';
import { Button, type ButtonProps } from './Button';
import { CornerBrackets } from './CornerBrackets';
import { DotPattern } from './DotPattern';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Explains why a screen has no content, and what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const frameSize = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 92 : 128;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={[styles.illustration, { width: frameSize * 2, height: frameSize * 1.55 }]}>
        <DotPattern isFaded />
        <CornerBrackets
          size={frameSize}
          radius={frameSize / 9}
          strokeWidth={3}
          color={colors.accentText}
        />
        <IconTile icon={icon} size={frameSize * 0.66} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text variant="paragraph" color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xxxl,
  },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  message: { maxWidth: 310 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
