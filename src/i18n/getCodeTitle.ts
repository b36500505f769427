import type { TFunction } from 'i18next';

import { parsePayload } from '../domain/codes/parsePayload';
import { summarizePayload } from '../domain/codes/payloadSummary';
import type { CodeRecord } from '../types/codes';

/** Returns the label, or else a summary of the value. It is never empty and holds no secret. */
export function getCodeTitle(
  { label, rawValue, format }: Pick<CodeRecord, 'label' | 'rawValue' | 'format'>,
  t: TFunction,
): string {
  if (label) {
    return label;
  }
  if (rawValue === '') {
    return t('codes.binary.title');
  }
  const payload = parsePayload(rawValue, format);
  return summarizePayload(payload) || t(`codes.types.${payload.contentType}`);
}
