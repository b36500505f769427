import type { ViewStyle } from 'react-native';

import { BORDER_WIDTH } from '../constants/dimensions';
import { useColors } from './useColors';

/** Returns the fill and border of an outlined card or control. */
export function useSurfaceStyle(): ViewStyle {
  const colors = useColors();
  return { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: BORDER_WIDTH };
}
