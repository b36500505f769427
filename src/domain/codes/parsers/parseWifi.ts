import type { WifiPayload, WifiSecurity } from '../../../types/payloads';
import {
  getEscapedValue,
  getFieldValues,
  parseFieldList,
  unescapeFieldValue,
} from '../syntax/fieldList';

/** Unescaped quotes around a value mark it as text, not hexadecimal, and are not part of it. */
function unquoteValue(escapedValue: string): string {
  return unescapeFieldValue(/^"((?:[^\\]|\\[^])*)"$/.exec(escapedValue)?.[1] ?? escapedValue);
}

function parseSecurity(type: string, hasPassword: boolean): WifiSecurity {
  if (/EAP|ENTERPRISE|802\.?1X/i.test(type)) {
    return 'EAP';
  }
  // A mixed WPA2 and WPA3 network accepts WPA2, which every phone supports.
  if (/WPA(?!3)/i.test(type)) {
    return 'WPA';
  }
  if (/SAE|WPA3/i.test(type)) {
    return 'SAE';
  }
  if (/WEP/i.test(type)) {
    return 'WEP';
  }
  return hasPassword && !/NOPASS|NONE|OPEN/i.test(type) ? 'WPA' : 'nopass';
}

export function parseWifi(text: string): WifiPayload | null {
  const fields = parseFieldList(text, /^WIFI:/i);
  if (fields === null) {
    return null;
  }
  const ssid = unquoteValue(getEscapedValue(fields, 'S'));
  if (ssid === '') {
    return null;
  }
  const password = unquoteValue(getEscapedValue(fields, 'P'));
  const security = parseSecurity(getEscapedValue(fields, 'T'), password !== '');
  return {
    contentType: 'wifi',
    ssid,
    security,
    password: security === 'nopass' || password === '' ? null : password,
    hidden: getFieldValues(fields, 'H').some((value) => /^(true|yes|1)$/i.test(value.trim())),
  };
}
