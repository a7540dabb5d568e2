import { groups } from 'd3-array';

import type { RecentLine } from '../protocol/RecentLines';
import { type ColumnLabel, headerLabels, labelsOf, namesOf } from './labels';
import { type SplitLine, splitLines, withoutBlanks } from './splitLines';
import { withoutStatusWords } from './statusWords';

export interface FormatColumn extends ColumnLabel {
  name: string;
  /** Says which reading this is. Columns of two formats that hold the same reading share it. */
  key: string;
}

/** Lines that one pattern can read. */
export interface LineFormat {
  /** The pattern's text before each number and after the last. */
  gaps: string[];
  columns: FormatColumn[];
  /** Oldest first. */
  lines: SplitLine[];
}

function columnsOf(gaps: string[], headers: RecentLine[]): FormatColumn[] {
  const own = labelsOf(gaps);
  const header = own.some(({ label }) => label)
    ? undefined
    : headers
        .flatMap(({ text }) => [headerLabels(text, own.length) ?? []])
        .find(({ length }) => length);
  const labels = own.map((column, index) => {
    const named = header?.[index];
    return named ? { ...named, unit: column.unit || named.unit } : column;
  });
  const names = namesOf(labels);
  const seen: string[] = [];
  return labels.map((column, index) => {
    const { heading, label, unit } = own[index]!;
    // A number with no label is known only by its place.
    const place = `${withoutBlanks(gaps[index]!)} ${index} of ${own.length}`;
    const last = own.length === 1 ? withoutBlanks(gaps[1]!) : '';
    const identity = label ? `${heading}|${label}|${unit}` : `${place}|${unit}|${last}`;
    seen.push(identity);
    const key = `${identity}|${seen.filter((other) => other === identity).length}`;
    return { ...column, name: names[index]!, key };
  });
}

/**
 * `t=1` and `t=1 h=2` hold the same `t`, but `Accel X:1 Y:2` and `Gyro X:1 Y:2` hold different `Y`s.
 * So a format shares its readings only with one that holds all of them.
 */
function withSharedKeys(formats: LineFormat[]): LineFormat[] {
  const widestFirst = formats
    .map(({ columns }) => new Set(columns.map(({ key }) => key)))
    .sort((a, b) => b.size - a.size);
  return formats.map((format) => {
    const family = widestFirst.find((keys) => format.columns.every(({ key }) => keys.has(key)))!;
    const prefix = [...family].join();
    const columns = format.columns.map((column) => ({ ...column, key: `${prefix}>${column.key}` }));
    return { ...format, columns };
  });
}

/** Groups lines by their text with the readings taken out, in the order in which they are given. */
export function formatsOf(recent: RecentLine[]): LineFormat[] {
  const split = splitLines(recent);
  const withReadings = new Set(split.map(({ serial }) => serial));
  const wordsOnly = groups(
    recent.filter(({ serial }) => !withReadings.has(serial)),
    ({ text }) => text,
  ).map(([, [line]]) => line!);
  const variants = groups(split, ({ gaps }) => withoutBlanks(gaps.join('\r'))).map(([, lines]) => ({
    gaps: withoutStatusWords(lines.at(-1)!.gaps),
    lines,
  }));
  const formats = groups(variants, ({ gaps }) => withoutBlanks(gaps.join('\r'))).map(
    ([, alike]) => {
      const { gaps } = alike[0]!;
      const lines = alike.flatMap((variant) => variant.lines).sort((a, b) => a.serial - b.serial);
      return { gaps, lines, columns: columnsOf(gaps, [...wordsOnly].reverse()) };
    },
  );
  return withSharedKeys(formats);
}
