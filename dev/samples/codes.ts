import type { CodeFormat } from '../../src/types/codes';

export interface SampleCode {
  name: string;
  rawValue: string;
  format?: CodeFormat;
}

export const SAMPLE_WIFI_CODE = 'WIFI:T:WPA;S:Home;P:secret123;;';

export const SAMPLE_CODES: SampleCode[] = [
  { name: 'Link', rawValue: 'https://example.org/menu' },
  { name: 'Product', rawValue: '4006381333931', format: 'EAN_13' },
  { name: 'Phone', rawValue: 'tel:+12025550142' },
  { name: 'Email', rawValue: 'mailto:hello@example.org?subject=Table%20for%20two' },
  { name: 'Text', rawValue: 'Locker 42, second floor' },
  { name: 'Wi-Fi', rawValue: SAMPLE_WIFI_CODE },
  { name: 'SMS', rawValue: 'SMSTO:+12025550110:JOIN' },
  {
    name: 'Contact',
    rawValue: 'MECARD:N:Front Desk;ORG:Example Hotel;TEL:+12025550120;EMAIL:desk@example.org;;',
  },
  {
    name: 'Event',
    rawValue:
      'BEGIN:VEVENT\nSUMMARY:Pottery class\nLOCATION:Studio 2\nDTSTART:20270312T170000\nDTEND:20270312T183000\nEND:VEVENT',
  },
  { name: 'Location', rawValue: 'geo:38.7139,-9.1334' },
  { name: 'App link', rawValue: 'otpauth://totp/Example?secret=MFRGGZDFMZTWQ2LK' },
  { name: 'Misleading', rawValue: 'https://bank.example.org@pay.example.net/parking?zone=12' },
];
