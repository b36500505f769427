import { screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { ExportCanvas } from '../../src/screens/qrDetail/ExportCanvas';
import { createRecord } from '../support/factories';
import {
  getButton,
  pressButtons,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';

const RECORD = createRecord(1, { origin: 'created', source: 'form', rawValue: 'Hi' });

async function openDetail(deviceState) {
  const phone = await renderApp({ records: [RECORD], deviceState });
  await pressButtons('Menu', 'History', 'Hi');
  return phone;
}

describe('QR Detail', () => {
  it('holds full brightness only while it shows', async () => {
    const phone = await openDetail();
    expect(phone.device.getState().isFullBrightness).toBe(true);

    await pressButtons('Back');

    expect(phone.device.getState().isFullBrightness).toBe(false);
  });

  it('shows an edited label in History', async () => {
    await openDetail();
    await pressButtons('Edit label');
    await typeText('Edit label', 'Greeting');

    await pressButtons('Save name', 'Back');

    expect(getButton('Greeting')).toBeOnTheScreen();
  });

  it.each([
    ['Save', 'saveViewToGallery'],
    ['Share', 'shareView'],
  ])('"%s" exports a PNG', async (label, methodName) => {
    const phone = await openDetail();

    await pressButtons(label);

    expect(
      phone.services.imageExport[methodName].mock.calls.map(([, fileName]) => fileName),
    ).toEqual(['quoin-qr-2027-01-09-094100.png']);
  });

  it('explains a refused media permission', async () => {
    await openDetail({ mediaPermission: 'denied' });

    await pressButtons('Save');

    expect(screen.getByText(/needs storage access/)).toBeOnTheScreen();
  });

  it('restores a deleted record with Undo', async () => {
    const phone = await openDetail();

    await pressButtons('Delete', 'Undo');

    expect((await phone.loadData()).records).toEqual([RECORD]);
  });
});

describe('rule "QR image export"', () => {
  it.each([2, 2.625, 2.75, 3, 3.5])(
    'at density %d captures 1024 px with 4 quiet modules',
    async (density) => {
      const getPixelRatio = jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
      await openDetail();
      getPixelRatio.mockRestore();

      const canvas = screen.UNSAFE_getByType(ExportCanvas);
      const { width, height } = StyleSheet.flatten(canvas.findByType(View).props.style);
      const { size, quietZone } = canvas.findByType(QRCode).props;
      const symbolPx = (Math.trunc(size) * density * size) / (size + 2 * quietZone);
      const quietModuleCount = (1024 - symbolPx) / 2 / (symbolPx / 21);

      expect([Math.round(width * density), Math.round(height * density)]).toEqual([1024, 1024]);
      expect(quietModuleCount).toBeCloseTo(4, 1);
    },
  );
});

describe('a pinned code', () => {
  it('shows the same code after "Clear history" and a restart', async () => {
    const phone = await renderApp();
    await pressButtons('Menu', 'QR Tools');
    await pressControl('tab', 'Wi-Fi');
    await typeText('Network name (SSID)', 'Guest');
    await typeText('Password', 'sunflower');
    await pressButtons('Create', 'Pin to Home', 'Back', 'Back');
    await pressButtons('Menu', 'History', 'More options', 'Clear history', 'Clear history');
    await restartApp(phone);

    await pressButtons('Guest');

    expect(screen.getByRole('img', { name: 'QR code' }).findByType(QRCode).props.value).toBe(
      'WIFI:T:WPA;S:Guest;P:sunflower;H:false;;',
    );
  });

  it('draws no scannable code on Home', async () => {
    await renderApp({ hasSampleData: true });

    expect(getButton('Guest Wi-Fi').findAllByType(QRCode)).toEqual([]);
  });

  it('can be removed from its own screen', async () => {
    await renderApp({ hasSampleData: true });

    await pressButtons('Guest Wi-Fi', 'Remove from Home');

    expect(screen.queryByText('Guest Wi-Fi')).toBeNull();
  });

  it('is added once when pinned twice', async () => {
    const phone = await openDetail();

    await pressButtons('Pin to Home', 'Pin to Home');

    expect((await phone.loadData()).layout.items).toHaveLength(1);
  });
});
