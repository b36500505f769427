import { createContext, useContext } from 'react';

import { DARK_COLORS, type ThemeColors } from '../constants/colors';

export const ColorsContext = createContext<ThemeColors>(DARK_COLORS);

export function useColors(): ThemeColors {
  return useContext(ColorsContext);
}
