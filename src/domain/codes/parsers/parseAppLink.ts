import type { AppLinkPayload } from '../../../types/payloads';

/** These schemes run code, read local data or address a component directly, and are never opened. */
const BLOCKED_SCHEMES = new Set([
  'about',
  'android-app',
  'blob',
  'content',
  'data',
  'file',
  'intent',
  'jar',
  'javascript',
  'vbscript',
  'view-source',
]);
/** These schemes have their own parser, so a value that reaches this one is malformed. */
const RESERVED_SCHEMES = new Set([
  'geo',
  'http',
  'https',
  'mailto',
  'mms',
  'mmsto',
  'sms',
  'smsto',
  'tel',
  'wifi',
]);
/** Without `//`, a URI looks like a label such as `SN:4471`, so only known schemes count. */
const SCHEMES_WITHOUT_AUTHORITY = new Set([
  'bitcoin',
  'bitcoincash',
  'dogecoin',
  'ethereum',
  'fido',
  'lightning',
  'litecoin',
  'lpa',
  'magnet',
  'matrix',
  'monero',
  'nostr',
  'sip',
  'sips',
  'skype',
  'solana',
  'spotify',
  'wc',
  'xmpp',
]);

export function parseAppLink(text: string): AppLinkPayload | null {
  const [, schemeText, remainder = ''] =
    /^([a-z][a-z\d+.-]+):(\S[^\r\n]{2,})$/i.exec(text.trim()) ?? [];
  const scheme = schemeText?.toLowerCase();
  if (scheme === undefined || BLOCKED_SCHEMES.has(scheme) || RESERVED_SCHEMES.has(scheme)) {
    return null;
  }
  if (!remainder.startsWith('//') && !SCHEMES_WITHOUT_AUTHORITY.has(scheme)) {
    return null;
  }
  // Android matches schemes case-sensitively, and apps declare them in lower case.
  return { contentType: 'appLink', scheme, uri: `${scheme}:${remainder}` };
}
