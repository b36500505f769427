import type { CodeRecord } from '../../types/codes';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { decodePercentEscapes } from './syntax/uriText';

/** Returns the text that History searches: the label, the value and the value as it is displayed. */
export function getRecordSearchText({ label, rawValue }: CodeRecord): string {
  const decodedValue = rawValue.includes('%') ? decodePercentEscapes(rawValue) : null;
  // A normalized query has no line break, so it cannot match across two parts.
  return [label, rawValue, decodedValue]
    .filter((part) => part !== null)
    .map(normalizeSearchText)
    .join('\n');
}
