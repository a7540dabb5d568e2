import { groups, max } from 'd3-array';

import { MAX_LINE_BYTES } from '../protocol/LineFramer';
import type { LineReader } from '../protocol/LineReader';
import { valueOf } from '../protocol/lineSyntax';
import { parseLine } from '../protocol/parseLine';
import type { Receiver } from '../protocol/Receiver';
import { withLabelLines } from './labelLines';
import { cutAt, proposeLineEnd } from './lineEnd';
import { formatsOf, type LineFormat } from './lineFormats';
import { idFromName, unusedId } from './proposeId';
import type { NumberInLine } from './splitLines';
import { RECURS_FROM } from './UnshownNumbers';

export interface FoundReading {
  /** Stays the same while more lines arrive. */
  key: string;
  /** The id that is proposed for it. */
  id: string;
  /** The id that the interface already reads it as in every line, if any. */
  readAs: string | null;
  /** Its label and unit in the sketch's words. Either may be empty. */
  name: string;
  unit: string;
  /** Its recent values, oldest first. NaN is a failed reading. */
  values: number[];
  /** The average time between them. */
  intervalMs: number;
  /** The newest line that held it, and its place there. */
  line: string;
  number: NumberInLine;
  /** It keeps arriving, unlike a number in a banner or a reply. */
  recurs: boolean;
}

export interface Findings {
  /** Those that no item shows. */
  readings: FoundReading[];
  /** Those that an item shows already. New patterns must keep their ids. */
  shown: FoundReading[];
  formats: LineFormat[];
  /** The line end that these readings need, if the sketch prints no CR or LF. */
  lineEnd: string | null;
  /** The ids that items show or follow. */
  shownIds: ReadonlySet<string>;
  /** The ids that have arrived on this link. */
  heardIds: ReadonlySet<string>;
  /** The ids that indicators listen for, and that haven't arrived. */
  waitingIds: string[];
}

/** About this many of the newest lines are examined, so that many readings cost no more than a few. */
const MAX_LINES = 400;

/** A value that no line is likely to hold already. */
const PROBE = 987654.321;

/** The id that `reader` gives to one number of a line, found by changing that number. */
function idOfNumber(reader: LineReader, line: string, { index, text }: NumberInLine) {
  // The dash stays, because a pattern may take it as text.
  const probed =
    line.slice(0, index) + (text[0] === '-' ? -PROBE : PROBE) + line.slice(index + text.length);
  const [last = '', previous] = probed.split('\n').reverse();
  const matches = reader
    .parse(last, previous)
    .readings.filter(({ value }) => Math.abs(value) === PROBE);
  // `301 77` is two columns, although 301 is a valid id.
  return (
    (matches.find(reader.shows) ?? matches.find(({ id }) => Number.isNaN(Number(id))))?.id ?? null
  );
}

/** One reading for each key. Its id is empty unless the interface reads it in some lines already. */
function readingsIn(formats: LineFormat[], reader: LineReader): FoundReading[] {
  const columns = formats.flatMap(({ columns, lines }) =>
    columns.map((column, index) => {
      const samples = lines.map((line) => ({ line, number: line.numbers[index]! }));
      const { line, number } = samples.at(-1)!;
      const context = column.heading || columns[0]!.heading || (columns[index - 1]?.name ?? '');
      return { ...column, context, samples, readAs: idOfNumber(reader, line.text, number) };
    }),
  );
  const merged = groups(columns, ({ key }) => key).map(([, same]) => ({
    ...same[0]!,
    samples: same.flatMap(({ samples }) => samples).sort((a, b) => a.line.serial - b.line.serial),
    ids: same.map(({ readAs }) => readAs),
  }));
  // Twice is enough until a slow sketch has had time to print each reading a third time.
  const mostSamples = max(merged, ({ samples }) => samples.length) ?? 0;
  const recursFrom = mostSamples <= RECURS_FROM ? 2 : RECURS_FROM;
  const namesakes = new Map(groups(merged, ({ name }) => name));
  return merged.map(({ key, name, context, unit, samples, ids }) => {
    const { line, number } = samples.at(-1)!;
    const ambiguous = name !== '' && namesakes.get(name)!.length > 1;
    return {
      key,
      id: ids.find((id) => id !== null) ?? '',
      readAs: ids.every((id) => id === ids[0]) ? ids[0]! : null,
      name: ambiguous ? (context ? `${context} ${name}` : `${name} ${unit}`).trim() : name,
      unit,
      values: samples.map((sample) => valueOf(sample.number.text)),
      intervalMs: (line.at - samples[0]!.line.at) / Math.max(1, samples.length - 1),
      line: line.text,
      number,
      recurs: samples.length >= recursFrom,
    };
  });
}

/** Gives each reading that has no id one of its own. An item's `temp` is taken for a sketch's `Temp`. */
function proposeIds(readings: FoundReading[], { reader, heard }: Receiver, waitingIds: string[]) {
  // A control's id is never proposed: a measured speed must not move the slider that sets the speed.
  const usedIds = [...heard.keys(), ...reader.shownIds, ...reader.patternIds];
  const taken = new Set(readings.map(({ id }) => id));
  const recurringFirst = [...readings].sort((a, b) => Number(b.recurs) - Number(a.recurs));
  for (const reading of recurringFirst.filter(({ id }) => id === '')) {
    const own = idFromName(reading.name || reading.unit) ?? 'value';
    // An item that waits for another pattern's `value` has nothing to do with this one.
    const mayFeed = idFromName(reading.name) !== null || !reader.patternIds.has(own);
    const free = waitingIds.filter((id) => mayFeed && !taken.has(id));
    const awaited = free.includes(own)
      ? own
      : free.find((id) => id.toLowerCase() === own.toLowerCase());
    reading.id = awaited ?? unusedId(own, new Set([...taken, ...usedIds]));
    taken.add(reading.id);
  }
}

function formatsAndLineEnd(receiver: Receiver, now: number) {
  const { reader, recent } = receiver;
  const shapes = recent.shapes();
  const recurring = shapes.filter(({ lines }) => lines.length > RECURS_FROM);
  const ended = shapes
    .flatMap(({ lines }) => withLabelLines(lines).slice(-Math.ceil(MAX_LINES / recurring.length)))
    .filter(({ text }) => !reader.switchMessages.has(text))
    // An item's id is never taken apart, whatever digits it holds.
    .filter(({ text }) => !parseLine(text).readings.some(reader.shows));
  const formats = formatsOf(ended);
  const unended = reader.lineEnd === null ? receiver.unendedText(now) : '';
  const isSlowLine =
    unended.length <= MAX_LINE_BYTES && formats.some(({ lines }) => lines.length > 1);
  const lineEnd = isSlowLine ? null : proposeLineEnd(unended);
  if (lineEnd === null) return { formats, lineEnd };
  const lines = cutAt(unended, lineEnd).map((text, serial) => ({
    text,
    previous: '',
    serial,
    at: now,
  }));
  return { formats: formatsOf(lines), lineEnd };
}

/** Proposes readings from the recent lines. Nothing is read until the user confirms them. */
export function findReadings(receiver: Receiver, now: number): Findings {
  const { reader, heard } = receiver;
  const { shownIds } = reader;
  const { formats, lineEnd } = formatsAndLineEnd(receiver, now);
  const waitingIds = [...reader.listenIds].filter((id) => !heard.has(id));
  const all = readingsIn(formats, reader);
  proposeIds(all, receiver, waitingIds);
  const isShown = ({ readAs }: FoundReading) => readAs !== null && shownIds.has(readAs);
  const readings = all.filter((reading) => !isShown(reading));
  return {
    readings,
    shown: all.filter(isShown),
    formats,
    lineEnd,
    shownIds,
    heardIds: new Set(heard.keys()),
    waitingIds,
  };
}
