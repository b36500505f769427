import fc from 'fast-check';

import { parsePayload } from '../../../src/domain/codes/parsePayload';
import { summarizePayload } from '../../../src/domain/codes/payloadSummary';
import { CODE_FORMATS, CONTENT_TYPES } from '../../../src/types/codes';
import scanCases from '../../fixtures/scan-cases.json';

const parseQr = (rawValue) => parsePayload(rawValue, 'QR_CODE');
const createEvent = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\n');

describe('parsePayload', () => {
  it.each(scanCases)('parses the model-labelled case $id', ({ rawValue, format, expected }) => {
    expect(parsePayload(rawValue, format)).toMatchObject(expected);
  });

  it('gives every case the same result with a byte order mark, indentation and a line end', () => {
    for (const { rawValue, format } of scanCases) {
      expect(parsePayload(`\uFEFF  ${rawValue}\r\n`, format)).toEqual(
        parsePayload(rawValue, format),
      );
    }
  });

  it.each([
    ['WIFI:S:Cafe;P:espresso1;;', { security: 'WPA', password: 'espresso1' }],
    ['WIFI:T:WPA2/WPA3;S:Mixed;P:12345678;;', { security: 'WPA' }],
    ['WIFI:T:WPA3-SAE;S:New;P:12345678;;', { security: 'SAE' }],
    ['WIFI:T:WPA;\nS:Wrapped;\nP:12345678;;', { ssid: 'Wrapped' }],
    ['WIFI:T:WPA;S:Lab;P:back\\slash;;', { password: 'back\\slash' }],
    ['example.com', { url: 'https://example.com/' }],
    ['short.example/x7', { url: 'https://short.example/x7' }],
    ['URLTO:https://example.org/a', { url: 'https://example.org/a' }],
    ['URLTO::example.org', { hostname: 'example.org' }],
    ['https://first.example/@second.example', { hostname: 'first.example' }],
    ['https://first.example\\@second.example', { hostname: 'first.example' }],
    ['http://[2001:db8::1]/', { hostname: '[2001:db8::1]' }],
    ['mailto:?to=ana@example.org&subject=Hi', { emailAddress: 'ana@example.org' }],
    ['mailto:ana%40example.org', { emailAddress: 'ana@example.org' }],
    ['SMTP:ana@example.org:Hi:At 9:30', { subject: 'Hi', body: 'At 9:30' }],
    ['tel:+44 (0) 20 7946 0000', { phoneNumber: '+442079460000' }],
    ['tel:+12025550143;ext=12', { phoneNumber: '+12025550143,12' }],
    ['tel:*100%23', { phoneNumber: '*100#' }],
    ['sms:+1202555,+1303555?body=a+b', { phoneNumber: '+1202555,+1303555', message: 'a+b' }],
    ['sms:12345?&body=Go', { message: 'Go' }],
    ['MMSTO:12345:50% off  ', { message: '50% off  ' }],
    ['geo:48.2, 16.37', { latitude: 48.2, longitude: 16.37 }],
    ['BIZCARD:N:Ada;X:Okafor;B:+1202555;;', { name: 'Ada Okafor', phoneNumbers: ['+1202555'] }],
    ['BEGIN:VCARD\nFN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:J=F6rn', { name: 'Jörn' }],
    [
      'BEGIN:VCARD\rFN:Ada\rADR:;;1 Main St;Springfield;;',
      { postalAddress: '1 Main St, Springfield' },
    ],
    ['SPOTIFY:track:Ab12', { uri: 'spotify:track:Ab12' }],
  ])('parses %j', (rawValue, expected) => {
    expect(parseQr(rawValue)).toMatchObject(expected);
  });

  it.each([
    ['DTSTART;TZID=America/New_York:20270314T033000', '2027-03-14T07:30:00Z'],
    ['DTSTART;TZID="Asia/Tokyo":20270101T000000', '2026-12-31T15:00:00Z'],
    ['DTSTART:2027-05-01T10:00:00-04:00', '2027-05-01T14:00:00Z'],
    ['DTSTART:20270501T1000', '2027-05-01T10:00:00'],
    ['DTSTART;VALUE=DATE:20270501', '2027-05-01T00:00:00'],
  ])('reads %s as %s', (line, expected) => {
    expect(parseQr(createEvent(line)).startsAt).toBe(new Date(expected).getTime());
  });

  it('reads an ITF-14 with a valid check digit as a product', () => {
    expect(parsePayload('10012345678902', 'ITF').contentType).toBe('product');
  });

  it.each([
    'report.pdf',
    'https://',
    'https://example.org\nOpen daily',
    'JavaScript://example.org/%0Aalert(1)',
    ' java\tscript:alert(1)',
    'android-app://org.example/https/example.org',
    'URLTO:Title:javascript:alert(1)',
    'MEBKM:URL:file\\:///sdcard/a;;',
    'BEGIN:VCARD\nEND:VCARD',
    'geo:,',
    createEvent('DTSTART:20270231T100000Z'),
  ])('reads %j as text', (rawValue) => {
    expect(parseQr(rawValue).contentType).toBe('text');
  });

  it('returns a payload that can be summarized for any corruption of a case', () => {
    const corruptedValue = fc
      .tuple(
        fc.constantFrom(...scanCases),
        fc.nat(200),
        fc.nat(20),
        fc.oneof(
          fc.string({ unit: 'binary' }),
          fc.string({ unit: fc.constantFrom(...'\\;:,%="\n@/?&9', '\ud800') }),
        ),
      )
      .map(([{ rawValue }, index, deleteCount, insertion]) => {
        const start = index % (rawValue.length + 1);
        return rawValue.slice(0, start) + insertion + rawValue.slice(start + deleteCount);
      });

    fc.assert(
      fc.property(corruptedValue, fc.constantFrom(...CODE_FORMATS), (rawValue, format) => {
        const payload = parsePayload(rawValue, format);

        expect(CONTENT_TYPES).toContain(payload.contentType);
        expect(summarizePayload(payload)).not.toContain('\n');
      }),
      { numRuns: 5_000 },
    );
  });
});
