import { difference, sort } from 'd3-array';

import type { RecentLine } from '../protocol/RecentLines';
import { type ColumnLabel, headerLabels, labelOf, labelsOf, namesOf } from './labels';
import { groupByGaps, type SplitLine, splitLines, withoutBlanks } from './splitLines';
import { lastWordsOf, withoutStatusWords } from './statusWords';
import { takeTurns } from './takeTurns';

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

interface Header {
  text: string;
  labels: ColumnLabel[];
}

/** Lines that could name columns, newest first. `A0,A1` could, unless its numbers change. */
function headersIn(recent: RecentLine[], variants: SplitLine[][]): Header[] {
  const changing = variants.filter((lines) => lines.some(({ text }) => text !== lines[0]!.text));
  const texts = (lines: RecentLine[]) => lines.map(({ text }) => text);
  return [...difference(texts(recent), texts(changing.flat()))]
    .reverse()
    .map((text) => ({ text, labels: headerLabels(text) }));
}

/** The header of columns that have no labels. One that is separated as they are comes first. */
function headerOf(gaps: string[], headers: Header[]): Header | undefined {
  const fitting = headers.filter(({ labels }) => labels.length === gaps.length - 1);
  if (fitting.length === 0 || labelsOf(gaps).some(({ label }) => label)) return undefined;
  return fitting.find(({ text }) => /[,;|\t] */.exec(text)![0] === gaps[1]) ?? fitting[0];
}

function columnsOf(gaps: string[], header: Header | undefined): FormatColumn[] {
  const sensor = labelOf(lastWordsOf(gaps)).label;
  const own = labelsOf(gaps).map((column) => ({
    ...column,
    label: `${column.label} ${sensor}`.trim(),
  }));
  const labels = own.map((column, index) => {
    const named = header?.labels[index];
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

/** Merges lines that differ only in a state. Last words that take turns name sensors, not states. */
function mergeStates(variants: SplitLine[][]): Omit<LineFormat, 'columns'>[] {
  const general = variants.map((lines) => ({
    gaps: withoutStatusWords(lines.at(-1)!.gaps),
    lines,
  }));
  return groupByGaps(general).flatMap((alike) => {
    const merged = sort(
      alike.flatMap(({ lines }) => lines),
      ({ serial }) => serial,
    );
    return alike.length > 1 && takeTurns(merged.map(({ gaps }) => lastWordsOf(gaps)))
      ? alike.map(({ lines }) => ({ gaps: lines.at(-1)!.gaps, lines }))
      : { gaps: alike[0]!.gaps, lines: merged };
  });
}

/** Groups lines by their text with the readings taken out, in the order in which they are given. */
export function formatsOf(recent: RecentLine[]): LineFormat[] {
  const variants = groupByGaps(splitLines(recent));
  const headers = headersIn(recent, variants);
  const formats = mergeStates(variants).map((format) => ({
    ...format,
    header: headerOf(format.gaps, headers),
  }));
  const headerTexts = new Set(formats.map(({ header }) => header?.text));
  return withSharedKeys(
    formats
      .filter(({ lines }) => !headerTexts.has(lines[0]!.text))
      .map(({ gaps, lines, header }) => ({ gaps, lines, columns: columnsOf(gaps, header) })),
  );
}
