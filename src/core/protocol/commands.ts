import type { MessageFormat } from '../format/MessageFormat';
import type { FramedLine } from './framing';

/** Values by id, each written as it is on the link. */
export type Values = ReadonlyMap<string, string>;

/**
 * Whether a stop is repeated, and what ends its repeats early: a later button press, any later
 * driving, or a Stop button. Whatever cancels the stop itself also ends its repeats.
 */
export type StopRepeat = 'never' | 'untilPress' | 'untilDriving' | 'untilStopButton' | 'always';

/** One line to write, and what it means to the device. */
export interface WireLine extends FramedLine {
  /** Every value that it carries. */
  sets: Values;
  /** The ids that it is sent for. A message format may carry other controls' values beside them. */
  drives: string[];
  /** The message format that it is written in, if any. */
  format: MessageFormat | null;
  /** Null if the line is not a stop. */
  stop: StopRepeat | null;
}

/** The lines of one write. */
export interface Command {
  /**
   * A `message` is a button's or a typed one. A `move` is a moving value or a held button's repeat,
   * and a `final` is a value on release. A `resend` is a stop that an earlier link may have lost.
   */
  kind: 'message' | 'move' | 'final' | 'resend';
  lines: WireLine[];
  /** The values that the device holds afterwards, with the state of each switch that it sets. */
  sets: Values;
  /** The same values, under the keys that they are remembered by. */
  remembered: Values;
  /** The bytes of each release line that would end what this command starts. */
  endedBy: ReadonlySet<string>;
  /** Its text on a plot's time axis, if it is marked there. */
  mark?: string;
}

export function formatLine(
  line: Pick<WireLine, 'ending' | 'drives' | 'stop'>,
  format: MessageFormat,
  valueOf: (id: string) => string,
): WireLine {
  const { bytes, values } = format.write(valueOf);
  return { ...line, bytes, sets: values, format };
}

/** Whether `lines` hold every line of `message`. An empty message is in nothing. */
export const containsMessage = (lines: readonly FramedLine[], message: readonly FramedLine[]) =>
  message.length > 0 &&
  message.every((wanted) => lines.some(({ bytes }) => bytes === wanted.bytes));

export const valuesIn = (lines: readonly WireLine[]) =>
  new Map(lines.flatMap(({ sets }) => [...sets]));

/**
 * The bare terminator in front ends any half line that the sketch is holding. A sketch that reads bare
 * numbers would take that empty line for 0, so it gets none ahead of any other number.
 */
export function afterBareTerminator(lines: readonly WireLine[]): readonly FramedLine[] {
  const [first] = lines;
  if (!first || (first.format?.bare && Number(first.bytes) !== 0)) return lines;
  return [{ bytes: '', ending: first.ending }, ...lines];
}

type Effects = Pick<Command, 'lines' | 'sets' | 'endedBy'>;

function remainderOf(stop: WireLine, later: Effects): WireLine | null {
  if (later.endedBy.has(stop.bytes)) return null;
  const newest = (id: string) => later.sets.get(id) ?? stop.sets.get(id) ?? '';
  const unchanged = (id: string) => newest(id) === stop.sets.get(id);
  if ([...stop.sets.keys()].every(unchanged)) return stop;
  const drives = stop.drives.filter(unchanged);
  return stop.format && drives.length > 0
    ? formatLine({ ...stop, drives }, stop.format, newest)
    : null;
}

const replaces = (newer: WireLine, older: WireLine) =>
  newer.stop === older.stop &&
  newer.bytes === older.bytes &&
  older.drives.every((id) => newer.drives.includes(id));

/**
 * What is left of some stops after a later command. Another value for a stop's id cancels it, and so
 * does a press that it would end. The same stop, sent anew, replaces it. A stop in a format stays
 * while it still stops one of its ids, and then carries the newer values of the others.
 */
export const stopsLeftAfter = (stops: readonly WireLine[], later: Effects) =>
  stops
    .flatMap((stop) => remainderOf(stop, later) ?? [])
    .filter((stop) => !later.lines.some((line) => replaces(line, stop)));
