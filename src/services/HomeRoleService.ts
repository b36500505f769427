export interface HomeRoleService {
  isDefaultHome(): boolean;
  /** Opens the system's Home app selector. Quoin never assigns the role itself. */
  openHomeSelector(): Promise<void>;
  openWallpaperPicker(): Promise<void>;
  expandNotificationShade(): Promise<void>;
}
