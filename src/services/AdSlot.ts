import type { ComponentType } from 'react';

export type AdPlacement = 'history' | 'usage';

export interface BannerAd {
  /** In dp. */
  height: number;
  BannerView: ComponentType;
}

export interface AdSlot {
  /** Returns null when there is no fill. */
  loadBanner(placement: AdPlacement): Promise<BannerAd | null>;
}
