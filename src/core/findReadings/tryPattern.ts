import { greatest } from 'd3-array';

import { linePatternSchema } from '../panel/receiveSettings';
import { LinePattern } from '../protocol/linePattern';
import { collapseBlanks, type LineReading } from '../protocol/lineSyntax';
import type { RecentLines } from '../protocol/RecentLines';

function sharedStart(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length]!.toLowerCase() === b[length]?.toLowerCase()) length += 1;
  return length;
}

/**
 * The newest line that `source` matches, and its readings. If it matches none, this gives a line
 * that it may be meant for: the one with a number that starts most like it.
 */
export function tryPattern(
  source: string,
  recent: RecentLines,
): { line: string | null; readings: LineReading[] } {
  const newestFirst = recent
    .shapes()
    .map(({ lines }) => lines.at(-1)!)
    .sort((a, b) => b.serial - a.serial);
  if (linePatternSchema.safeParse(source).success) {
    const pattern = new LinePattern(source);
    for (const { text, previous } of newestFirst) {
      const line = pattern.twoLines ? `${previous}\n${text}` : text;
      const readings = pattern.match(collapseBlanks(line));
      if (readings) return { line, readings };
    }
  }
  const withNumbers = newestFirst.filter(({ text }) => /\d/.test(text));
  const closest = greatest(withNumbers, ({ text }) => sharedStart(text, source)) ?? newestFirst[0];
  return { line: closest?.text ?? null, readings: [] };
}
