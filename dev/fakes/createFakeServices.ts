import type { PermissionState } from '../../src/services/PermissionService';
import type { ScannerService } from '../../src/services/ScannerService';
import type { Services } from '../../src/services/Services';
import type { FakeDevice } from './device';
import { createFakeAdSlot } from './fakeAdSlot';
import { createFakeAppService, createFakeAppShortcutService } from './fakeApps';
import { createFakeCameraView } from './fakeCamera';
import { createFakeUsageService } from './fakeUsage';
import { createFakeWidgetService } from './fakeWidgets';

/** The services that touch files. The preview and the tests each have their own. */
export interface FileServices extends Pick<Services, 'openDatabase' | 'documents' | 'imageExport'> {
  images: Omit<ScannerService, 'CameraView'>;
}

export function createFakeServices(
  device: FakeDevice,
  { images, ...fileServices }: FileServices,
): Services {
  const { events, getState, setState } = device;
  const showNotice = async (notice: string): Promise<void> => device.showNotice(notice);

  function promptForCamera(title: string): Promise<PermissionState> {
    return device.showPrompt(title, ['Allow', 'Don’t allow'], (option) => {
      setState({ cameraPermission: option === 'Allow' ? 'granted' : 'denied' });
      return getState().cameraPermission;
    });
  }

  return {
    ...fileServices,
    adSlot: createFakeAdSlot(device),
    apps: createFakeAppService(device),
    appShortcuts: createFakeAppShortcutService(device),
    scanner: { ...images, CameraView: createFakeCameraView(device) },
    usage: createFakeUsageService(device),
    widgets: createFakeWidgetService(device),

    clipboard: {
      copyText: (text) => showNotice(`Clipboard: ${text}`),
      copySensitiveText: () => showNotice('Clipboard: ••••••'),
    },
    display: {
      is24HourFormat: () => getState().is24HourFormat,
      getLocale: () => 'en-GB',
      setFullBrightness: (isFullBrightness) => setState({ isFullBrightness }),
      setSystemBarIconStyle: (statusBarStyle, navigationBarStyle) =>
        setState({ statusBarStyle, navigationBarStyle }),
    },
    haptics: { playTick: () => undefined, playScanVibration: () => undefined },
    homeRole: {
      isDefaultHome: () => getState().isDefaultHome,
      async openHomeSelector() {
        void device.showPrompt(
          'Choose a Home app',
          ['Quoin', 'System Launcher', 'Cancel'],
          (option) => {
            if (option !== null && option !== 'Cancel') {
              setState({ isDefaultHome: option === 'Quoin' });
            }
          },
        );
      },
      openWallpaperPicker: () => showNotice('Opened the wallpaper picker'),
      getWallpaperLuminance: async () => getState().wallpaperLuminance,
      expandNotificationShade: () => showNotice('Opened the notification shade'),
    },
    intents: {
      openUri: (uri) => showNotice(`Opened ${uri}`),
      searchWeb: (query) => showNotice(`Searched the web for ${query}`),
      insertContact: ({ name }) => showNotice(`Opened a new contact: ${name}`),
      insertEvent: ({ title }) => showNotice(`Opened a new event: ${title}`),
      joinNetwork: async ({ ssid, security }) =>
        security === 'WEP' || security === 'EAP'
          ? 'unsupported'
          : device.showPrompt(`Save the network ${ssid}?`, ['Save', 'Cancel'], (option) =>
              option === 'Save' ? 'saved' : 'cancelled',
            ),
      openWifiSettings: () => showNotice('Opened Wi-Fi settings'),
      shareText: () => showNotice('Opened the share sheet'),
    },
    launchRequests: {
      async drainRequests() {
        const { launchRequests } = getState();
        setState({ launchRequests: [] });
        return launchRequests;
      },
      onRequestQueued: events.launchRequestQueued.subscribe,
    },
    lifecycle: {
      isActive: () => getState().isActive,
      onResume: events.resume.subscribe,
      onPause: events.pause.subscribe,
      onHomePress: events.homePress.subscribe,
      onBackPress: events.backPress.subscribe,
    },
    permissions: {
      checkCamera: async () =>
        getState().cameraPermission === 'granted' ? 'granted' : 'undetermined',
      requestCamera: async () =>
        getState().cameraPermission === 'undetermined'
          ? promptForCamera('Allow Quoin to use the camera?')
          : getState().cameraPermission,
      requestMedia: async () => getState().mediaPermission,
      async openAppSettings() {
        void promptForCamera('Camera permission for Quoin');
      },
    },
  };
}
