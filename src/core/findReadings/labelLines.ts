import { LABEL_ONLY, type RecentLine } from '../protocol/RecentLines';
import { takeTurns } from './takeTurns';
import { LETTER } from './vocabulary';

const WORDS_ONLY = new RegExp(`^${LETTER}\\D*$`);
const ONE_VALUE = /^[+-]?[\d.]*\D*$/;

/** `Heat`, `21`, `Damp`, `40` and so on. Status messages such as `Stop` don't keep a strict turn. */
const labelsTakeTurns = (lines: RecentLine[]) =>
  lines.every(({ text, previous }) => ONE_VALUE.test(text) && WORDS_ONLY.test(previous)) &&
  takeTurns(lines.map(({ previous }) => previous));

/** Joins each value of one shape to the label on the line before it, as in `Temp:\n21`, if it has one. */
export function withLabelLines(lines: RecentLine[]): RecentLine[] {
  // The link may have opened between the first label and its value.
  const whole = lines.filter(({ previous }) => previous !== '');
  if (whole.length === 0 || !(LABEL_ONLY.test(whole[0]!.previous) || labelsTakeTurns(whole)))
    return lines;
  return whole.map((line) => ({ ...line, text: `${line.previous}\n${line.text}` }));
}
