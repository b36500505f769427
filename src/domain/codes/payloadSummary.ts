import type { AppLinkPayload, Payload } from '../../types/payloads';
import { getContactName } from './parsers/parseContact';
import { decodePercentEscapes } from './syntax/uriText';
import { getUrlDetails } from './urlDetails';

const MAX_TITLE_LENGTH = 80;
/** Finds a Wi-Fi or one-time-password payload, also one that is malformed or inside other text. */
const SECRET_MARKER_PATTERN = /WIFI:(?=\s*[A-Z]\w{0,2}:)|otpauth(?:-migration)?:/i;

/** Returns whether the payload holds a password or a one-time-password secret. */
export function containsSecret(payload: Payload): boolean {
  switch (payload.contentType) {
    case 'wifi':
      return payload.password !== null;
    case 'url':
      return getUrlDetails(payload).hasPassword;
    case 'appLink':
      return SECRET_MARKER_PATTERN.test(payload.uri);
    case 'text':
      return SECRET_MARKER_PATTERN.test(payload.text);
    default:
      return false;
  }
}

/** Any other part of an app link can hold a credential. */
function getAppLinkName({ scheme, uri }: AppLinkPayload): string {
  const accountLabel = /^otpauth:\/\/[ht]otp\/([^?#&=]+)\?/i.exec(uri)?.[1];
  return accountLabel === undefined ? scheme : decodePercentEscapes(accountLabel);
}

function getPrimaryValue(payload: Payload): string {
  switch (payload.contentType) {
    case 'text':
      return payload.text;
    case 'url':
      return payload.hostname + getUrlDetails(payload).path;
    case 'wifi':
      return payload.ssid;
    case 'email':
      return payload.emailAddress || (payload.subject ?? '');
    case 'phone':
    case 'sms':
      return payload.phoneNumber;
    case 'product':
      return payload.gtin;
    case 'contact':
      return getContactName(payload) ?? '';
    case 'event':
      return payload.title ?? '';
    case 'geo':
      return payload.query ?? `${payload.latitude}, ${payload.longitude}`;
    case 'appLink':
      return getAppLinkName(payload);
  }
}

function redactSecret(text: string): string {
  const marker = SECRET_MARKER_PATTERN.exec(text);
  return marker === null ? text : `${text.slice(0, marker.index + marker[0].length)}…`;
}

/** Returns one short line that identifies the payload and holds no secret. It can be empty. */
export function summarizePayload(payload: Payload): string {
  const line = redactSecret(getPrimaryValue(payload))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  // A code point takes at most two code units.
  const codePoints = [...line.slice(0, 2 * MAX_TITLE_LENGTH + 1)];
  return codePoints.length > MAX_TITLE_LENGTH
    ? `${codePoints.slice(0, MAX_TITLE_LENGTH).join('')}…`
    : line;
}
