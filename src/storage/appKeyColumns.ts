import type { AppKey } from '../types/apps';
import type { SqlValue } from './SqlDriver';

export const APP_KEY_COLUMNS = ['package_name', 'profile_serial_number', 'activity_name'];

export const APP_KEY_SELECTION = `package_name AS packageName,
  profile_serial_number AS profileSerialNumber, activity_name AS activityName`;

export function toAppKeyValues(app: AppKey): SqlValue[] {
  return [app.packageName, app.profileSerialNumber, app.activityName];
}
