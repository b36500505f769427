import type { CodeFormat } from '../../../types/codes';
import type { ProductPayload } from '../../../types/payloads';
import { sumValues } from '../../../utils/collections';

const RETAIL_FORMATS: CodeFormat[] = ['EAN_13', 'EAN_8', 'UPC_A', 'UPC_E'];

/** ITF carries any digits, so only the length and check digit identify a GTIN-14. */
function isGtin14(digits: string): boolean {
  return (
    /^\d{14}$/.test(digits) &&
    sumValues([...digits].map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1))) % 10 ===
      0
  );
}

export function parseProduct(text: string, format: CodeFormat): ProductPayload | null {
  const gtin = text.trim();
  const isProduct =
    format === 'ITF' ? isGtin14(gtin) : RETAIL_FORMATS.includes(format) && /^\d{6,13}$/.test(gtin);
  return isProduct ? { contentType: 'product', gtin } : null;
}
