import type { Subscribe } from './Subscribe';

export type ShareRejectionReason = 'fileTooLarge' | 'unsupportedContent' | 'fileUnreadable';

/** A request from outside Quoin: a share, the Quick Settings tile or a static shortcut. */
export type LaunchRequest =
  | { kind: 'scan' }
  | { kind: 'create' }
  | { kind: 'sharedText'; text: string }
  | { kind: 'sharedImage'; imageUri: string }
  | { kind: 'rejectedShare'; reason: ShareRejectionReason };

export interface LaunchRequestService {
  /** Returns the queued requests, oldest first, and empties the queue. */
  drainRequests(): Promise<LaunchRequest[]>;
  onRequestQueued: Subscribe;
}
