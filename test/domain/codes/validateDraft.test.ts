import fc from 'fast-check';

import { EMPTY_DRAFT } from '../../../src/domain/codes/draft';
import { parsePayload } from '../../../src/domain/codes/parsePayload';
import { validateDraft } from '../../../src/domain/codes/validateDraft';

const validateFields = (type, fields) =>
  validateDraft({ ...EMPTY_DRAFT, ssid: 'Net', password: '12345678', type, ...fields });

describe('rule "Create validation"', () => {
  it.each([
    ['text', { text: 'a'.repeat(1_000) }],
    ['text', { text: '🌻'.repeat(300) + 'a'.repeat(700) }],
    ['text', { text: 'ж'.repeat(1_000) }],
    ['wifi', { ssid: '🌻'.repeat(32), password: 'p'.repeat(63) }],
    ['wifi', { security: 'WEP', password: 'abcde' }],
    ['wifi', { security: 'WEP', password: '0123456789' }],
    ['wifi', { security: 'nopass', password: '' }],
  ])('accepts %s at a limit, case %#', (type, fields) => {
    expect(validateFields(type, fields).errors).toEqual({});
  });

  it.each([
    ['text', 'textLength', 'text', ''],
    ['text', 'textLength', 'text', 'a'.repeat(1_001)],
    ['text', 'payloadTooLong', 'text', '世'.repeat(667)],
    ['url', 'invalidUrl', 'url', 'ftp://example.org'],
    ['url', 'invalidUrl', 'url', 'javascript:alert(1)'],
    ['url', 'invalidUrl', 'url', 'not a link'],
    ['url', 'invalidUrl', 'url', ''],
    ['wifi', 'ssidLength', 'ssid', ''],
    ['wifi', 'ssidLength', 'ssid', 's'.repeat(33)],
    ['wifi', 'wpaPasswordLength', 'password', '1234567'],
    ['wifi', 'wpaPasswordLength', 'password', 'p'.repeat(64)],
    ['phone', 'invalidPhoneNumber', 'phoneNumber', '12+34'],
    ['sms', 'invalidPhoneNumber', 'phoneNumber', 'call me'],
    ['email', 'invalidEmailAddress', 'emailAddress', 'name@example'],
    ['email', 'invalidEmailAddress', 'emailAddress', 'a b@example.org'],
  ])('refuses %s with %s, case %#', (type, error, field, value) => {
    expect(validateFields(type, { [field]: value })).toEqual({
      errors: { [field]: error },
      rawValue: null,
    });
  });

  it('refuses a 10-character WEP key that is not hexadecimal', () => {
    expect(validateFields('wifi', { security: 'WEP', password: 'zzzzzzzzzz' }).errors).toEqual({
      password: 'invalidWepKey',
    });
  });

  it.each([
    ['url', { url: ' example.org\n' }, 'https://example.org'],
    ['url', { url: 'example.org:8080/a' }, 'https://example.org:8080/a'],
    ['url', { url: 'HTTP://Example.org' }, 'HTTP://Example.org'],
    ['phone', { phoneNumber: '\u202A+1 (202) 555‑01.42\u202C' }, 'tel:+12025550142'],
    ['email', { emailAddress: ' a+b@example.org ' }, 'mailto:a+b@example.org'],
  ])('encodes the %s input %j', (type, fields, rawValue) => {
    expect(validateFields(type, fields).rawValue).toBe(rawValue);
  });
});

describe('rule "Wi-Fi encoding"', () => {
  it('escapes each special character', () => {
    expect(validateFields('wifi', { ssid: '\\;,:"', hidden: true }).rawValue).toBe(
      'WIFI:T:WPA;S:\\\\\\;\\,\\:\\";P:12345678;H:true;;',
    );
  });

  it('leaves a typed password out of an open network', () => {
    expect(validateFields('wifi', { security: 'nopass' }).rawValue).toBe(
      'WIFI:T:nopass;S:Net;P:;H:false;;',
    );
  });
});

describe('parsing an encoded form returns its fields', () => {
  const unit = fc.constantFrom(...'\\;,:" aZ0%&?=+#é世🌻');
  const createText = (minLength, maxLength) =>
    fc.string({ unit, minLength, maxLength, size: 'max' });
  const multilineText = fc
    .array(createText(1, 20), { minLength: 1, maxLength: 3 })
    .map((lines) => lines.join('\n'));
  const phoneNumber = fc.stringMatching(/^\+?\d{1,15}$/);

  it.each([
    [
      'wifi',
      {
        ssid: createText(1, 32),
        security: fc.constant('WPA'),
        password: createText(8, 63),
        hidden: fc.boolean(),
      },
    ],
    [
      'email',
      {
        emailAddress: fc.stringMatching(/^[a-z0-9+%&?#='_-]{1,12}@example\.org$/),
        subject: createText(1, 30),
        body: multilineText,
      },
    ],
    ['phone', { phoneNumber }],
    ['sms', { phoneNumber, message: multilineText }],
  ])('for %s', (contentType, fieldArbitraries) => {
    fc.assert(
      fc.property(fc.record(fieldArbitraries), (fields) => {
        expect(parsePayload(validateFields(contentType, fields).rawValue, 'QR_CODE')).toEqual({
          contentType,
          ...fields,
        });
      }),
      { numRuns: 500 },
    );
  });
});
