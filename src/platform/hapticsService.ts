import { trigger } from 'react-native-haptic-feedback';

import type { HapticsService } from '../services/HapticsService';

export const hapticsService: HapticsService = {
  playTick: () => trigger('longPress'),
  playScanVibration: () => trigger('impactHeavy', { ignoreAndroidSystemSettings: true }),
};
