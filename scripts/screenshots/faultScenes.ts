import { openWidgetPicker } from './homeScenes';

const SAMPLE = 'scenario=sample';

/** Runs in the page. Overrides one service or driver method before the app starts. */
function overrideMethod([ownerName, methodName, behavior]) {
  const implementations = {
    reject: () => Promise.reject(new Error(`${methodName} failed`)),
    hang: () => new Promise(() => undefined),
    empty: async () => [],
  };
  let currentPhone;
  Object.defineProperty(window, 'phone', {
    get: () => currentPhone,
    set(phone) {
      currentPhone = phone;
      const owner =
        ownerName === 'driver' ? phone.services.openDatabase() : phone.services[ownerName];
      owner[methodName] = implementations[behavior];
    },
  });
}

function executeSql(page, statement) {
  return page.evaluate(
    (sql) =>
      ['BEGIN', sql, 'COMMIT'].forEach((text) =>
        window.phone.services.openDatabase().executeSync(text),
      ),
    statement,
  );
}

function createOverrideScene(override, runSteps) {
  return [
    SAMPLE,
    async (phone, page) => {
      await page.addInitScript(overrideMethod, override);
      await executeSql(page, 'DELETE FROM installed_apps');
      await phone.restartApp();
      await runSteps(phone);
    },
  ];
}

const openDrawer = (phone) => phone.tapButton('Search apps');
const openHistory = (phone) => phone.tapButtons('Menu', 'History');

/** Loading, error and placeholder states that no query parameter produces. */
export const FAULT_SCENES = {
  'fault-drawer-loading': createOverrideScene(['apps', 'listApps', 'hang'], openDrawer),
  'fault-drawer-error': createOverrideScene(['apps', 'listApps', 'reject'], openDrawer),
  'fault-widgets-loading': createOverrideScene(
    ['widgets', 'listProviders', 'hang'],
    openWidgetPicker,
  ),
  'fault-widgets-error': createOverrideScene(
    ['widgets', 'listProviders', 'reject'],
    openWidgetPicker,
  ),
  'fault-widgets-empty': createOverrideScene(
    ['widgets', 'listProviders', 'empty'],
    openWidgetPicker,
  ),
  'fault-widgets-no-preview': createOverrideScene(
    ['widgets', 'loadPreviewUri', 'reject'],
    openWidgetPicker,
  ),
  'fault-history-loading': createOverrideScene(['driver', 'queryAsync', 'hang'], openHistory),
  'fault-history-error': createOverrideScene(['driver', 'queryAsync', 'reject'], openHistory),
  'fault-scan-not-saved': [
    'camera=granted',
    async (phone, page) => {
      await executeSql(page, 'DROP TABLE code_records');
      await phone.tapButtons('Scan', 'Sample Link');
    },
  ],
  'fault-widget-unbound': [
    SAMPLE,
    async (phone, page) => {
      await executeSql(page, 'UPDATE home_items SET widget_id = NULL');
      await phone.restartApp();
    },
  ],
  'fault-profile-paused': [
    SAMPLE,
    (_, page) =>
      page.evaluate(() => {
        const { device } = window.phone;
        device.changePackages({
          profiles: device.getState().profiles.map((profile) => ({ ...profile, isPaused: true })),
        });
      }),
  ],
};
