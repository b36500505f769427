import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  answerPrompt,
  getButton,
  leaveAndReturn,
  pressButtons,
  pressControl,
  queryButton,
  renderApp,
  runAndSettle,
  showCodeToCamera,
} from '../support/renderApp';

const WIFI = 'WIFI:T:WPA;S:Home;P:secret123;;';
const createCode = (rawValue, displayValue = null) => ({
  format: 'QR_CODE',
  rawValue,
  displayValue,
});
const getCameraProps = (phone) => screen.UNSAFE_getByType(phone.services.scanner.CameraView).props;

async function openScan({ deviceState, ...options } = {}) {
  const phone = await renderApp({
    ...options,
    deviceState: { cameraPermission: 'granted', ...deviceState },
  });
  await pressButtons('Scan');
  return phone;
}

describe('acceptance check 5: with the camera denied, Scan', () => {
  let phone;

  beforeEach(async () => {
    phone = await openScan({ deviceState: { cameraPermission: 'denied' } });
  });

  it('explains why it needs the camera', () => {
    expect(screen.getByText(/needs the camera to read codes/)).toBeOnTheScreen();
  });

  it('mounts no preview', () => {
    expect(screen.UNSAFE_queryByType(phone.services.scanner.CameraView)).toBeNull();
  });

  it('starts the camera after "Open settings" grants it', async () => {
    await pressButtons('Open settings');
    await answerPrompt(phone, 'Allow');

    expect(screen.getByLabelText('Camera preview')).toBeOnTheScreen();
  });
});

describe('acceptance check 6: scanning a Wi-Fi code', () => {
  it('shows the SSID, the security type and the password', async () => {
    await showCodeToCamera(await openScan(), WIFI);

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    expect(screen.getByText('WPA')).toBeOnTheScreen();
    expect(screen.getByText('secret123')).toBeOnTheScreen();
  });

  it('raises scannedTotal by 1, with one record', async () => {
    const phone = await openScan();

    await showCodeToCamera(phone, WIFI);

    expect(await phone.loadData()).toMatchObject({
      counters: { scannedTotal: 1 },
      records: [{ rawValue: WIFI, source: 'camera', contentType: 'wifi' }],
    });
  });
});

describe('the camera', () => {
  it('starts once the first prompt is allowed', async () => {
    const phone = await openScan({ deviceState: { cameraPermission: 'undetermined' } });

    await answerPrompt(phone, 'Allow');

    expect(screen.getByLabelText('Camera preview')).toBeOnTheScreen();
  });

  it.each([
    ['the app is paused', (phone) => runAndSettle(() => phone.device.pauseApp())],
    ['History covers Scan', () => pressButtons('History')],
  ])('stops while %s', async (_, coverScan) => {
    const phone = await openScan();

    await coverScan(phone);

    expect(getCameraProps(phone).isActive).toBe(false);
  });

  it('turns the torch on', async () => {
    const phone = await openScan();

    await pressButtons('Torch');

    expect(getCameraProps(phone).isTorchOn).toBe(true);
  });

  it('has no torch button without a torch', async () => {
    await openScan({ deviceState: { hasTorch: false } });

    expect(queryButton('Torch')).toBeNull();
  });

  it('zooms to 2×', async () => {
    await openScan();

    await pressControl('radio', 'Zoom 2×');

    expect(getButton('Sample poster')).toHaveStyle({
      transform: [{ rotate: '-4deg' }, { scale: 2 }],
    });
  });

  it('is reported as missing on a phone without one', async () => {
    await openScan({ deviceState: { cameraFailure: 'noCamera' } });

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  it('starts on "Try again" after an error', async () => {
    const phone = await openScan({ deviceState: { cameraFailure: 'cameraFailed' } });
    await leaveAndReturn(phone, { cameraFailure: null });

    await pressButtons('Try again');

    expect(screen.getByLabelText('Camera preview')).toBeOnTheScreen();
  });
});

describe('a scan', () => {
  it('does not reopen after Back while the code stays in view', async () => {
    const phone = await openScan();
    await showCodeToCamera(phone, WIFI);
    await advanceTime(10_000);
    await pressButtons('Back');

    for (let second = 0; second < 5; second += 1) {
      await showCodeToCamera(phone, WIFI);
      await advanceTime(1_000);
    }

    expect(screen.queryByText('Scan result')).toBeNull();
  });

  it('counts again after the code was out of view for 3 seconds', async () => {
    const phone = await openScan();
    await showCodeToCamera(phone, WIFI);
    await pressButtons('Back');

    await advanceTime(3_000);
    await showCodeToCamera(phone, WIFI);

    expect((await phone.loadData()).counters.scannedTotal).toBe(2);
  });

  it('rule "Scanning without history": is shown and counted, but not stored', async () => {
    const phone = await openScan({ settings: { saveScans: false } });

    await showCodeToCamera(phone, WIFI);

    expect(screen.getByText('secret123')).toBeOnTheScreen();
    expect(await phone.loadData()).toMatchObject({ counters: { scannedTotal: 1 }, records: [] });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with vibrate %s vibrates %i times', async (vibrate, callCount) => {
    const phone = await openScan({ settings: { vibrate } });
    const playScanVibration = jest.spyOn(phone.services.haptics, 'playScanVibration');

    await showCodeToCamera(phone, WIFI);

    expect(playScanVibration).toHaveBeenCalledTimes(callCount);
  });

  it('shows its result with a notice when saving fails', async () => {
    const phone = await openScan();
    phone.failStatements(/code_records/);

    await showCodeToCamera(phone, WIFI);

    expect(screen.getByText('secret123')).toBeOnTheScreen();
    expect(screen.getByText('This scan was not saved')).toBeOnTheScreen();
  });
});

describe('"From image"', () => {
  async function scanImage(codes) {
    const phone = await openScan();
    phone.services.scanner.decodeTemporaryImage.mockResolvedValue(codes);
    await pressButtons('From image');
    return phone;
  }

  it('rule "Unreadable image": says "No code found in this image"', async () => {
    await scanImage([]);

    expect(screen.getByText('No code found in this image')).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    const phone = await openScan();
    phone.services.scanner.pickImage.mockResolvedValue(null);

    await pressButtons('From image');

    expect(screen.queryByText('No code found in this image')).toBeNull();
  });

  it('saves only the code that the user picks among several', async () => {
    const phone = await scanImage([createCode('First'), createCode('Second')]);

    await pressButtons('Second');

    expect((await phone.loadData()).records).toMatchObject([
      { rawValue: 'Second', source: 'image' },
    ]);
  });

  it.each([
    ['Boarding pass', 'Boarding pass'],
    [null, 'Binary data'],
  ])('titles a code with no text and the display value %s "%s"', async (displayValue, name) => {
    await scanImage([createCode(null, displayValue)]);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});
