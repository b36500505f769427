import type { DisplayService } from '../services/DisplayService';
import { NativeLauncher } from './specs/NativeLauncher';

export const displayService: DisplayService = {
  is24HourFormat: () => NativeLauncher.is24HourFormat(),
  getLocale: () => NativeLauncher.getLocale(),
  setFullBrightness: (isEnabled) => NativeLauncher.setFullBrightness(isEnabled),
  setSystemBarIconStyle: (statusBar, navigationBar) =>
    NativeLauncher.setDarkSystemBarIcons(statusBar === 'dark', navigationBar === 'dark'),
};
