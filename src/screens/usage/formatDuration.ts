import type { TFunction } from 'i18next';

import { HOUR_MS, MINUTE_MS } from '../../constants/timing';

export function formatDuration(durationMs: number, t: TFunction): string {
  if (durationMs > 0 && durationMs < MINUTE_MS) {
    return t('usage.duration.seconds', { seconds: Math.max(1, Math.floor(durationMs / 1000)) });
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return hours === 0
    ? t('usage.duration.minutes', { minutes })
    : t('usage.duration.hoursAndMinutes', { hours, minutes });
}
