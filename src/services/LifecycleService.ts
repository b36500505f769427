import type { Subscribe } from './Subscribe';

export interface HomePressEvent {
  /** False when the press brought Quoin back from another app. */
  wasInForeground: boolean;
}

export interface LifecycleService {
  isActive(): boolean;
  onResume: Subscribe;
  onPause: Subscribe;
  onHomePress: Subscribe<(event: HomePressEvent) => void>;
  /** The listener returns true to consume the press. */
  onBackPress: Subscribe<() => boolean>;
}
