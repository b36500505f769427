import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAsyncValue } from '../hooks/useAsyncValue';
import type { AdPlacement } from '../services/AdSlot';
import { useServices } from '../services/ServicesContext';

const AD_TIMEOUT_MS = 3_000;

/** Takes no space unless an ad loads within `AD_TIMEOUT_MS`. */
export function AdBanner({ placement }: { placement: AdPlacement }): ReactNode {
  const { t } = useTranslation();
  const { adSlot } = useServices();
  const { result } = useAsyncValue(
    useCallback(async () => {
      const requestedAt = Date.now();
      const banner = await adSlot.loadBanner(placement);
      return Date.now() - requestedAt <= AD_TIMEOUT_MS ? banner : null;
    }, [adSlot, placement]),
  );
  if (!result?.ok || result.value === null) {
    return null;
  }
  const { height, BannerView } = result.value;
  return (
    <View role="complementary" aria-label={t('common.advertisement')} style={{ height }}>
      <BannerView />
    </View>
  );
}
