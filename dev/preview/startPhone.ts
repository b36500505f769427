import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { Services } from '../../src/services/Services';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeDevice, type DeviceState } from '../fakes/device';
import { createSqlJsDriver } from '../fakes/sqlJsDriver';
import { INTERNATIONAL_APPS, SAMPLE_APPS } from '../samples/apps';
import { loadSampleData } from '../samples/loadSampleData';
import { createBrowserFileServices } from './browserFiles';
import { openBrowserStorage, type BrowserStorage } from './browserStorage';

export interface Phone {
  device: FakeDevice;
  services: Services;
  storage: BrowserStorage;
  /** The number of commits that the React Profiler has reported for the app. */
  commitCount: number;
}

declare global {
  interface Window {
    /** For the control panel, which lives in the parent frame, and for end-to-end tests. */
    phone?: Phone;
  }
}

const STATE_BY_PARAMETER: Record<string, Partial<DeviceState>> = {
  'camera=granted': { cameraPermission: 'granted', cameraFailure: null },
  'camera=denied': { cameraPermission: 'denied' },
  'camera=none': { cameraPermission: 'granted', cameraFailure: 'noCamera' },
  'camera=error': { cameraPermission: 'granted', cameraFailure: 'cameraFailed' },
  'usage=granted': { usageAccess: 'granted', usageMode: 'sample' },
  'usage=denied': { usageAccess: 'denied' },
  'usage=empty': { usageAccess: 'granted', usageMode: 'empty' },
  'usage=error': { usageAccess: 'granted', usageMode: 'error' },
  'usage=slow': { usageAccess: 'granted', usageMode: 'slow' },
  'ad=loaded': { adMode: 'loaded' },
  'ad=slow': { adMode: 'slow' },
  'clock=12': { is24HourFormat: false },
  'wallpaper=white': { wallpaperLuminance: 1 },
  'apps=international': { apps: [...SAMPLE_APPS, ...INTERNATIONAL_APPS] },
};

const STATE_AFTER_RESTART: Partial<DeviceState> = {
  isActive: true,
  prompt: null,
  notices: [],
  launchRequests: [],
  adMode: 'no-fill',
  usageMode: 'sample',
  cameraFailure: null,
  is24HourFormat: true,
  wallpaperLuminance: 0.07,
};

/** Restores the phone and its database from the browser, so that a reload acts as a restart. */
export async function startPhone(parameters: URLSearchParams): Promise<Phone> {
  const scenario = parameters.get('scenario') ?? 'empty';
  const [sqlJs, storage] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    openBrowserStorage(scenario),
  ]);
  const databaseBytes = await storage.loadValue<Uint8Array>('database');
  const database = new sqlJs.Database(databaseBytes);
  const driver = createSqlJsDriver(database, () =>
    storage.saveValue('database', database.export()),
  );

  const device = new FakeDevice();
  device.setState({ ...(await storage.loadValue<DeviceState>('device')), ...STATE_AFTER_RESTART });
  device.store.subscribe((state) => storage.saveValue('device', { ...state, prompt: null }));
  if (scenario === 'sample' && databaseBytes === undefined) {
    loadSampleData(device, driver);
  }
  parameters.forEach((value, name) =>
    device.setState(STATE_BY_PARAMETER[`${name}=${value}`] ?? {}),
  );

  return {
    device,
    storage,
    commitCount: 0,
    services: createFakeServices(device, {
      ...createBrowserFileServices(device),
      openDatabase: () => driver,
    }),
  };
}
