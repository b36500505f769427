import { screen } from '@testing-library/react-native';

import { ServiceError } from '../../src/services/ServiceError';
import {
  answerPrompt,
  pressButtons,
  queryButton,
  renderApp,
  showCodeToCamera,
} from '../support/renderApp';

const WIFI = 'WIFI:T:WPA;S:Home;P:secret123;;';
const OTP = 'otpauth://totp/Example?secret=MFRGGZDF';

async function openResult(rawValue, format) {
  const phone = await renderApp({ deviceState: { cameraPermission: 'granted' } });
  await pressButtons('Scan');
  await showCodeToCamera(phone, rawValue, format);
  return phone;
}

describe('Scan Result', () => {
  it.each([
    { action: 'Open', rawValue: 'HTTPS://EXAMPLE.ORG/A', notice: 'Opened https://example.org/A' },
    { action: 'Copy', rawValue: 'Locker 42', notice: 'Clipboard: Locker 42' },
    { action: 'Share', rawValue: 'Locker 42', notice: 'Opened the share sheet' },
    { action: 'Dial', rawValue: 'tel:*100%23', notice: 'Opened tel:*100%23' },
    {
      action: 'Compose',
      rawValue: 'MATMSG:TO:a@example.org;SUB:Q&A;;',
      notice: 'Opened mailto:a@example.org?subject=Q%26A',
    },
    { action: 'Send', rawValue: 'SMSTO:123:a&b=c', notice: 'Opened sms:123?body=a%26b%3Dc' },
    {
      action: 'Search the web',
      rawValue: '4006381333931',
      format: 'EAN_13',
      notice: 'Searched the web for 4006381333931',
    },
    {
      action: 'Add contact',
      rawValue: 'MECARD:N:Front Desk;;',
      notice: 'Opened a new contact: Front Desk',
    },
    {
      action: 'Add to calendar',
      rawValue: 'BEGIN:VEVENT\nSUMMARY:Fair\nDTSTART:20270503',
      notice: 'Opened a new event: Fair',
    },
    { action: 'Open map', rawValue: 'geo:1.5,2', notice: 'Opened geo:1.5,2?q=1.5,2' },
    { action: 'Open in app', rawValue: OTP, notice: `Opened ${OTP}` },
    {
      action: 'Join network',
      rawValue: 'WIFI:T:WEP;S:Old;P:12345;;',
      notice: 'Opened Wi-Fi settings',
    },
  ])(
    '"$action" is the only thing that leaves the app',
    async ({ action, rawValue, format, notice }) => {
      const phone = await openResult(rawValue, format);

      await pressButtons(action);

      expect(phone.device.getState().notices).toEqual([notice]);
    },
  );

  it('confirms a network that the system dialog saved', async () => {
    const phone = await openResult(WIFI);

    await pressButtons('Join network');
    await answerPrompt(phone, 'Save');

    expect(screen.getByText('Network saved')).toBeOnTheScreen();
  });

  it.each([
    ['Copy password', WIFI, 'secret123'],
    ['Copy raw value', WIFI, WIFI],
    ['Copy', OTP, OTP],
  ])('"%s" marks a secret as sensitive', async (action, rawValue, text) => {
    const phone = await openResult(rawValue);
    const copySensitiveText = jest.spyOn(phone.services.clipboard, 'copySensitiveText');

    await pressButtons(action);

    expect(copySensitiveText).toHaveBeenCalledWith(text);
  });

  it('hides the password in the raw value too', async () => {
    await openResult(WIFI);

    await pressButtons('Hide password');

    expect(screen.queryByText(/secret123/)).toBeNull();
  });

  it.each([
    [
      'https://bank.example.org@pay.example.net/',
      'It starts with “bank.example.org” but opens pay.example.net.',
    ],
    ['https://пример.example/', /real spelling is xn--e1afmkfd\.example/],
    ['https://0xC0000201/', /IP address 192\.0\.2\.1/],
    ['http://example.org/', /plain http/],
  ])('explains the risk of %s', async (rawValue, message) => {
    await openResult(rawValue);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('offers no way to open a javascript: value', async () => {
    await openResult('javascript:alert(1)');

    expect(queryButton(/^Open/)).toBeNull();
  });

  it('shows the last day, not the exclusive end, of an all-day event', async () => {
    await openResult('BEGIN:VEVENT\nDTSTART:20270821\nDTEND:20270823');

    expect(screen.getByText('22 August 2027, all day')).toBeOnTheScreen();
  });

  it('says so when no app handles an action', async () => {
    const phone = await openResult('geo:1,2');
    jest
      .spyOn(phone.services.intents, 'openUri')
      .mockRejectedValue(new ServiceError('noHandler', 'No activity'));

    await pressButtons('Open map');

    expect(screen.getByText('No app on this phone can do that')).toBeOnTheScreen();
  });

  it('deletes the record without lowering the total', async () => {
    const phone = await openResult(WIFI);

    await pressButtons('Delete');

    expect(await phone.loadData()).toMatchObject({ records: [], counters: { scannedTotal: 1 } });
  });

  it('pins a QR code under a label that holds no secret', async () => {
    const phone = await openResult(OTP);

    await pressButtons('Pin to Home');

    expect((await phone.loadData()).layout.items).toMatchObject([
      { kind: 'code', label: 'Example', rawValue: OTP },
    ]);
  });

  it('refuses to pin a value that it cannot draw', async () => {
    await openResult('7'.repeat(7_089));

    await pressButtons('Pin to Home');

    expect(screen.getByText('Too long for a QR code')).toBeOnTheScreen();
  });
});
