import { open } from '@op-engineering/op-sqlite';
import Clipboard from '@react-native-clipboard/clipboard';
import { trigger } from 'react-native-haptic-feedback';

import { createAndroidServices } from '../../src/platform/createAndroidServices';

jest.mock('../../src/platform/specs/NativeLauncher', () =>
  jest.requireActual('./support/nativeLauncherMock'),
);
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

const database = { executeSync: jest.fn(), execute: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(open).mockReturnValue(database);
});

describe('openDatabase', () => {
  it('opens quoin.db in the default directory', () => {
    createAndroidServices().openDatabase();

    expect(open).toHaveBeenCalledWith({ name: 'quoin.db' });
  });

  it('reuses the connection', () => {
    const services = createAndroidServices();

    services.openDatabase();
    services.openDatabase();

    expect(open).toHaveBeenCalledTimes(1);
  });

  it('tries again after a failed open', () => {
    const services = createAndroidServices();
    jest.mocked(open).mockImplementationOnce(() => {
      throw new Error('could not open database');
    });
    expect(() => services.openDatabase()).toThrow('could not open database');

    services.openDatabase();

    expect(open).toHaveBeenCalledTimes(2);
  });

  it('returns the rows of a synchronous statement with parameters', () => {
    database.executeSync.mockImplementation((sql, [value]) => ({ rows: [{ sql, value }] }));

    const rows = createAndroidServices().openDatabase().executeSync('SELECT ?', [1]);

    expect(rows).toEqual([{ sql: 'SELECT ?', value: 1 }]);
  });

  it('returns the rows of an asynchronous query with parameters', async () => {
    database.execute.mockImplementation(async (sql, [value]) => ({ rows: [{ sql, value }] }));

    const rows = await createAndroidServices().openDatabase().queryAsync('SELECT ?', [null]);

    expect(rows).toEqual([{ sql: 'SELECT ?', value: null }]);
  });
});

describe('adSlot', () => {
  it('reports no fill', async () => {
    expect(await createAndroidServices().adSlot.loadBanner('history')).toBeNull();
  });
});

describe('clipboard', () => {
  it('copies plain text through the clipboard library', async () => {
    await createAndroidServices().clipboard.copyText('Hello');

    expect(Clipboard.setString).toHaveBeenCalledWith('Hello');
  });
});

describe('haptics', () => {
  it("plays a tick under the system's settings", () => {
    createAndroidServices().haptics.playTick();

    expect(trigger).toHaveBeenCalledWith('longPress');
  });

  it('plays the scan vibration in silent mode too', () => {
    createAndroidServices().haptics.playScanVibration();

    expect(trigger).toHaveBeenCalledWith('impactHeavy', { ignoreAndroidSystemSettings: true });
  });
});
