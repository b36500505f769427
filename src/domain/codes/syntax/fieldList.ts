import { splitOnce } from '../../../utils/text';
import { stripPrefix } from './uriText';

/** The `KEY:value;KEY:value;;` syntax of WIFI, MECARD, MATMSG and MEBKM. */
export type FieldList = { key: string; escapedValue: string }[];

/** Splits at each `separator` that no backslash escapes. The parts keep their escapes. */
export function splitUnescaped(text: string, separator: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] === '\\') {
      index += 1;
    } else if (text[index] === separator) {
      parts.push(text.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  return [...parts, text.slice(startIndex)];
}

export function escapeFieldValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** A backslash before any other character is literal, because many generators do not escape it. */
export function unescapeFieldValue(escapedValue: string): string {
  return escapedValue.replace(/\\([\\;,:"])/g, '$1');
}

/** Parses the fields after `prefix`, with upper-case keys. Returns null without the prefix. */
export function parseFieldList(text: string, prefix: RegExp): FieldList | null {
  const body = stripPrefix(text, prefix);
  if (body === null) {
    return null;
  }
  return splitUnescaped(body, ';').map((field) => {
    const [key, escapedValue] = splitOnce(field, ':');
    return { key: key.trim().toUpperCase(), escapedValue };
  });
}

export function getEscapedValue(fields: FieldList, key: string): string {
  return fields.find((field) => field.key === key)?.escapedValue ?? '';
}

/** Returns every non-empty value of `key`. */
export function getFieldValues(fields: FieldList, key: string): string[] {
  return fields
    .filter((field) => field.key === key && field.escapedValue !== '')
    .map((field) => unescapeFieldValue(field.escapedValue));
}

export function getFieldValue(fields: FieldList, key: string): string | null {
  return getFieldValues(fields, key)[0] ?? null;
}
