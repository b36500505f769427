export type BarIconStyle = 'light' | 'dark';

export interface DisplayService {
  is24HourFormat(): boolean;
  /** Returns the system locale as a BCP 47 tag. */
  getLocale(): string;
  /** While enabled, the screen stays on at full brightness. */
  setFullBrightness(isEnabled: boolean): void;
  /** Sets the icon color of the status bar and the navigation bar. */
  setSystemBarIconStyle(statusBar: BarIconStyle, navigationBar: BarIconStyle): void;
}
