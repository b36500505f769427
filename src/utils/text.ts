export function countCodePoints(text: string): number {
  return [...text].length;
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns whether `text` takes more than `maxByteCount` bytes in UTF-8. */
export function exceedsByteLimit(text: string, maxByteCount: number): boolean {
  // A UTF-16 code unit takes 1 to 3 bytes, so most texts need no encoding.
  return (
    text.length > maxByteCount ||
    (text.length * 3 > maxByteCount && countUtf8Bytes(text) > maxByteCount)
  );
}

/** Splits at the first `separator`. Without one, the second part is empty. */
export function splitOnce(text: string, separator: string): [string, string] {
  const index = text.indexOf(separator);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index + separator.length)];
}

/** Joins the parts that are not blank, each one trimmed. */
export function joinNonBlank(parts: (string | null | undefined)[], separator: string): string {
  return parts
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(separator);
}

export function trimTrailingLineEnds(text: string): string {
  let length = text.length;
  while (text[length - 1] === '\n' || text[length - 1] === '\r') {
    length -= 1;
  }
  return text.slice(0, length);
}
