import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../constants/typography';

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
}
