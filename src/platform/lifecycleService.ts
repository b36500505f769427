import { BackHandler } from 'react-native';

import type { LifecycleService } from '../services/LifecycleService';
import { createSubscribe } from './createSubscribe';
import { NativeLauncher } from './specs/NativeLauncher';

// The state comes from the activity, because AppState can report `background` at a cold start.
export const lifecycleService: LifecycleService = {
  isActive: () => NativeLauncher.isActivityResumed(),
  onResume: createSubscribe((listener) => NativeLauncher.onActivityResumed(listener)),
  onPause: createSubscribe((listener) => NativeLauncher.onActivityPaused(listener)),
  onHomePress: createSubscribe((listener) =>
    NativeLauncher.onHomePressed((wasInForeground) => listener({ wasInForeground })),
  ),
  onBackPress: createSubscribe((listener) =>
    BackHandler.addEventListener('hardwareBackPress', listener),
  ),
};
