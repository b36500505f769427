import { screen } from '@testing-library/react-native';

import {
  answerPrompt,
  enterEditMode,
  getButton,
  leaveAndReturn,
  longPressButton,
  pressButtons,
  pressControl,
  renderApp,
  runAccessibilityAction,
  showCodeToCamera,
  startApp,
  typeText,
} from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

const OPTIONS = {
  hasSampleData: true,
  deviceState: { cameraPermission: 'granted', usageAccess: 'granted' },
};
const WIFI = 'WIFI:T:WPA;S:Home;P:secret123;;';
const BACKUP = ['Menu', 'Settings', 'Back up and restore'];

const scanValue = (rawValue, format) => [
  'Scan',
  (phone) => showCodeToCamera(phone, rawValue, format),
];
const setDeviceState = (changes) => (phone) => phone.device.setState(changes);
const APP_SHEET = ['Search apps', () => longPressButton('Maps')];
const ADD_WIDGET = [enterEditMode, 'Widgets', 'Clock', 'World clock, 2 × 1'];
const DENY_CAMERA = setDeviceState({ cameraPermission: 'denied' });

/** A step is a button's name, or a function of the phone. */
async function runSteps(phone, steps) {
  for (const step of steps) {
    await (typeof step === 'string' ? pressButtons(step) : step(phone));
  }
}

function failServiceCall(phone, methodPath) {
  const [serviceName, methodName] = methodPath.split('.');
  return jest
    .spyOn(phone.services[serviceName], methodName)
    .mockRejectedValue(new Error('System call failed'));
}

/** Each entry is the call, the steps that make it, and its message if it is not the general one. */
const USER_CALLS = [
  ['apps.launchApp', ['Maps']],
  ['apps.openAppInfo', [...APP_SHEET, 'App info']],
  ['apps.requestUninstall', [...APP_SHEET, 'Uninstall']],
  ['appShortcuts.launchShortcut', [...APP_SHEET, 'Directions home']],
  ['clipboard.copyText', [...scanValue('Text'), 'Copy']],
  ['clipboard.copySensitiveText', [...scanValue(WIFI), 'Copy password']],
  ['documents.saveTextDocument', [...BACKUP, 'Save a backup']],
  ['documents.openTextDocument', [...BACKUP, 'Restore from a file']],
  ['homeRole.openHomeSelector', ['Menu', 'Settings', 'Change']],
  ['homeRole.openWallpaperPicker', ['Menu', 'Settings', 'Wallpaper']],
  ['homeRole.expandNotificationShade', [() => runAccessibilityAction('Menu', 'showNotifications')]],
  ['imageExport.saveViewToGallery', ['Guest Wi-Fi', 'Save']],
  ['imageExport.shareView', ['Guest Wi-Fi', 'Share']],
  ['intents.openUri', [...scanValue('tel:1'), 'Dial']],
  ['intents.searchWeb', [...scanValue('95264035', 'EAN_8'), 'Search the web']],
  ['intents.insertContact', [...scanValue('MECARD:N:Desk;;'), 'Add contact']],
  ['intents.insertEvent', [...scanValue('BEGIN:VEVENT\nDTSTART:20270503'), 'Add to calendar']],
  ['intents.joinNetwork', [...scanValue(WIFI), 'Join network']],
  ['intents.openWifiSettings', [...scanValue('WIFI:T:WEP;S:Old;P:12345;;'), 'Join network']],
  ['intents.shareText', [...scanValue('Text'), 'Share']],
  ['launchRequests.drainRequests', []],
  ['permissions.requestCamera', [DENY_CAMERA, 'Scan'], 'Camera access is off'],
  ['permissions.requestMedia', ['Guest Wi-Fi', 'Save']],
  ['permissions.openAppSettings', [DENY_CAMERA, 'Scan', 'Open settings']],
  ['scanner.pickImage', ['Scan', 'From image']],
  ['scanner.decodeTemporaryImage', ['Scan', 'From image'], 'No code found in this image'],
  ['usage.checkAccess', ['Menu', 'Usage'], 'Usage didn’t load'],
  [
    'usage.openAccessSettings',
    [setDeviceState({ usageAccess: 'denied' }), 'Menu', 'Usage', 'Grant access'],
  ],
  ['usage.queryEvents', ['Menu', 'Usage'], 'Usage didn’t load'],
  [
    'usage.queryDailyBuckets',
    ['Menu', 'Usage', () => pressControl('tab', 'Last 7 days')],
    'Usage didn’t load',
  ],
  ['widgets.listProviders', [enterEditMode, 'Widgets'], 'Widgets didn’t load'],
  ['widgets.allocateWidgetId', ADD_WIDGET],
  ['widgets.bindWidget', ADD_WIDGET],
  ['widgets.configureWidget', [...ADD_WIDGET, (phone) => answerPrompt(phone, 'Allow')]],
].map(([methodPath, steps, message = 'That didn’t work. Try again.']) => ({
  methodPath,
  steps,
  message,
}));

/** Calls that the user did not ask for. They need no message, and are retried or have a fallback. */
const BACKGROUND_CALLS = [
  ['adSlot.loadBanner', ['Menu', 'History', 'Back']],
  ['apps.listApps'],
  ['apps.listProfiles'],
  ['apps.findUninstalledPackages'],
  ['appShortcuts.listShortcuts', ['Money', () => longPressButton('Bank'), 'Close', 'Close']],
  ['appShortcuts.setPinnedShortcuts'],
  ['appShortcuts.listPinRequests'],
  ['homeRole.getWallpaperLuminance'],
  ['permissions.checkCamera', ['Scan', 'Back']],
  ['widgets.loadPreviewUri', [enterEditMode, 'Widgets', 'Back']],
  ['widgets.findProvider'],
  ['widgets.getPendingWidget'],
  ['widgets.clearPendingWidget', [...ADD_WIDGET, (phone) => answerPrompt(phone, 'Cancel'), 'Back']],
  ['widgets.listWidgetIds'],
  ['widgets.releaseWidgetId', [...ADD_WIDGET, (phone) => answerPrompt(phone, 'Cancel'), 'Back']],
].map(([methodPath, steps = []]) => ({ methodPath, steps }));

describe('a failed service call', () => {
  it.each(USER_CALLS)(
    '$methodPath shows a message, with the layout unchanged',
    async ({ methodPath, steps, message }) => {
      const phone = await createTestPhone(OPTIONS);
      const { layout } = await phone.loadData();
      failServiceCall(phone, methodPath);

      await runSteps(await startApp(phone), steps);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect((await phone.loadData()).layout).toEqual(layout);
    },
  );

  it.each(BACKGROUND_CALLS)(
    '$methodPath leaves Home usable, with the data unchanged',
    async ({ methodPath, steps }) => {
      const phone = await renderApp(OPTIONS);
      const data = await phone.loadData();
      const failingCall = failServiceCall(phone, methodPath);

      await runSteps(phone, [leaveAndReturn, ...steps]);

      expect(failingCall).toHaveBeenCalled();
      expect(getButton('Maps')).toBeOnTheScreen();
      expect(await phone.loadData()).toEqual(data);
    },
  );
});

describe('a failed write', () => {
  it.each([
    ['adding an app', [...APP_SHEET, 'Add to home']],
    ['hiding an app', [...APP_SHEET, 'Hide']],
    ['moving an item', [() => runAccessibilityAction('Notes', 'moveDown')]],
    ['removing an item', [enterEditMode, 'Remove Maps']],
    [
      'renaming a folder',
      ['Money', 'Rename folder', () => typeText('Rename folder', 'Cash'), 'Save name'],
    ],
    ['creating a code', ['Menu', 'QR Tools', () => typeText('Text', 'Hi'), 'Create']],
    ['pinning a code', ['Menu', 'History', 'example.org/menu', 'Pin to Home']],
    [
      'renaming a code',
      [
        'Menu',
        'History',
        'Guest Wi-Fi',
        'Edit label',
        () => typeText('Edit label', 'New'),
        'Save name',
      ],
    ],
    ['deleting a code', ['Menu', 'History', 'Guest Wi-Fi', 'Delete']],
    ['clearing history', ['Menu', 'History', 'More options', 'Clear history', 'Clear history']],
    ['changing a setting', ['Menu', 'Settings', () => pressControl('switch', 'Dock')]],
    ['changing the grid', ['Menu', 'Settings', () => pressControl('tab', '5 × 6')]],
    ['resetting the layout', ['Menu', 'Settings', 'Reset layout', 'Reset layout']],
    ['resetting the totals', ['Menu', 'Settings', 'Reset totals', 'Reset totals']],
  ])('while %s shows a message, with the data unchanged', async (_, steps) => {
    const phone = await renderApp(OPTIONS);
    const data = await phone.loadData();
    phone.failStatements(/^COMMIT/);

    await runSteps(phone, steps);

    expect(screen.getByText(/^That change couldn’t be saved/)).toBeOnTheScreen();
    expect(await phone.loadData()).toEqual(data);
  });
});
