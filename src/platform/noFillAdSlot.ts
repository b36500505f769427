import type { AdSlot } from '../services/AdSlot';

/** The app includes no ad SDK, so every slot collapses. */
export const noFillAdSlot: AdSlot = {
  loadBanner: () => Promise.resolve(null),
};
