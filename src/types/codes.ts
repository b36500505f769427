export const CODE_FORMATS = [
  'QR_CODE',
  'AZTEC',
  'DATA_MATRIX',
  'PDF_417',
  'EAN_13',
  'EAN_8',
  'UPC_A',
  'UPC_E',
  'CODE_128',
  'CODE_39',
  'CODE_93',
  'CODABAR',
  'ITF',
  'UNKNOWN',
] as const;
export type CodeFormat = (typeof CODE_FORMATS)[number];

export const CONTENT_TYPES = [
  'text',
  'url',
  'wifi',
  'email',
  'phone',
  'sms',
  'product',
  'contact',
  'event',
  'geo',
  'appLink',
] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export type CodeOrigin = 'scanned' | 'created';
export type CodeSource = 'camera' | 'image' | 'form';

export interface CodeRecord {
  id: string;
  origin: CodeOrigin;
  source: CodeSource | null;
  format: CodeFormat;
  contentType: ContentType;
  /** Exactly as decoded. Empty for a code that holds only binary data. */
  rawValue: string;
  label: string | null;
  createdAt: number;
}

export interface Counters {
  scannedTotal: number;
  createdTotal: number;
}

/** A code as a decoder reports it. Both values are null when it holds only binary data. */
export interface DecodedCode {
  format: CodeFormat;
  rawValue: string | null;
  displayValue: string | null;
}

/** A code in a camera frame. Its center is a fraction of the frame's size, so 0.5 is the middle. */
export interface CameraDetection extends DecodedCode {
  centerX: number;
  centerY: number;
}

/** `skipped`: "Save scans to history" is off. */
export type SaveStatus = 'saved' | 'skipped' | 'failed';

export interface ScanOutcome {
  record: CodeRecord;
  saveStatus: SaveStatus;
}
