import type { SmsPayload } from '../../../types/payloads';
import { parseQuery } from '../syntax/uriText';
import { parsePhoneNumber } from './parsePhone';

/** After the recipients, a colon starts a literal message and `?`, `&` or `;` starts a query. */
const SMS_PATTERN = /^(?:sms|mms)(?:to)?:(?:\/\/)?([^:?&;]*)(:|[?&;]*)([^]*)$/i;

export function parseSms(text: string): SmsPayload | null {
  const match = SMS_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, recipients = '', separator, remainder = ''] = match;
  const message = (separator === ':' ? remainder : parseQuery(remainder).get('body')) || null;
  const phoneNumbers = recipients === '' ? [] : recipients.split(',').map(parsePhoneNumber);
  if (phoneNumbers.includes(null) || (phoneNumbers.length === 0 && message === null)) {
    return null;
  }
  return { contentType: 'sms', phoneNumber: phoneNumbers.join(','), message };
}
