import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/dimensions';
import { useHasLargeText } from '../hooks/useHasLargeText';

/** Buttons of equal width side by side. With large text they stack. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
