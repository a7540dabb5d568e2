import { greatest, groups, sum } from 'd3-array';

import { MAX_LINE_END_LENGTH } from '../panel/receiveSettings';
import { MAX_LINE_BYTES } from '../protocol/LineFramer';
import { looksLikeText, NUMBER, trimBlanks } from '../protocol/lineSyntax';

/** What sketches end a message with, the most likely first. */
const USUAL_ENDS = [...'\0\x03;#>}]!$*~@&%)|'];
const SEPARATORS = [...'/,\t :'];
const NUMBERS = new RegExp(NUMBER, 'g');

/** The whole lines in `text`. The first piece may have lost its start, and the last isn't finished. */
export const cutAt = (text: string, lineEnd: string) =>
  text.split(lineEnd).slice(1, -1).map(trimBlanks).filter(Boolean);

/** How many readings can be told apart in `lines`. Cutting too often mixes different readings. */
function distinctReadings(lines: string[]): number {
  if (lines.some((line) => line.length > MAX_LINE_BYTES)) return 0;
  const shapes = groups(lines, (line) => line.replace(NUMBERS, '0').replace(/\s/g, ''));
  return sum(shapes, ([shape, alike]) => (alike.length > 1 ? shape.split('0').length - 1 : 0));
}

/** What ends each message in text that has no CR or LF, or null if no numbers repeat in it. */
export function proposeLineEnd(text: string): string | null {
  if (!looksLikeText(text)) return null;
  // A unit or the next label can stand in for a line end, as in `25cm26cm`.
  const words: string[] = text.match(/(?<=\d ?)(?:°?[A-Z]?[a-z]+|°?[A-Z])/g) ?? [];
  const candidates = [...new Set([...USUAL_ENDS, ...words.sort(), ...SEPARATORS])]
    .map((candidate) => candidate.slice(0, MAX_LINE_END_LENGTH))
    .map((lineEnd) => ({ lineEnd, score: distinctReadings(cutAt(text, lineEnd)) }));
  const best = greatest(candidates, ({ score }) => score)!;
  return best.score > 0 ? best.lineEnd : null;
}
