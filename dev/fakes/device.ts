import { createStore, type StoreApi } from 'zustand';

import type { BarIconStyle } from '../../src/services/DisplayService';
import type { LaunchRequest } from '../../src/services/LaunchRequestService';
import type { HomePressEvent } from '../../src/services/LifecycleService';
import type { PermissionState } from '../../src/services/PermissionService';
import type { CameraFailure } from '../../src/services/ScannerService';
import type { AppShortcut, InstalledApp, Profile } from '../../src/types/apps';
import type { CameraDetection } from '../../src/types/codes';
import type { PendingWidget } from '../../src/types/widgets';
import { PERSONAL_PROFILE, SAMPLE_APPS } from '../samples/apps';

export interface SystemPrompt {
  title: string;
  options: string[];
  selectOption(option: string | null): void;
}

/** The state of the simulated phone. */
export interface DeviceState {
  apps: InstalledApp[];
  /** Packages that are installed but not listed, as during an update. */
  unlistedPackageNames: string[];
  profiles: Profile[];
  isDefaultHome: boolean;
  is24HourFormat: boolean;
  wallpaperLuminance: number;
  cameraPermission: PermissionState;
  mediaPermission: PermissionState;
  usageAccess: 'granted' | 'denied';
  usageMode: 'sample' | 'empty' | 'error' | 'slow';
  cameraFailure: CameraFailure | null;
  hasTorch: boolean;
  adMode: 'no-fill' | 'loaded' | 'slow';
  lastWidgetId: number;
  /** Null for an id that is allocated but not bound. */
  providerNamesByWidgetId: Record<number, string | null>;
  pendingWidget: PendingWidget | null;
  pinRequests: AppShortcut[];
  launchRequests: LaunchRequest[];
  isActive: boolean;
  isFullBrightness: boolean;
  statusBarStyle: BarIconStyle;
  navigationBarStyle: BarIconStyle;
  prompt: SystemPrompt | null;
  /** What the phone did in response to the app, such as opening another app. Newest last. */
  notices: string[];
}

const INITIAL_STATE: DeviceState = {
  apps: SAMPLE_APPS,
  unlistedPackageNames: [],
  profiles: [PERSONAL_PROFILE],
  isDefaultHome: false,
  is24HourFormat: true,
  wallpaperLuminance: 0.07,
  cameraPermission: 'undetermined',
  mediaPermission: 'granted',
  usageAccess: 'denied',
  usageMode: 'sample',
  cameraFailure: null,
  hasTorch: true,
  adMode: 'no-fill',
  lastWidgetId: 100,
  providerNamesByWidgetId: {},
  pendingWidget: null,
  pinRequests: [],
  launchRequests: [],
  isActive: true,
  isFullBrightness: false,
  statusBarStyle: 'light',
  navigationBarStyle: 'light',
  prompt: null,
  notices: [],
};

class Emitter<Args extends unknown[] = [], ReturnValue = unknown> {
  private readonly listeners = new Set<(...args: Args) => ReturnValue>();

  readonly subscribe = (listener: (...args: Args) => ReturnValue): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(...args: Args): ReturnValue[] {
    return [...this.listeners].map((listener) => listener(...args));
  }
}

/** A simulated phone: its state, its events, and what a user can do to it outside Quoin. */
export class FakeDevice {
  readonly store: StoreApi<DeviceState> = createStore(() => INITIAL_STATE);
  readonly getState = this.store.getState;
  readonly setState = this.store.setState;
  readonly events = {
    resume: new Emitter(),
    pause: new Emitter(),
    backPress: new Emitter<[], boolean>(),
    homePress: new Emitter<[HomePressEvent]>(),
    packagesChanged: new Emitter(),
    pendingWidgetChanged: new Emitter(),
    pinRequestQueued: new Emitter(),
    launchRequestQueued: new Emitter(),
    cameraFrame: new Emitter<[CameraDetection[]]>(),
  };

  pauseApp(): void {
    this.setState({ isActive: false });
    this.events.pause.emit();
  }

  resumeApp(): void {
    this.setState({ isActive: true });
    this.events.resume.emit();
  }

  /** Returns whether a prompt or the app consumed the press. */
  pressBack(): boolean {
    const { prompt } = this.getState();
    prompt?.selectOption(null);
    return prompt !== null || this.events.backPress.emit().includes(true);
  }

  pressHome(): void {
    const { prompt, isDefaultHome, isActive } = this.getState();
    prompt?.selectOption(null);
    if (!isDefaultHome) {
      this.showNotice('Opened System Launcher');
      return;
    }
    this.pauseApp();
    this.events.homePress.emit({ wasInForeground: isActive });
    this.resumeApp();
  }

  changePackages(
    changes: Partial<Pick<DeviceState, 'apps' | 'profiles' | 'unlistedPackageNames'>>,
  ): void {
    this.setState(changes);
    this.events.packagesChanged.emit();
  }

  queueLaunchRequest(request: LaunchRequest): void {
    this.setState({ launchRequests: [...this.getState().launchRequests, request] });
    this.events.launchRequestQueued.emit();
  }

  queuePinRequest(shortcut: AppShortcut): void {
    this.setState({ pinRequests: [...this.getState().pinRequests, shortcut] });
    this.events.pinRequestQueued.emit();
  }

  showNotice(notice: string): void {
    this.setState({ notices: [...this.getState().notices, notice] });
  }

  /** Pauses the app under a system dialog. As on Android, the result is applied before it resumes. */
  showPrompt<Value>(
    title: string,
    options: string[],
    applyResult: (option: string | null) => Value,
  ): Promise<Value> {
    this.pauseApp();
    return new Promise((resolve) => {
      const selectOption = (option: string | null): void => {
        this.setState({ prompt: null });
        resolve(applyResult(option));
        this.resumeApp();
      };
      this.setState({ prompt: { title, options, selectOption } });
    });
  }
}
