import type { DisplayService } from '../services/DisplayService';
import { NativeLauncher } from './specs/NativeLauncher';

export const displayService: DisplayService = {
  is24HourFormat: () => NativeLauncher.is24HourFormat(),
  getLocale: () => NativeLauncher.getLocale(),
  setFullBrightness: (isEnabled) => NativeLauncher.setFullBrightness(isEnabled),
  setSystemBarIconStyle: (style) => NativeLauncher.setDarkSystemBarIcons(style === 'dark'),
};
