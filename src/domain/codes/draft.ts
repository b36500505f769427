import { parseHttpUrl } from './parsers/parseUrl';

export const DRAFT_TYPES = ['text', 'url', 'wifi', 'email', 'phone', 'sms'] as const;
export type DraftType = (typeof DRAFT_TYPES)[number];

export const DRAFT_SECURITY_TYPES = ['WPA', 'WEP', 'nopass'] as const;

export type DraftTextField =
  | 'text'
  | 'url'
  | 'ssid'
  | 'password'
  | 'emailAddress'
  | 'subject'
  | 'body'
  | 'phoneNumber'
  | 'message'
  | 'label';

/** The text fields that each type encodes. */
export const PAYLOAD_FIELDS: Record<DraftType, DraftTextField[]> = {
  text: ['text'],
  url: ['url'],
  wifi: ['ssid', 'password'],
  email: ['emailAddress', 'subject', 'body'],
  phone: ['phoneNumber'],
  sms: ['phoneNumber', 'message'],
};

/** The fields of every type together, so that a change of type loses none of them. */
export interface Draft extends Record<DraftTextField, string> {
  type: DraftType;
  security: (typeof DRAFT_SECURITY_TYPES)[number];
  hidden: boolean;
}

export const EMPTY_DRAFT: Draft = {
  type: 'text',
  text: '',
  url: '',
  ssid: '',
  security: 'WPA',
  password: '',
  hidden: false,
  emailAddress: '',
  subject: '',
  body: '',
  phoneNumber: '',
  message: '',
  label: '',
};

/** Returns the fields that text from another app fills in. */
export function getSharedTextFields(sharedText: string): Partial<Draft> {
  const trimmedText = sharedText.trim();
  const isLink = !/\s/.test(trimmedText) && parseHttpUrl(trimmedText) !== null;
  return isLink ? { type: 'url', url: trimmedText } : { type: 'text', text: sharedText };
}
