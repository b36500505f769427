import { screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '../../dev/fakes/waitForDelay';
import { advanceTime, pressButtons, renderApp } from '../support/renderApp';

const countBanners = () => screen.queryAllByLabelText('Advertisement').length;

describe('the ad slot', () => {
  it.each([
    [1, ['Menu', 'History']],
    [1, ['Menu', 'Usage']],
    [0, []],
    [0, ['Search apps']],
    [0, ['Scan']],
  ])('shows %i banners after %j', async (bannerCount, buttonNames) => {
    await renderApp({
      deviceState: { adMode: 'loaded', usageAccess: 'granted', cameraPermission: 'granted' },
    });

    await pressButtons(...buttonNames);

    expect(countBanners()).toBe(bannerCount);
  });

  it.each(['no-fill', 'slow'])('stays collapsed in %s mode', async (adMode) => {
    await renderApp({ deviceState: { adMode } });
    await pressButtons('Menu', 'History');

    await advanceTime(SLOW_RESPONSE_MS);

    expect(countBanners()).toBe(0);
  });

  it('stays collapsed after a rejection', async () => {
    const phone = await renderApp();
    jest.spyOn(phone.services.adSlot, 'loadBanner').mockRejectedValue(new Error('Unreachable'));

    await pressButtons('Menu', 'History');

    expect(countBanners()).toBe(0);
  });

  it('does not delay the screen', async () => {
    await renderApp({ deviceState: { adMode: 'slow' } });

    await pressButtons('Menu', 'History');

    expect(screen.getByText('No codes yet')).toBeOnTheScreen();
  });
});
