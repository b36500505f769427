import { parsePayload } from '../../../src/domain/codes/parsePayload';
import { containsSecret, summarizePayload } from '../../../src/domain/codes/payloadSummary';

describe.each([
  'WIFI:T:WPA;S:Home;P:hunter22;;',
  'WIFI:T:WPA;P:hunter22;;',
  'Guests: WIFI:S:Home;P:hunter22;;',
  'otpauth://totp/Example?secret=hunter22',
  'otpauth://totp/Example?secret=hunter22\nKeep this safe',
  'otpauth-migration://offline?data=hunter22',
  'https://user:hunter22@example.org/',
])('the secret in %j', (rawValue) => {
  const payload = parsePayload(rawValue, 'QR_CODE');

  it('is not in its summary', () => {
    expect(summarizePayload(payload)).not.toContain('hunter22');
  });

  it('is detected', () => {
    expect(containsSecret(payload)).toBe(true);
  });
});

it('truncates a summary between code points', () => {
  expect(summarizePayload({ contentType: 'text', text: '🌻'.repeat(100) })).toBe(
    `${'🌻'.repeat(80)}…`,
  );
});
