import { linePatternSchema } from '../panel/receiveSettings';
import { LinePattern, WILDCARD } from '../protocol/linePattern';
import { collapseBlanks } from '../protocol/lineSyntax';
import type { Findings, FoundReading } from './findReadings';
import type { LineFormat } from './lineFormats';
import { unusedId } from './proposeId';
import type { SplitLine } from './splitLines';

const patternOf = (gaps: string[], ids: string[]) =>
  collapseBlanks(gaps.map((gap, index) => (index > 0 ? `{${ids[index - 1]}}` : '') + gap).join(''));

const isValid = (pattern: string) => linePatternSchema.safeParse(pattern).success;

/**
 * A pattern that spells out a line's clock and date, with ids that nothing listens for. A date with
 * points can't be read as numbers, and AM turns to PM, so those stay wildcards beside a clock.
 */
function exactPatternOf({ text, numbers }: SplitLine, ids: string[]): string {
  const starts = [0, ...numbers.map((number) => number.index + number.text.length)];
  let spare = 0;
  const gaps = starts.map((start, index) =>
    text
      .slice(start, numbers[index]?.index)
      .replace(
        /\d+\.\d+\.\d+(?=\W+\d+:\d)|(?<=:\d+ ?)[AP](?=M)|(?<=:\d+\W+)\d+\.\d+\.\d+/g,
        WILDCARD,
      )
      .replace(/\d+(?:[:/-][\d.]+){2,}/g, (clock) =>
        clock.replace(/[\d.]+/g, () => `{_${++spare}}`),
      ),
  );
  return patternOf(gaps, ids);
}

/** One pattern with wildcards, unless they would let it take other lines for its own. */
function patternsOfFormat(format: LineFormat, ids: string[], findings: Findings): string[] {
  const general = patternOf(format.gaps, ids);
  const exact = () =>
    [...new Set(format.lines.map((line) => exactPatternOf(line, ids)))].filter(isValid);
  if (!isValid(general)) return exact();
  if (!general.includes(WILDCARD)) return [general];
  const keys = new Set(format.columns.map(({ key }) => key));
  const otherLines = findings.formats
    .filter(({ columns }) => !columns.some(({ key }) => keys.has(key)))
    .map(({ lines }) => collapseBlanks(lines.at(-1)!.text));
  // A line that a pattern matches is no longer read as an id and a number.
  const idLines = ['id', ...findings.heardIds].map((id) => `${id} 1`);
  const pattern = new LinePattern(general);
  return [...otherLines, ...idLines].some((line) => pattern.match(line)) ? exact() : [general];
}

/** The new patterns that read `chosen`, each under its id. Lines that are read already need none. */
export function proposePatterns(findings: Findings, chosen: FoundReading[]): string[] {
  const { readings, shown, formats, shownIds } = findings;
  const ids = new Map([...shown, ...chosen].map(({ key, id }) => [key, id]));
  // A pattern must match its whole line, so a number that wasn't chosen gets an id that feeds no item.
  const taken = new Set([...ids.values(), ...shownIds]);
  for (const { key, id } of readings.filter(({ key }) => !ids.has(key))) {
    ids.set(key, unusedId(id, taken));
    taken.add(ids.get(key)!);
  }
  const unread = new Set(chosen.filter(({ id, readAs }) => id !== readAs).map(({ key }) => key));
  return formats
    .filter(({ columns }) => columns.some(({ key }) => unread.has(key)))
    .flatMap((format) =>
      patternsOfFormat(
        format,
        format.columns.map(({ key }) => ids.get(key)!),
        findings,
      ),
    );
}
