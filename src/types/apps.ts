/** Identifies a package within one user profile. */
export interface PackageKey {
  packageName: string;
  profileSerialNumber: number;
}

/** Identifies a launchable activity within one user profile. */
export interface AppKey extends PackageKey {
  activityName: string;
}

export interface InstalledApp extends AppKey {
  label: string;
  /** A square, unmasked and unbadged image. Empty when the icon could not be rendered. */
  iconUri: string;
  installedAt: number;
  updatedAt: number;
  isWorkProfile: boolean;
  isSystemApp: boolean;
  /** False while the app is updating, suspended, on unmounted storage or in a paused profile. */
  isAvailable: boolean;
}

export interface Profile {
  serialNumber: number;
  isWorkProfile: boolean;
  isPaused: boolean;
}

/** Identifies a shortcut that an app publishes. */
export interface AppShortcutKey extends PackageKey {
  shortcutId: string;
}

export interface AppShortcut extends AppShortcutKey {
  label: string;
  iconUri: string | null;
}
