import type { CodeFormat } from '../../types/codes';
import type { Payload } from '../../types/payloads';
import { trimTrailingLineEnds } from '../../utils/text';
import { parseAppLink } from './parsers/parseAppLink';
import { parseContact } from './parsers/parseContact';
import { parseEmail } from './parsers/parseEmail';
import { parseEvent } from './parsers/parseEvent';
import { parseGeo } from './parsers/parseGeo';
import { parsePhone } from './parsers/parsePhone';
import { parseProduct } from './parsers/parseProduct';
import { parseSms } from './parsers/parseSms';
import { parseUrl } from './parsers/parseUrl';
import { parseWifi } from './parsers/parseWifi';

/** Parses a decoded value. It never throws: a value that no parser accepts is text. */
export function parsePayload(rawValue: string, format: CodeFormat): Payload {
  // trimStart also removes a byte order mark. Trailing spaces can be part of a password.
  const text = trimTrailingLineEnds(rawValue.trimStart());
  return (
    parseProduct(text, format) ??
    parseWifi(text) ??
    parseContact(text) ??
    parseEvent(text) ??
    parseGeo(text) ??
    parsePhone(text) ??
    parseSms(text) ??
    parseEmail(text) ??
    parseUrl(text) ??
    parseAppLink(text) ?? { contentType: 'text', text }
  );
}
