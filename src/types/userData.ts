import type { AppKey } from './apps';
import type { CodeRecord, Counters } from './codes';
import type { Layout } from './layout';
import type { Settings } from './settings';

/** Everything that the user made, which is what a backup holds. */
export interface UserData {
  layout: Layout;
  settings: Settings;
  hiddenApps: AppKey[];
  records: CodeRecord[];
  counters: Counters;
}
