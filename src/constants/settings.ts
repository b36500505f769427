import type { Settings } from '../types/settings';

export const DEFAULT_SETTINGS: Settings = {
  gridColumns: 4,
  gridRows: 5,
  dockEnabled: true,
  vibrate: true,
  saveScans: true,
  homeBannerDismissed: false,
  clockEnabled: true,
  labelsEnabled: true,
  theme: 'dark',
};
