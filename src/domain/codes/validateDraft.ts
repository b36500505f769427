import { MAX_PAYLOAD_BYTE_COUNT } from '../../constants/codes';
import { countCodePoints, exceedsByteLimit } from '../../utils/text';
import { PAYLOAD_FIELDS, type Draft, type DraftTextField } from './draft';
import { encodeDraft, normalizePhoneNumber } from './encodeDraft';
import { isEmailAddress } from './parsers/parseEmail';
import { addMissingScheme, parseHttpUrl } from './parsers/parseUrl';

export type DraftError =
  | 'textLength'
  | 'invalidUrl'
  | 'ssidLength'
  | 'wpaPasswordLength'
  | 'invalidWepKey'
  | 'invalidEmailAddress'
  | 'invalidPhoneNumber'
  | 'payloadTooLong';

export type DraftErrors = Partial<Record<DraftTextField, DraftError>>;

export interface DraftValidation {
  errors: DraftErrors;
  /** The payload to encode. Null when there is an error. */
  rawValue: string | null;
}

function hasLengthBetween(text: string, minimum: number, maximum: number): boolean {
  const length = countCodePoints(text);
  return length >= minimum && length <= maximum;
}

function isWepKey(key: string): boolean {
  return [5, 13].includes(countCodePoints(key)) || /^([\da-f]{10}|[\da-f]{26})$/i.test(key);
}

function validateWifi({ ssid, security, password }: Draft): DraftErrors {
  const errors: DraftErrors = {};
  if (!hasLengthBetween(ssid, 1, 32)) {
    errors.ssid = 'ssidLength';
  }
  if (security === 'WPA' && !hasLengthBetween(password, 8, 63)) {
    errors.password = 'wpaPasswordLength';
  }
  if (security === 'WEP' && !isWepKey(password)) {
    errors.password = 'invalidWepKey';
  }
  return errors;
}

function validateFields(draft: Draft): DraftErrors {
  switch (draft.type) {
    case 'text':
      return draft.text.trim() !== '' && hasLengthBetween(draft.text, 1, 1_000)
        ? {}
        : { text: 'textLength' };
    case 'url':
      return parseHttpUrl(addMissingScheme(draft.url.trim())) === null ? { url: 'invalidUrl' } : {};
    case 'wifi':
      return validateWifi(draft);
    case 'email':
      return isEmailAddress(draft.emailAddress.trim())
        ? {}
        : { emailAddress: 'invalidEmailAddress' };
    case 'phone':
    case 'sms':
      return /^\+?\d+$/.test(normalizePhoneNumber(draft.phoneNumber))
        ? {}
        : { phoneNumber: 'invalidPhoneNumber' };
  }
}

function findLongestField(draft: Draft): DraftTextField {
  return PAYLOAD_FIELDS[draft.type].reduce((longest, field) =>
    draft[field].length > draft[longest].length ? field : longest,
  );
}

export function validateDraft(draft: Draft): DraftValidation {
  const rawValue = encodeDraft(draft);
  const errors: DraftErrors = exceedsByteLimit(rawValue, MAX_PAYLOAD_BYTE_COUNT)
    ? { [findLongestField(draft)]: 'payloadTooLong' }
    : validateFields(draft);
  return { errors, rawValue: Object.keys(errors).length === 0 ? rawValue : null };
}

/** Returns whether Quoin can draw `rawValue` as a QR code. */
export function isEncodable(rawValue: string): boolean {
  return rawValue !== '' && !exceedsByteLimit(rawValue, MAX_PAYLOAD_BYTE_COUNT);
}
