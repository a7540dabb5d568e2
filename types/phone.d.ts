// Globals that a phone has, and React Native's types leave out.

declare const performance: { now(): number };

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

/** Expo installs it. */
declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}
