import { fireEvent, screen } from '@testing-library/react-native';
import qrcode from 'qrcode';

import {
  advanceTime,
  getButton,
  getField,
  pressButtons,
  pressControl,
  renderApp,
  runAndSettle,
  typeText,
} from '../support/renderApp';

async function openForm(type) {
  const phone = await renderApp();
  await pressButtons('Menu', 'QR Tools');
  await pressControl('tab', type);
  return phone;
}

describe('acceptance check 7: creating a URL code for "example.org"', () => {
  let phone;

  beforeEach(async () => {
    phone = await openForm('URL');
    await typeText('Link', 'example.org');
    await pressButtons('Create');
  });

  it('stores "https://example.org"', async () => {
    expect((await phone.loadData()).records).toMatchObject([
      { rawValue: 'https://example.org', origin: 'created', source: 'form' },
    ]);
  });

  it('shows the image in QR Detail', () => {
    expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
  });

  it('raises createdTotal by 1', async () => {
    expect((await phone.loadData()).counters).toEqual({ scannedTotal: 0, createdTotal: 1 });
  });
});

describe('acceptance check 8: a 5-character WPA password', () => {
  beforeEach(async () => {
    await openForm('Wi-Fi');
    await typeText('Network name (SSID)', 'Guest');
    await typeText('Password', 'short');
  });

  it('disables Create', () => {
    expect(getButton('Create')).toBeDisabled();
  });

  it('shows that 8–63 characters are needed', () => {
    expect(screen.getByText('A WPA password needs 8–63 characters')).toBeOnTheScreen();
  });
});

describe('Create', () => {
  it('shows no error on an untouched field', async () => {
    await openForm('Wi-Fi');

    await typeText('Network name (SSID)', 'Guest');

    expect(screen.queryByText(/needs/)).toBeNull();
  });

  it('shows an error on a field that was emptied', async () => {
    await openForm('Phone');
    await typeText('Phone number', '123');

    await pressButtons('Clear');

    expect(screen.getByText(/^Use digits only/)).toBeOnTheScreen();
  });

  it('keeps a draft across a change of type', async () => {
    await openForm('URL');
    await typeText('Link', 'example.org');

    await pressControl('tab', 'SMS');
    await pressControl('tab', 'URL');

    expect(getField('Link')).toHaveDisplayValue('example.org');
  });

  it('keeps a draft after the screen is closed', async () => {
    await openForm('URL');
    await typeText('Link', 'example.org');

    await pressButtons('Back', 'Menu', 'QR Tools');

    expect(getField('Link')).toHaveDisplayValue('example.org');
  });

  it('keeps the draft when the write fails', async () => {
    const phone = await openForm('URL');
    await typeText('Link', 'example.org');
    phone.failStatements(/COMMIT/);

    await pressButtons('Create');

    expect(getField('Link')).toHaveDisplayValue('example.org');
  });

  it('makes one record on a double tap', async () => {
    const phone = await openForm('Text');
    await typeText('Text', 'Hello');
    const button = getButton('Create');

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect((await phone.loadData()).records).toHaveLength(1);
  });

  it('encodes only the value at which typing pauses', async () => {
    await openForm('Text');
    const encode = jest.spyOn(qrcode, 'create');

    for (const text of ['H', 'He', 'Hel', 'Hell', 'Hello']) {
      await typeText('Text', text);
    }
    await advanceTime(300);

    expect(new Set(encode.mock.calls.map(([value]) => value))).toEqual(new Set(['Hello']));
  });

  it('keeps the password away from autocorrect and autofill', async () => {
    await openForm('Wi-Fi');

    expect(getField('Password').props).toMatchObject({
      secureTextEntry: true,
      autoCorrect: false,
      autoComplete: 'off',
      importantForAutofill: 'no',
    });
  });
});
