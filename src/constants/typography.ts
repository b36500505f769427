import { StyleSheet } from 'react-native';

import { OVERLAY_TEXT_SHADOW_COLOR } from './colors';

/** Text in a control of fixed size, such as a grid cell, grows by at most this factor. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

export const TEXT_VARIANTS = StyleSheet.create({
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  subtitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  paragraph: { fontSize: 15, lineHeight: 22 },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  tab: { fontSize: 14, lineHeight: 18, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16 },
  monospace: { fontSize: 13, lineHeight: 20, fontFamily: 'monospace' },
  dotMatrix: { fontSize: 44, lineHeight: 52, fontFamily: 'Doto-Black' },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const OVERLAY_TEXT_SHADOW = {
  textShadowColor: OVERLAY_TEXT_SHADOW_COLOR,
  textShadowOffset: { width: 0, height: 1 },
  textShadowRadius: 3,
};
