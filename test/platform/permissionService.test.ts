import { Platform } from 'react-native';
import { check, openSettings, requestMultiple } from 'react-native-permissions';

import { permissionService } from '../../src/platform/permissionService';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const CAMERA = 'android.permission.CAMERA';
const READ_STORAGE = 'android.permission.READ_EXTERNAL_STORAGE';
const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => jest.clearAllMocks());

describe('checkCamera', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['unavailable', 'denied'],
  ])('maps %s to %s', async (status, expected) => {
    jest.mocked(check).mockImplementation(async (name) => ({ [CAMERA]: status })[name]);

    expect(await permissionService.checkCamera()).toBe(expected);
  });
});

describe('requestCamera', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
  ])('maps %s to %s', async (status, expected) => {
    jest.mocked(requestMultiple).mockResolvedValue({ [CAMERA]: status });

    expect(await permissionService.requestCamera()).toBe(expected);
  });
});

describe('requestMedia', () => {
  it('is granted without a prompt from API 29', async () => {
    setApiLevel(29);

    expect(await permissionService.requestMedia()).toBe('granted');
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['granted', 'denied', 'denied'],
    ['blocked', 'granted', 'denied'],
  ])('maps write %s with read %s to %s on API 28', async (writeStatus, readStatus, expected) => {
    setApiLevel(28);
    jest
      .mocked(requestMultiple)
      .mockResolvedValue({ [WRITE_STORAGE]: writeStatus, [READ_STORAGE]: readStatus });

    expect(await permissionService.requestMedia()).toBe(expected);
  });
});

describe('openAppSettings', () => {
  it("opens the app's own settings screen", async () => {
    await permissionService.openAppSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
  });
});
