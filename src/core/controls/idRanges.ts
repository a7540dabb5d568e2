import { rangeOfValue, unionOf, type ValueRange } from '../format/encodings';
import { fieldsInFormat } from '../format/MessageFormat';
import type { MessageOutput, ValueField, ValueOutput } from '../panel/itemIo';
import { parseLine } from '../protocol/parseLine';
import { wireValue } from '../protocol/values';

export interface IdRange extends ValueRange {
  id: string;
  start: string;
}

/** The id and value in each line of the form `sp 0`. */
export const plainValuesIn = (message: string) =>
  message
    .split(/[\r\n]/)
    .flatMap((line) => parseLine(line).readings)
    .filter(({ value }) => Number.isFinite(value));

/** A joystick's format may leave one axis out. */
export const sentFieldsOf = ({ format, fields }: ValueOutput): ValueField[] =>
  format === null ? fields : fieldsInFormat(format, fields);

/** A button has an id if its release message sets it. The release gives the id's start value. */
function buttonRanges({ press, release, hex }: MessageOutput): IdRange[] {
  const released = hex ? [] : plainValuesIn(release);
  return [...released, ...plainValuesIn(press)]
    .filter(({ id }) => released.some((other) => other.id === id))
    .map(({ id, value }) => ({ id, start: wireValue(value), ...rangeOfValue(value) }));
}

/** For each id, the values that all its controls together can send, and the first one's start. */
export function idRangesOf(outputs: (ValueOutput | MessageOutput)[]): Map<string, IdRange> {
  const ranges = new Map<string, IdRange>();
  for (const range of [
    ...outputs.flatMap((output) => (output.kind === 'values' ? sentFieldsOf(output) : [])),
    ...outputs.flatMap((output) => (output.kind === 'messages' ? buttonRanges(output) : [])),
  ]) {
    const first = ranges.get(range.id) ?? range;
    ranges.set(range.id, { ...first, ...unionOf(first, range) });
  }
  return ranges;
}
