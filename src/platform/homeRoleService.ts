import type { HomeRoleService } from '../services/HomeRoleService';
import { callNative } from './callNative';
import { NativeLauncher } from './specs/NativeLauncher';

export const homeRoleService: HomeRoleService = {
  isDefaultHome: () => NativeLauncher.isDefaultHome(),
  openHomeSelector: () => callNative(() => NativeLauncher.openHomeSelector()),
  openWallpaperPicker: () => callNative(() => NativeLauncher.openWallpaperPicker()),
  getWallpaperLuminance: () => callNative(() => NativeLauncher.getWallpaperLuminance()),
  expandNotificationShade: () => callNative(() => NativeLauncher.expandNotificationShade()),
};
