export const DARK_COLORS = {
  background: '#000000',
  sheet: '#0D0D0D',
  surface: '#161616',
  surfaceRaised: '#222222',
  border: '#2A2A2A',
  outline: '#6B6B6B',
  handle: '#4A4A4A',
  text: '#FFFFFF',
  textSecondary: '#A6A6A6',
  textDisabled: '#777777',
  accent: '#2ED373',
  onAccent: '#00210E',
  accentText: '#2ED373',
  accentContainer: '#0E2A1E',
  danger: '#FF7369',
  onDanger: '#2B0503',
  warning: '#FFC24B',
  warningContainer: '#261C08',
  warningBorder: '#54400F',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorName = keyof ThemeColors;

export const LIGHT_COLORS: ThemeColors = {
  background: '#F3F4F2',
  sheet: '#FAFBF9',
  surface: '#FFFFFF',
  surfaceRaised: '#E8EAE6',
  border: '#DCDFDA',
  outline: '#858B85',
  handle: '#BFC3BD',
  text: '#101210',
  textSecondary: '#5B615B',
  textDisabled: '#858B85',
  accent: '#2ED373',
  onAccent: '#00210E',
  accentText: '#087339',
  accentContainer: '#D9F5E4',
  danger: '#B8281D',
  onDanger: '#FFFFFF',
  warning: '#8A5A00',
  warningContainer: '#FFF3D6',
  warningBorder: '#E8CB86',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

/** Colors of controls over the wallpaper or the camera preview, in both themes. */
export const OVERLAY_COLORS: ThemeColors = {
  ...DARK_COLORS,
  surface: 'rgba(10, 10, 10, 0.72)',
  border: 'rgba(255, 255, 255, 0.18)',
  outline: 'rgba(255, 255, 255, 0.4)',
  textSecondary: 'rgba(255, 255, 255, 0.85)',
};

export const OVERLAY_TEXT_SHADOW_COLOR = 'rgba(0, 0, 0, 0.75)';

/** A QR code is dark on white in both themes, because many scanners read nothing else. */
export const QR_COLORS = { module: '#000000', background: '#FFFFFF' };

/** The opacity of an app or widget that is not available. */
export const DIMMED_OPACITY = 0.4;
