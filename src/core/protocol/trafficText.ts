import { NO_VALUE, plainDecimal } from '../numbers';
import { MAX_LINE_BYTES } from './LineFramer';
import { looksLikeText } from './lineSyntax';
import type { LineKind, TrafficLine } from './Traffic';
import { toText } from './utf8';

const REMARKS: Record<LineKind, string | null> = {
  sent: null,
  reading: null,
  // A sketch's own words, such as a menu, are no mistake.
  'no-number': null,
  unused: 'No item listens for this id',
  skipped: 'Skipped: the start of this line may be missing',
  failed: 'The sensor’s reading failed',
  overlong: `Ignored: longer than ${MAX_LINE_BYTES} bytes`,
  'not-text': 'Ignored: not text',
  'decimal-comma': 'Ignored: needs a decimal point, not a comma',
  'too-large': 'Ignored: the number is too large',
  'other-shape': 'Ignored: needs a line pattern',
};

/** Why a line changed no item, or null if nothing is wrong with it. */
export const remarkOn = ({ kind }: Pick<TrafficLine, 'kind'>) => REMARKS[kind];

const hex = (byte: string) => byte.charCodeAt(0).toString(16).padStart(2, '0');
const escaped = (byte: string) => `\\x${hex(byte)}`;

/** Text is shown as text, with an escape for each byte that can't be. Other bytes are shown in hex. */
export function logTextOf(bytes: string): string {
  const text = toText(bytes);
  const unpadded = (line: string) => line.replace(/^\0+|\0+$/g, '');
  if (!looksLikeText(text) || unpadded(text) === '') {
    return bytes.split('').map(hex).join(' ').toUpperCase();
  }
  return text.includes('\ufffd')
    ? unpadded(bytes).replace(/[^\t -~]/g, escaped)
    : unpadded(text).replace(/[^\t -~\xa0-\uffff]/g, escaped);
}

export const readingText = (value: number) =>
  Number.isFinite(value) ? plainDecimal(value) : NO_VALUE;
