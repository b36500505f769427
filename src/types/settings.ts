export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  gridColumns: number;
  gridRows: number;
  dockEnabled: boolean;
  vibrate: boolean;
  saveScans: boolean;
  homeBannerDismissed: boolean;
  clockEnabled: boolean;
  labelsEnabled: boolean;
  theme: ThemePreference;
}
