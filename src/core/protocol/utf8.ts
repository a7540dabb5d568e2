// The link carries byte strings, in which one character is one byte. Text travels as UTF-8.

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const toBytes = (text: string): string => String.fromCharCode(...encoder.encode(text));

/** Bytes that aren't valid UTF-8 become U+FFFD. */
export const toText = (bytes: string): string =>
  bytes.replace(/[\x80-\xff]+/g, (run) =>
    decoder.decode(Uint8Array.from(run, (byte) => byte.charCodeAt(0))),
  );
