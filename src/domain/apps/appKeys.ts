import type { AppKey, AppShortcutKey, PackageKey } from '../../types/apps';
import type { WidgetProviderKey } from '../../types/widgets';

export function getPackageId({ profileSerialNumber, packageName }: PackageKey): string {
  return `${profileSerialNumber}/${packageName}`;
}

export function getAppId(app: AppKey): string {
  return `${getPackageId(app)}/${app.activityName}`;
}

export function getProviderId(provider: WidgetProviderKey): string {
  return `${getPackageId(provider)}/${provider.providerName}`;
}

export function getAppShortcutId(shortcut: AppShortcutKey): string {
  return `${getPackageId(shortcut)}/${shortcut.shortcutId}`;
}

export function toPackageKey({ packageName, profileSerialNumber }: PackageKey): PackageKey {
  return { packageName, profileSerialNumber };
}

export function toAppKey(app: AppKey): AppKey {
  return { ...toPackageKey(app), activityName: app.activityName };
}

export function toProviderKey(provider: WidgetProviderKey): WidgetProviderKey {
  return { ...toPackageKey(provider), providerName: provider.providerName };
}

export function toAppShortcutKey(shortcut: AppShortcutKey): AppShortcutKey {
  return { ...toPackageKey(shortcut), shortcutId: shortcut.shortcutId };
}
