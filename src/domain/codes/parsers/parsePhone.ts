import type { PhonePayload } from '../../../types/payloads';
import { splitOnce } from '../../../utils/text';
import { decodePercentEscapes, stripPrefix } from '../syntax/uriText';

/** Returns the number without visual separators, or null when `text` is not a dialable number. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = decodePercentEscapes(text)
    .replace(/\s/g, '')
    // The trunk prefix in "+44 (0) 20" is not dialed after a country code.
    .replace(/^(\+\d+)\(0\)/, '$1')
    .replace(/[().\-/]/g, '');
  return /^\+?[*#]*\d[\d*#,]*$/.test(phoneNumber) ? phoneNumber : null;
}

export function parsePhone(text: string): PhonePayload | null {
  const body = stripPrefix(text, /^tel:(\/\/)?/i);
  if (body === null) {
    return null;
  }
  const [numberText, parameters] = splitOnce(body, ';');
  const extension = /(?:^|;)ext=(\d+)/i.exec(parameters)?.[1];
  // A dialer reads a comma as a pause before the extension.
  const phoneNumber = parsePhoneNumber(extension ? `${numberText},${extension}` : numberText);
  return phoneNumber === null ? null : { contentType: 'phone', phoneNumber };
}
