import Share from 'react-native-share';

import { intentService } from '../../src/platform/intentService';
import { createNativeError, NativeLauncher } from './support/nativeLauncherMock';

jest.mock('../../src/platform/specs/NativeLauncher', () =>
  jest.requireActual('./support/nativeLauncherMock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function joinNetwork(security, password) {
  NativeLauncher.joinNetwork.mockResolvedValue('saved');
  return intentService.joinNetwork({
    contentType: 'wifi',
    ssid: 'Home',
    security,
    password,
    hidden: false,
  });
}

describe('joinNetwork', () => {
  it.each([
    ['nopass', null],
    ['WPA', 'a'.repeat(8)],
    ['WPA', 'a'.repeat(63)],
    ['SAE', 'short'],
  ])("returns the dialog's outcome for %s with password %p", async (security, password) => {
    expect(await joinNetwork(security, password)).toBe('saved');
  });

  it.each([
    ['WEP', 'abcde'],
    ['EAP', 'secret123'],
    ['WPA', null],
    ['WPA', 'a'.repeat(7)],
    ['WPA', 'a'.repeat(64)],
    ['WPA', 'geheimnis-äöü'],
    ['SAE', ''],
  ])('returns unsupported for %s with password %p', async (security, password) => {
    expect(await joinNetwork(security, password)).toBe('unsupported');
  });
});

describe('shareText', () => {
  it('opens a share sheet that can be cancelled', async () => {
    await intentService.shareText('Hello');

    expect(Share.open).toHaveBeenCalledWith({ message: 'Hello', failOnCancel: false });
  });

  it.each([
    ['not_available', 'noHandler'],
    ['Something went wrong', 'systemCallFailed'],
  ])('maps the error %p to %s', async (message, code) => {
    jest.mocked(Share.open).mockRejectedValueOnce(createNativeError('EUNSPECIFIED', message));

    await expect(intentService.shareText('Hello')).rejects.toMatchObject({ code });
  });
});
