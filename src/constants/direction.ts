import { I18nManager } from 'react-native';

/** Multiplies a distance toward the end edge into a distance to the right, and the reverse. */
export const DIRECTION_SIGN = I18nManager.getConstants().isRTL ? -1 : 1;
