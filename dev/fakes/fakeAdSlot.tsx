import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { AdSlot } from '../../src/services/AdSlot';
import type { FakeDevice } from './device';
import { SLOW_RESPONSE_MS, waitForDelay } from './waitForDelay';

function BannerView(): ReactNode {
  return (
    <View style={styles.banner}>
      <Text style={styles.text}>Sample ad</Text>
    </View>
  );
}

export function createFakeAdSlot(device: FakeDevice): AdSlot {
  return {
    async loadBanner() {
      const { adMode } = device.getState();
      if (adMode === 'slow') {
        await waitForDelay(SLOW_RESPONSE_MS);
      }
      return adMode === 'no-fill' ? null : { height: 50, BannerView };
    },
  };
}

const styles = StyleSheet.create({
  banner: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#2B3440' },
  text: { color: '#FFFFFF' },
});
