import { splitLines } from '../findReadings/splitLines';
import { NO_VALUE, plainDecimal } from '../numbers';
import { MAX_LINE_BYTES } from './LineFramer';
import { isPlainText, looksLikeText } from './lineSyntax';
import type { LineKind, TrafficLine } from './Traffic';
import { toText } from './utf8';

const REMARKS: Record<LineKind, string | null> = {
  sent: null,
  reading: null,
  unfinished: null,
  // A sketch's own words, such as a menu, are no mistake.
  'no-number': null,
  unused: 'No item listens for this id',
  skipped: 'Skipped: the start of this line may be missing',
  failed: 'The sensor’s reading failed',
  overlong: `Ignored: longer than ${MAX_LINE_BYTES} bytes`,
  'not-text': 'Ignored: not text',
  'decimal-comma': 'Ignored: needs a decimal point or a line pattern',
  'too-large': 'Ignored: the number is too large',
  'other-shape': 'Needs a line pattern',
};

/** Why a line changed no item, or null if nothing is wrong with it. */
export function remarkOn({ kind, bytes, at }: TrafficLine): string | null {
  // The digits of a menu entry or a version are no reading, so such a line needs no pattern.
  const wordsOnly =
    kind === 'other-shape' &&
    splitLines([{ text: toText(bytes), previous: '', serial: 0, at }]).length === 0;
  return wordsOnly ? null : REMARKS[kind];
}

const hex = (byte: string) => byte.charCodeAt(0).toString(16).padStart(2, '0');
const escaped = (byte: string) => `\\x${hex(byte)}`;

export const escapeControls = (text: string) => text.replace(/[^\t\n -~\xa0-\uffff]/g, escaped);

/** A line end as it is shown and typed. A blank or a control character is an escape, as in `\x20`. */
export const lineEndText = (lineEnd: string) => lineEnd.replace(/[^!-~\xa0-\uffff]/g, escaped);

const SHORT_ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t', 0: '\0' };

export const lineEndFromText = (text: string) =>
  text.replace(
    /\\([nrt0]|[xX][0-7][\dA-Fa-f])/g,
    (_, code: string) => SHORT_ESCAPES[code] ?? String.fromCharCode(parseInt(code.slice(1), 16)),
  );

/** Text is shown as text, with an escape for each byte that can't be. Other bytes are shown in hex. */
export function logTextOf({ bytes, kind }: TrafficLine): string {
  const text = toText(bytes);
  const unpadded = (line: string) => line.replace(/^\0+|\0+$/g, '');
  if (!(kind === 'sent' ? isPlainText(text) : looksLikeText(text))) {
    return bytes.split('').map(hex).join(' ').toUpperCase();
  }
  return text.includes('\ufffd')
    ? unpadded(bytes).replace(/[^\t -~]/g, escaped)
    : escapeControls(unpadded(text));
}

export const readingText = (value: number) =>
  Number.isFinite(value) ? plainDecimal(value) : NO_VALUE;
