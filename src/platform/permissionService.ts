import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';

import type { PermissionService, PermissionState } from '../services/PermissionService';
import { callNative } from './callNative';

/** From this API level, an app adds its own images to the gallery without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

async function checkCamera(): Promise<PermissionState> {
  const status = await check(PERMISSIONS.ANDROID.CAMERA);
  if (status === 'granted') {
    return 'granted';
  }
  // The library's `denied` means "not granted, and possibly requestable".
  return status === 'denied' ? 'undetermined' : 'denied';
}

async function requestPermissions(permissions: Permission[]): Promise<PermissionState> {
  const statuses = await requestMultiple(permissions);
  return permissions.every((name) => statuses[name] === 'granted') ? 'granted' : 'denied';
}

async function requestMedia(): Promise<PermissionState> {
  if (Number(Platform.Version) >= SCOPED_STORAGE_API_LEVEL) {
    return 'granted';
  }
  // One prompt covers both. camera-roll reads the image's MediaStore row after saving it.
  const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PERMISSIONS.ANDROID;
  return requestPermissions([WRITE_EXTERNAL_STORAGE, READ_EXTERNAL_STORAGE]);
}

export const permissionService: PermissionService = {
  checkCamera: () => callNative(checkCamera),
  requestCamera: () => callNative(() => requestPermissions([PERMISSIONS.ANDROID.CAMERA])),
  requestMedia: () => callNative(requestMedia),
  openAppSettings: () => callNative(() => openSettings('application')),
};
