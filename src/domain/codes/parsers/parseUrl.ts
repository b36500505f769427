import { URL } from 'whatwg-url-minimum';

import type { UrlPayload } from '../../../types/payloads';
import { splitOnce } from '../../../utils/text';
import { getFieldValue, parseFieldList } from '../syntax/fieldList';
import { stripPrefix } from '../syntax/uriText';

/** A colon that is followed by a port number does not end a scheme. */
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
/**
 * Without a scheme, a file name or a version looks like a host. These forms are unambiguous:
 * a `www.` prefix, a common top-level domain, or a host that a path follows.
 */
const SCHEMELESS_URL_PATTERNS = [
  /^www\.[^\s@/?#]+\.[^\s@/?#.]+(?:[/?#]\S*)?$/i,
  /^(?:[a-z\d-]+\.)+(?:com|org|net|edu|gov|info|io|(?:com?|org)\.[a-z]{2})(?::\d+)?(?:[?#]\S*)?$/i,
  /^(?:[a-z\d-]+\.)+[a-z]{2,}(?::\d+)?\/\S*$/i,
];

export function addMissingScheme(address: string): string {
  return SCHEME_PATTERN.test(address) ? address : `https://${address}`;
}

/** Parses an absolute http or https URL. */
export function parseHttpUrl(address: string): UrlPayload | null {
  // The URL parser deletes line breaks and tabs, which would join a link to the text after it.
  const url = /^https?:\/\/[^\r\n\t]+$/i.test(address) ? URL.parse(address) : null;
  return url === null ? null : { contentType: 'url', url: url.href, hostname: url.hostname };
}

/** Returns the address inside a `MEBKM:` or `URLTO:[title:]` wrapper. */
function unwrapBookmark(text: string): string | null {
  const fields = parseFieldList(text, /^MEBKM:/i);
  if (fields !== null) {
    return getFieldValue(fields, 'URL');
  }
  const body = stripPrefix(text, /^URLTO:/i);
  if (body === null) {
    return null;
  }
  const [, afterTitle] = splitOnce(body, ':');
  const hasTitle = afterTitle !== '' && !/^(\/\/|\d+(\/|$))/.test(afterTitle);
  return hasTitle ? afterTitle : body;
}

export function parseUrl(text: string): UrlPayload | null {
  const bookmarkAddress = unwrapBookmark(text);
  const address = (bookmarkAddress ?? text).trim();
  const mayOmitScheme =
    bookmarkAddress !== null || SCHEMELESS_URL_PATTERNS.some((pattern) => pattern.test(address));
  return parseHttpUrl(mayOmitScheme ? addMissingScheme(address) : address);
}
