const groupsIn = (text: string) => text.split(/[\s,]+/).filter(Boolean);
const digitsOf = (group: string) => /^(?:0x)?((?:[0-9a-f]{2})+)$/i.exec(group)?.[1];

/** Why `text` is not a list of bytes such as `F1 00`, as the end of a sentence. Otherwise null. */
export function hexError(text: string): string | null {
  const wrong = groupsIn(text).find((group) => !digitsOf(group));
  return wrong ? `has “${wrong}”. Write each byte as two hex digits, such as F1 00` : null;
}

/** The bytes of a list that `hexError` accepts. */
export const bytesFromHex = (text: string) =>
  groupsIn(text)
    .map(digitsOf)
    .join('')
    .replace(/../g, (pair) => String.fromCharCode(parseInt(pair, 16)));

export const bytesToHex = (bytes: string) =>
  [...bytes]
    .map((byte) => byte.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0'))
    .join(' ');
