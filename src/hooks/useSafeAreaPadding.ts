import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding that keeps a full screen's content clear of system bars and cutouts. */
export function useSafeAreaPadding(): ViewStyle {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) };
}
