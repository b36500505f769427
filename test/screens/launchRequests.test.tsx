import { screen } from '@testing-library/react-native';

import {
  getField,
  pressButtons,
  renderApp,
  restartApp,
  runAndSettle,
  startApp,
  typeText,
} from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

const startWithRequest = (request) =>
  renderApp({ deviceState: { cameraPermission: 'granted', launchRequests: [request] } });

describe('a launch request', () => {
  it.each([
    ['scan', 'Scan'],
    ['create', 'QR Tools'],
  ])('of kind %s opens %s from a cold start', async (kind, name) => {
    await startWithRequest({ kind });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it.each([
    [' https://example.org/a\n', 'Link', 'https://example.org/a'],
    ['See https://example.org', 'Text', 'See https://example.org'],
  ])('with the text %j fills the %s field', async (text, label, expectedValue) => {
    await startWithRequest({ kind: 'sharedText', text });

    expect(getField(label)).toHaveDisplayValue(expectedValue);
  });

  it('with text does not replace a draft', async () => {
    const phone = await startWithRequest({ kind: 'create' });
    await typeText('Text', 'My draft');

    await runAndSettle(() =>
      phone.device.queueLaunchRequest({ kind: 'sharedText', text: 'Shared' }),
    );
    await pressButtons('Back');

    expect(getField('Text')).toHaveDisplayValue('My draft');
  });

  it('with an image is scanned once, also across a restart', async () => {
    const phone = await createTestPhone({
      deviceState: { launchRequests: [{ kind: 'sharedImage', imageUri: 'file:///cache/shared' }] },
    });
    phone.services.scanner.decodeTemporaryImage.mockResolvedValue([
      { format: 'QR_CODE', rawValue: 'Ticket', displayValue: null },
    ]);

    await startApp(phone);
    await restartApp(phone);

    expect((await phone.loadData()).records).toMatchObject([
      { rawValue: 'Ticket', source: 'image' },
    ]);
  });

  it('that was rejected for its size says so', async () => {
    await startWithRequest({ kind: 'rejectedShare', reason: 'fileTooLarge' });

    expect(screen.getByText('This file is larger than 50 MB')).toBeOnTheScreen();
  });
});
