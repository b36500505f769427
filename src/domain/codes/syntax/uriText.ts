import { URLSearchParams } from 'whatwg-url-minimum';

import { splitOnce } from '../../../utils/text';

/** Returns the text after `prefix`, or null when `text` does not match it. */
export function stripPrefix(text: string, prefix: RegExp): string | null {
  return prefix.test(text) ? text.replace(prefix, '') : null;
}

/** Decodes percent escapes as UTF-8. A malformed escape and a plus sign stay as they are. */
export function decodePercentEscapes(text: string): string {
  return (
    new URLSearchParams(`value=${text.replace(/[&+]/g, encodeURIComponent)}`).get('value') ?? ''
  );
}

/** Like `encodeURIComponent`, but replaces the lone surrogates on which that throws. */
export function encodeUriPart(text: string): string {
  return encodeURIComponent(text.replace(/\p{Cs}/gu, '\uFFFD'));
}

/** Parses `a=1&b=2` into a map with lower-case keys. A plus sign is not a space. */
export function parseQuery(query: string): Map<string, string> {
  return new Map(
    query.split('&').map((parameter) => {
      const [key, value] = splitOnce(parameter, '=');
      return [key.toLowerCase(), decodePercentEscapes(value)];
    }),
  );
}

/** Returns `?a=1&b=2` for the parameters that have a value, or an empty string when none has. */
export function formatQuery(parameters: Record<string, string | null>): string {
  const pairs = Object.entries(parameters).flatMap(([key, value]) =>
    value ? `${key}=${encodeUriPart(value)}` : [],
  );
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}
