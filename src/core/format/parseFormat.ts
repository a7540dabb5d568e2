import { WIRE_ID_PATTERN } from '../panel/fields';
import { toBytes } from '../protocol/utf8';
import { type Encoding, ENCODING_NAMES, encodingNamed } from './encodings';

export interface Placeholder {
  /** As it was typed, such as `{v:byte}`. */
  source: string;
  name: string;
  encoding: Encoding;
}

/** Why a format can't be used, as the end of a sentence that starts with "Format". */
export interface FormatError {
  error: string;
}

const TOKEN = new RegExp(
  String.raw`\{(${WIRE_ID_PATTERN})(?::([^{}]*))?\}|\\x([0-9a-fA-F]{2})|\\([^]?)|\{|[^{\\]+`,
  'g',
);

const ESCAPES = new Map(Object.entries({ n: '\n', r: '\r', t: '\t', '\\': '\\' }));

/** Splits a format into literal bytes and placeholders. Braces around anything else are literal. */
export function parseFormat(format: string): (string | Placeholder)[] | FormatError {
  const parts: (string | Placeholder)[] = [];
  for (const [source, name, modifier, hex, escape] of format.matchAll(TOKEN)) {
    if (name !== undefined) {
      const encoding = encodingNamed(modifier);
      if (!encoding) return { error: `has ${source}. After the colon, write ${ENCODING_NAMES}` };
      parts.push({ source, name, encoding });
    } else if (hex !== undefined) {
      parts.push(String.fromCharCode(parseInt(hex, 16)));
    } else if (escape !== undefined) {
      const byte = ESCAPES.get(escape);
      if (!byte)
        return { error: String.raw`has ${source}. Write \n, \r, \t, \\ or a byte as \xF0` };
      parts.push(byte);
    } else {
      parts.push(toBytes(source));
    }
  }
  return parts;
}

export function placeholdersIn(format: string): Placeholder[] {
  const parts = parseFormat(format);
  return 'error' in parts ? [] : parts.filter((part) => typeof part !== 'string');
}

/** Whether a format writes any value as raw bytes, and not as text. */
export const writesRawBytes = (format: string | null) =>
  placeholdersIn(format ?? '').some(({ encoding }) => encoding.binary);
