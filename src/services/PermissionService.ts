export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  /** Never prompts. Android reports a permanent denial as `undetermined` here. */
  checkCamera(): Promise<PermissionState>;
  requestCamera(): Promise<PermissionState>;
  /** Prompts only on Android versions where saving to the gallery needs a permission. */
  requestMedia(): Promise<PermissionState>;
  openAppSettings(): Promise<void>;
}
