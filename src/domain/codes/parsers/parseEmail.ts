import type { EmailPayload } from '../../../types/payloads';
import { joinNonBlank, splitOnce } from '../../../utils/text';
import { getFieldValue, getFieldValues, parseFieldList } from '../syntax/fieldList';
import { decodePercentEscapes, parseQuery, stripPrefix } from '../syntax/uriText';

const LOCAL_PART_PATTERN = /^[^\s\p{C}@.,;:"()<>[\]\\/]+(?:\.[^\s\p{C}@.,;:"()<>[\]\\/]+)*$/u;
const DOMAIN_PATTERN = /^(?:[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

export function isEmailAddress(text: string): boolean {
  const [localPart, domain] = splitOnce(text, '@');
  return DOMAIN_PATTERN.test(domain) && LOCAL_PART_PATTERN.test(localPart);
}

function createEmailPayload(
  recipients: string,
  subject?: string | null,
  body?: string | null,
): EmailPayload | null {
  const emailAddress = joinNonBlank(recipients.split(/[,;]/), ',');
  const isValid =
    emailAddress === '' ? Boolean(subject || body) : emailAddress.split(',').every(isEmailAddress);
  return isValid
    ? { contentType: 'email', emailAddress, subject: subject || null, body: body || null }
    : null;
}

export function parseEmail(text: string): EmailPayload | null {
  const mailtoBody = stripPrefix(text.trim(), /^mailto:(\/\/)?/i);
  if (mailtoBody !== null) {
    const [path, queryText] = splitOnce(mailtoBody, '?');
    const query = parseQuery(queryText);
    const recipients = joinNonBlank([decodePercentEscapes(path), query.get('to')], ',');
    return createEmailPayload(recipients, query.get('subject'), query.get('body'));
  }
  const fields = parseFieldList(text, /^MATMSG:/i);
  if (fields !== null) {
    const recipients = getFieldValues(fields, 'TO').join(',');
    return createEmailPayload(
      recipients,
      getFieldValue(fields, 'SUB'),
      getFieldValue(fields, 'BODY'),
    );
  }
  const smtpBody = stripPrefix(text, /^SMTP:/i);
  if (smtpBody !== null) {
    const [recipients, message] = splitOnce(smtpBody, ':');
    return createEmailPayload(recipients, ...splitOnce(message, ':'));
  }
  return isEmailAddress(text.trim()) ? createEmailPayload(text) : null;
}
