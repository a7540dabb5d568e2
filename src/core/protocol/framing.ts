import { bytesFromHex } from '../format/hexBytes';
import type { LinkSettings } from '../panel/schema';
import { toBytes } from './utf8';

type Endings = Pick<LinkSettings, 'terminator' | 'terminateButtons'>;

/** One line as it is written. Both parts have one character for each byte. */
export interface FramedLine {
  bytes: string;
  /** The terminator that follows the line. It is empty if none does. */
  ending: string;
}

const TERMINATORS = { LF: '\n', CR: '\r', CRLF: '\r\n' };

export const terminatorOf = ({ terminator }: Pick<Endings, 'terminator'>) =>
  TERMINATORS[terminator];

export const joinLines = (lines: readonly FramedLine[]) =>
  lines.map(({ bytes, ending }) => bytes + ending).join('');

/** A button's message as its lines. An empty message has none, so it sends no terminator either. */
export function splitMessage(
  message: string,
  { hex }: { hex: boolean },
  settings: Endings,
): FramedLine[] {
  if (message === '') return [];
  const lineBreaks = message.match(/\r?\n/g);
  return message
    .split(/\r?\n/)
    .map((text, index) => {
      if (hex) return { bytes: bytesFromHex(text), ending: '' };
      const ending = settings.terminateButtons ? terminatorOf(settings) : lineBreaks?.[index];
      return { bytes: toBytes(text), ending: ending ?? '' };
    })
    .filter(({ bytes, ending }) => bytes + ending !== '');
}

/** A line that the user typed. A single character goes as a button's would, for one-letter sketches. */
export function splitTypedText(text: string, settings: Endings): FramedLine[] {
  const terminateButtons = settings.terminateButtons || text.length > 1;
  return splitMessage(text, { hex: false }, { ...settings, terminateButtons });
}
