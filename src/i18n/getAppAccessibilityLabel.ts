import type { TFunction } from 'i18next';

import type { InstalledApp } from '../types/apps';

/** Says in words what the work badge and the dimmed icon show. */
export function getAppAccessibilityLabel(app: InstalledApp, t: TFunction): string {
  const label = app.isWorkProfile ? t('apps.workLabel', { label: app.label }) : app.label;
  return app.isAvailable ? label : t('apps.unavailableLabel', { label });
}
