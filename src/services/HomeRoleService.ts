export interface HomeRoleService {
  isDefaultHome(): boolean;
  /** Opens the system's Home app selector. Quoin never assigns the role itself. */
  openHomeSelector(): Promise<void>;
  openWallpaperPicker(): Promise<void>;
  /** Returns the relative luminance, 0 to 1, of the wallpaper's main color, or null if unknown. */
  getWallpaperLuminance(): Promise<number | null>;
  expandNotificationShade(): Promise<void>;
}
