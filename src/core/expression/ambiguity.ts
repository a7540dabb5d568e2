import { hasPlaceholder, splitRuns, textOf } from './template';

/** A number and then a sign that people also use as punctuation, as in `2 - `. */
const NUMBER_AND_SEPARATOR = /^([-\d.]*\d) *[-−/] */;
/** A caption's word, and what may stand between that word and its number. */
const CAPTION_END = /(?:\p{L}[\p{L}\d_]*\.?|#)[^\S\r\n]*$/u;

/**
 * In `Tank 2 - {v}`, the 2 may belong to the caption or to the arithmetic. Returns the template
 * written out in each of those two ways, or nothing if it has no such number.
 */
export function findAmbiguity(template: string): string[] {
  const runs = splitRuns(template);
  for (const [index, run] of runs.entries()) {
    const arithmetic = textOf(run);
    const match = hasPlaceholder(run) && NUMBER_AND_SEPARATOR.exec(arithmetic);
    if (!match) continue;
    const caption = textOf(runs.slice(0, index).flat());
    if (!CAPTION_END.test(caption)) continue;
    const rest = textOf(runs.slice(index + 1).flat());
    // In `PM2.5`, the digits before the point were read as part of the word.
    const digits = /\d*$/.exec(caption)?.[0] ?? '';
    const word = caption.slice(0, caption.length - digits.length).trimEnd();
    return [
      `${caption}${match[1]}: ${arithmetic.slice(match[0].length)}${rest}`,
      `${word} (${digits}${arithmetic})${rest}`,
    ];
  }
  return [];
}
