export interface HapticsService {
  playTick(): void;
  /** Vibrates in silent mode too, because Quoin has its own setting for it. */
  playScanVibration(): void;
}
