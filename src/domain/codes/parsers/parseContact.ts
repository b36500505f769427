import type { ContactPayload } from '../../../types/payloads';
import { joinNonBlank } from '../../../utils/text';
import {
  getComponents,
  getTextValue,
  getTextValues,
  parseContentLines,
} from '../syntax/contentLines';
import {
  getEscapedValue,
  getFieldValue,
  getFieldValues,
  parseFieldList,
  splitUnescaped,
  unescapeFieldValue,
} from '../syntax/fieldList';

function parseVCard(text: string): ContactPayload | null {
  if (!/^BEGIN: ?VCARD/i.test(text)) {
    return null;
  }
  const lines = parseContentLines(text);
  const [familyName, givenName, middleName, prefix, suffix] = getComponents(lines, 'N');
  const structuredName = joinNonBlank([prefix, givenName, middleName, familyName, suffix], ' ');
  return {
    contentType: 'contact',
    name: getTextValue(lines, 'FN') ?? (structuredName || null),
    organization: joinNonBlank(getComponents(lines, 'ORG'), ', ') || null,
    jobTitle: getTextValue(lines, 'TITLE'),
    phoneNumbers: getTextValues(lines, 'TEL').map((value) => value.replace(/^tel:/i, '')),
    emailAddresses: getTextValues(lines, 'EMAIL').map((value) => value.replace(/^mailto:/i, '')),
    postalAddress: joinNonBlank(getComponents(lines, 'ADR'), ', ') || null,
    website: getTextValue(lines, 'URL'),
    note: getTextValue(lines, 'NOTE'),
  };
}

function parseMeCard(text: string): ContactPayload | null {
  const fields = parseFieldList(text, /^MECARD:/i);
  if (fields === null) {
    return null;
  }
  const [familyName, ...givenNames] = splitUnescaped(getEscapedValue(fields, 'N'), ',').map(
    unescapeFieldValue,
  );
  return {
    contentType: 'contact',
    name: joinNonBlank([...givenNames, familyName], ' ') || null,
    organization: getFieldValue(fields, 'ORG'),
    jobTitle: getFieldValue(fields, 'TITLE'),
    phoneNumbers: getFieldValues(fields, 'TEL'),
    emailAddresses: getFieldValues(fields, 'EMAIL'),
    postalAddress: joinNonBlank(getFieldValue(fields, 'ADR')?.split(',') ?? [], ', ') || null,
    website: getFieldValue(fields, 'URL'),
    note: getFieldValue(fields, 'NOTE'),
  };
}

function parseBizCard(text: string): ContactPayload | null {
  const fields = parseFieldList(text, /^BIZCARD:/i);
  if (fields === null) {
    return null;
  }
  return {
    contentType: 'contact',
    name: joinNonBlank([getFieldValue(fields, 'N'), getFieldValue(fields, 'X')], ' ') || null,
    organization: getFieldValue(fields, 'C'),
    jobTitle: getFieldValue(fields, 'T'),
    phoneNumbers: ['B', 'M', 'F'].flatMap((key) => getFieldValues(fields, key)),
    emailAddresses: getFieldValues(fields, 'E'),
    postalAddress: getFieldValue(fields, 'A'),
    website: null,
    note: null,
  };
}

/** Returns the best text to identify `contact` by, or null when it has none. */
export function getContactName(contact: ContactPayload): string | null {
  return (
    contact.name ??
    contact.organization ??
    contact.phoneNumbers[0] ??
    contact.emailAddresses[0] ??
    null
  );
}

export function parseContact(text: string): ContactPayload | null {
  const contact = parseVCard(text) ?? parseMeCard(text) ?? parseBizCard(text);
  return contact !== null && getContactName(contact) !== null ? contact : null;
}
