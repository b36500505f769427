import type { LaunchRequestService } from '../services/LaunchRequestService';
import { callNative } from './callNative';
import { createSubscribe } from './createSubscribe';
import { NativeLauncher } from './specs/NativeLauncher';

export const launchRequestService: LaunchRequestService = {
  drainRequests: () => callNative(() => NativeLauncher.drainLaunchRequests()),
  onRequestQueued: createSubscribe((listener) => NativeLauncher.onLaunchRequestQueued(listener)),
};
