import { trimTrailingLineEnds } from '../../utils/text';
import { createDialUri, createMailUri } from './actionUris';
import type { Draft } from './draft';
import { addMissingScheme } from './parsers/parseUrl';
import { escapeFieldValue } from './syntax/fieldList';

/** Removes spaces, dots, dashes, parentheses and the direction marks that a pasted number has. */
export function normalizePhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/[\s.()\p{Pd}\p{Cf}]/gu, '');
}

function encodeWifi({ ssid, security, password, hidden }: Draft): string {
  const escapedPassword = security === 'nopass' ? '' : escapeFieldValue(password);
  return `WIFI:T:${security};S:${escapeFieldValue(ssid)};P:${escapedPassword};H:${hidden};;`;
}

/** Returns the QR payload for the draft's current type. It does not validate the fields. */
export function encodeDraft(draft: Draft): string {
  switch (draft.type) {
    case 'text':
      return draft.text;
    case 'url':
      return addMissingScheme(draft.url.trim());
    case 'wifi':
      return encodeWifi(draft);
    case 'email':
      return createMailUri({ ...draft, emailAddress: draft.emailAddress.trim() });
    case 'phone':
      return createDialUri({ phoneNumber: normalizePhoneNumber(draft.phoneNumber) });
    case 'sms':
      return `SMSTO:${normalizePhoneNumber(draft.phoneNumber)}:${trimTrailingLineEnds(draft.message)}`;
  }
}
