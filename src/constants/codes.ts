export const MAX_PAYLOAD_BYTE_COUNT = 2_000;
/** The longest label of a code or a folder, in UTF-16 code units. */
export const MAX_LABEL_LENGTH = 80;
