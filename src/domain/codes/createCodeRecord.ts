import type { CodeFormat, CodeRecord, CodeSource, DecodedCode } from '../../types/codes';
import { createId } from '../../utils/createId';
import { parsePayload } from './parsePayload';

export interface CodeRecordInput {
  source: CodeSource;
  format: CodeFormat;
  rawValue: string;
  label?: string;
}

/** Returns the code's text, or an empty string when it holds only binary data. */
export function getDecodedValue(code: DecodedCode): string {
  return code.rawValue || code.displayValue || '';
}

export function createCodeRecord(
  { source, format, rawValue, label }: CodeRecordInput,
  createdAt: number,
): CodeRecord {
  return {
    id: createId(),
    origin: source === 'form' ? 'created' : 'scanned',
    source,
    format,
    contentType: parsePayload(rawValue, format).contentType,
    rawValue,
    label: label?.trim() || null,
    createdAt,
  };
}
