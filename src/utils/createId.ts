let sequenceNumber = 0;

/** Returns a unique id. Ids created in the same millisecond sort in creation order. */
export function createId(): string {
  sequenceNumber += 1;
  const timePart = Date.now().toString(36);
  const sequencePart = sequenceNumber.toString(36).padStart(4, '0');
  const randomPart = Math.random().toString(36).slice(2, 8);
  return `${timePart}${sequencePart}${randomPart}`;
}
