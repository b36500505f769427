import { appService } from '../../src/platform/appService';
import { appShortcutService } from '../../src/platform/appShortcutService';
import { clipboardService } from '../../src/platform/clipboardService';
import { displayService } from '../../src/platform/displayService';
import { homeRoleService } from '../../src/platform/homeRoleService';
import { intentService } from '../../src/platform/intentService';
import { launchRequestService } from '../../src/platform/launchRequestService';
import { lifecycleService } from '../../src/platform/lifecycleService';
import { usageService } from '../../src/platform/usageService';
import { widgetService } from '../../src/platform/widgetService';
import { createNativeError, emitNativeEvent, NativeLauncher } from './support/nativeLauncherMock';

jest.mock('../../src/platform/specs/NativeLauncher', () =>
  jest.requireActual('./support/nativeLauncherMock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({}));

const packageKey = { packageName: 'org.example.notes', profileSerialNumber: 10 };
const app = { ...packageKey, activityName: 'org.example.notes.MainActivity' };
const shortcut = { ...packageKey, shortcutId: 'new-note' };
const provider = { ...packageKey, providerName: 'org.example.notes.ListWidget' };

describe.each([
  ['listApps', appService.listApps, []],
  ['listProfiles', appService.listProfiles, []],
  ['findUninstalledPackages', appService.findUninstalledPackages, [[packageKey]]],
  ['launchApp', appService.launchApp, [app]],
  ['openAppInfo', appService.openAppInfo, [packageKey]],
  ['requestUninstall', appService.requestUninstall, [packageKey]],
  ['listShortcuts', appShortcutService.listShortcuts, [app]],
  ['findShortcut', appShortcutService.findShortcut, [shortcut]],
  ['launchShortcut', appShortcutService.launchShortcut, [shortcut]],
  ['setPinnedShortcuts', appShortcutService.setPinnedShortcuts, [[shortcut]]],
  ['listPinRequests', appShortcutService.listPinRequests, []],
  ['acknowledgePinRequest', appShortcutService.acknowledgePinRequest, [shortcut]],
  ['copySensitiveText', clipboardService.copySensitiveText, ['secret123']],
  ['openHomeSelector', homeRoleService.openHomeSelector, []],
  ['openWallpaperPicker', homeRoleService.openWallpaperPicker, []],
  ['getWallpaperLuminance', homeRoleService.getWallpaperLuminance, []],
  ['expandNotificationShade', homeRoleService.expandNotificationShade, []],
  ['openUri', intentService.openUri, ['https://example.org']],
  ['searchWeb', intentService.searchWeb, ['4006381333931']],
  ['insertContact', intentService.insertContact, [{ contentType: 'contact' }]],
  ['insertEvent', intentService.insertEvent, [{ contentType: 'event' }]],
  ['openWifiSettings', intentService.openWifiSettings, []],
  ['drainLaunchRequests', launchRequestService.drainRequests, []],
  ['openUsageAccessSettings', usageService.openAccessSettings, []],
  ['queryUsageEvents', usageService.queryEvents, [1_000, 2_000]],
  ['queryUsageBuckets', usageService.queryDailyBuckets, [1_000, 2_000]],
  ['listWidgetProviders', widgetService.listProviders, []],
  ['loadWidgetPreviewUri', widgetService.loadPreviewUri, [provider]],
  ['findWidgetProvider', widgetService.findProvider, [7]],
  ['allocateWidgetId', widgetService.allocateWidgetId, ['{"pageId":"first"}']],
  ['bindWidget', widgetService.bindWidget, [7, provider]],
  ['configureWidget', widgetService.configureWidget, [7]],
  ['getPendingWidget', widgetService.getPendingWidget, []],
  ['clearPendingWidget', widgetService.clearPendingWidget, []],
  ['listWidgetIds', widgetService.listWidgetIds, []],
  ['releaseWidgetId', widgetService.releaseWidgetId, [7]],
])('the adapter for %s', (nativeName, callService, callArguments) => {
  it('passes its arguments', async () => {
    await callService(...callArguments);

    expect(NativeLauncher[nativeName].mock.calls).toEqual([callArguments]);
  });

  it('resolves with the native result', async () => {
    const nativeResult = Symbol('nativeResult');
    NativeLauncher[nativeName].mockResolvedValue(nativeResult);

    expect(await callService(...callArguments)).toBe(nativeResult);
  });

  it('rejects with a ServiceError', async () => {
    NativeLauncher[nativeName].mockRejectedValue(createNativeError('permissionDenied'));

    await expect(callService(...callArguments)).rejects.toMatchObject({
      name: 'ServiceError',
      code: 'permissionDenied',
    });
  });
});

describe.each([
  ['onPackagesChanged', appService.onPackagesChanged],
  ['onPinRequestQueued', appShortcutService.onPinRequestQueued],
  ['onLaunchRequestQueued', launchRequestService.onRequestQueued],
  ['onActivityResumed', lifecycleService.onResume],
  ['onActivityPaused', lifecycleService.onPause],
  ['onHomePressed', lifecycleService.onHomePress],
  ['onPendingWidgetChanged', widgetService.onPendingWidgetChanged],
])('the subscription to %s', (eventName, subscribe) => {
  it('calls the listener for each event', () => {
    const listener = jest.fn();
    subscribe(listener);

    emitNativeEvent(eventName);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ends when its returned function is called', () => {
    const listener = jest.fn();
    const unsubscribe = subscribe(listener);

    unsubscribe();
    emitNativeEvent(eventName);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('synchronous adapters', () => {
  it.each([
    ['isActivityResumed', lifecycleService.isActive, [true, false]],
    ['isDefaultHome', homeRoleService.isDefaultHome, [false, true]],
    ['is24HourFormat', displayService.is24HourFormat, [true, false]],
    ['getLocale', displayService.getLocale, ['de-DE', 'pl-PL']],
  ])('read %s again on each call', (nativeName, readValue, values) => {
    NativeLauncher[nativeName].mockReturnValueOnce(values[0]).mockReturnValueOnce(values[1]);

    expect([readValue(), readValue()]).toEqual(values);
  });
});

describe('displayService', () => {
  it.each([true, false])('sets full brightness to %p', (isEnabled) => {
    displayService.setFullBrightness(isEnabled);

    expect(NativeLauncher.setFullBrightness).toHaveBeenCalledWith(isEnabled);
  });

  it.each([
    ['dark', true],
    ['light', false],
  ])('maps the %s icon style to isDark %p', (style, isDark) => {
    displayService.setSystemBarIconStyle(style, 'dark');

    expect(NativeLauncher.setDarkSystemBarIcons).toHaveBeenCalledWith(isDark, true);
  });
});

describe('usageService.checkAccess', () => {
  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('maps %p to %s', async (hasAccess, expected) => {
    NativeLauncher.hasUsageAccess.mockResolvedValue(hasAccess);

    expect(await usageService.checkAccess()).toBe(expected);
  });
});
