import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { CENTERED_COLUMN, SCREEN_PADDING, SPACING } from '../constants/dimensions';
import { useColors } from '../hooks/useColors';
import { useSafeAreaPadding } from '../hooks/useSafeAreaPadding';
import { useSystemBars } from '../hooks/useSystemBars';
import { BottomBar } from './BottomBar';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** Stays at the bottom, above the keyboard and the navigation bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, headerActions, footer, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const safeAreaPadding = useSafeAreaPadding();
  useSystemBars(colors);
  return (
    <View style={[styles.fill, safeAreaPadding, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, CENTERED_COLUMN]}>
        <ScreenHeader title={title} actions={headerActions} />
        <View style={styles.fill}>{children}</View>
        <BottomBar style={Boolean(footer) && styles.footer}>{footer}</BottomBar>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
