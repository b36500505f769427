import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/dimensions';
import { useColors } from '../hooks/useColors';

export function SheetHandle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useColors().handle }]} />;
}

const styles = StyleSheet.create({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.md,
    marginBottom: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
