import initSqlJs from 'sql.js';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeDevice } from '../../dev/fakes/device';
import { createSqlJsDriver } from '../../dev/fakes/sqlJsDriver';
import { bindWidgetItems, loadSampleData } from '../../dev/samples/loadSampleData';
import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { openRepository } from '../../src/storage/repository';
import { createStores } from '../../src/stores/createStores';
import { startSynchronization } from '../../src/stores/startSynchronization';
import { createLayout } from './factories';

export async function createTestDatabase(bytes) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  return { database, driver: createSqlJsDriver(database) };
}

/** Returns a fake phone with an in-memory database. `data` holds fields of `UserData`. */
export async function createTestPhone({
  hasSampleData,
  deviceState = {},
  databaseBytes,
  items,
  ...data
} = {}) {
  const { database, driver } = await createTestDatabase(databaseBytes);
  const device = new FakeDevice();
  if (hasSampleData) {
    loadSampleData(device, driver);
  } else if (items !== undefined || Object.keys(data).length > 0) {
    const counters = { scannedTotal: 0, createdTotal: 0 };
    const settings = { ...DEFAULT_SETTINGS, ...data.settings };
    const userData = {
      layout: createLayout(items),
      hiddenApps: [],
      records: [],
      counters,
      ...data,
      settings,
    };
    openRepository(driver).replaceUserData(userData);
    bindWidgetItems(device, userData.layout.items);
  }
  device.setState(deviceState);
  const services = createFakeServices(device, {
    openDatabase: () => driver,
    images: {
      pickImage: jest.fn(async () => 'file:///cache/image'),
      decodeTemporaryImage: jest.fn(async () => []),
    },
    imageExport: {
      saveViewToGallery: jest.fn(async () => undefined),
      shareView: jest.fn(async () => undefined),
    },
    documents: {
      saveTextDocument: jest.fn(async () => true),
      openTextDocument: jest.fn(async () => null),
    },
  });

  return {
    database,
    driver,
    device,
    services,
    loadData: () => openRepository(createSqlJsDriver(database)).loadUserData(),
    getLastNotice: () => device.getState().notices.at(-1),

    /** Makes every later statement that matches `pattern` throw. */
    failStatements(pattern) {
      const { executeSync } = driver;
      return jest.spyOn(driver, 'executeSync').mockImplementation((sql, parameters) => {
        if (pattern.test(sql)) {
          throw new Error('disk I/O error');
        }
        return executeSync(sql, parameters);
      });
    },
  };
}

export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Starts the stores on `phone` with no UI, as the app does. */
export async function startStores(phone) {
  const stores = createStores(phone.services);
  const reportResult = jest.fn();
  const stopStores = startSynchronization(stores, phone.services, reportResult);
  stopFunctions.push(stopStores);
  await flushPromises();
  return {
    ...phone,
    ...stores,
    reportResult,
    stopStores,
    getItems: () => stores.layoutStore.getState().layout.items,
  };
}

export async function exportBackupText({ services }) {
  await createStores(services).transferStore.getState().exportBackup();
  return services.documents.saveTextDocument.mock.lastCall[0].text;
}

export async function restoreBackupText({ services }, text) {
  const { transferStore } = createStores(services);
  services.documents.openTextDocument.mockResolvedValue(text);
  const result = await transferStore.getState().openBackup();
  const { applyRestorePlan, restorePlan } = transferStore.getState();
  return result.ok ? applyRestorePlan(restorePlan) : result;
}

export function removeWidgetIds(data) {
  const items = data.layout.items.map((item) =>
    item.kind === 'widget' ? { ...item, widgetId: null } : item,
  );
  return { ...data, layout: { ...data.layout, items } };
}
