import type { EmailPayload, GeoPayload, PhonePayload, SmsPayload } from '../../types/payloads';
import { encodeUriPart, formatQuery } from './syntax/uriText';

/** Encodes a list of addresses or numbers, keeping the characters that give it its structure. */
function encodeRecipients(recipients: string): string {
  return recipients.replace(/[^@,+]+/g, encodeUriPart);
}

export function createDialUri({ phoneNumber }: Pick<PhonePayload, 'phoneNumber'>): string {
  return `tel:${encodeRecipients(phoneNumber)}`;
}

export function createMailUri({
  emailAddress,
  subject,
  body,
}: Omit<EmailPayload, 'contentType'>): string {
  return `mailto:${encodeRecipients(emailAddress)}${formatQuery({ subject, body })}`;
}

export function createSmsUri({ phoneNumber, message }: SmsPayload): string {
  return `sms:${encodeRecipients(phoneNumber)}${formatQuery({ body: message })}`;
}

export function createMapUri({ latitude, longitude, query }: GeoPayload): string {
  const coordinates = `${latitude},${longitude}`;
  // Without a query, a map app centers on the coordinates but shows no marker.
  return `geo:${coordinates}?q=${query === null ? coordinates : encodeUriPart(query)}`;
}
