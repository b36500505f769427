/** Hermes implements TextEncoder, which React Native's type declarations omit. */
declare class TextEncoder {
  encode(input: string): Uint8Array;
}
