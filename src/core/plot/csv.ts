import { lightFormat } from 'date-fns/lightFormat';

import type { FilePart } from '../FileExport';
import type { ReadonlyHistory } from '../readings/History';
import type { TimeRange } from '../readings/Readings';
import { ALL_TIME, coverageOf } from './coverage';
import { marksIn } from './marks';
import type { Line, PlotModel } from './model';

const ROWS_PER_PART = 200;
/** A command that was sent this long before the first sample may be its cause, so it is kept. */
const MARK_LEAD_MS = 60_000;

/** A cell of the user's text. The apostrophe keeps a spreadsheet from reading a formula or number. */
function textCell(text: string): string {
  const safe = /^\p{L}/u.test(text) ? text : `'${text}`;
  return /[",;\t\r\n]/.test(safe) ? `"${safe.replaceAll('"', '""')}"` : safe;
}

const numberCell = (value: number) => (Number.isFinite(value) ? String(value) : '');

/** Twelve digits leave out the binary noise of a result such as 0.30000000000000004. */
const convertedCell = (result: number) => numberCell(Number(result.toPrecision(12)));

/** Formats local times with milliseconds. It formats each second only once, which is much faster. */
function clockFormatter() {
  let second = NaN;
  let prefix = '';
  return (clockTime: number) => {
    const ms = Math.round(clockTime);
    if (Math.floor(ms / 1000) !== second) {
      second = Math.floor(ms / 1000);
      prefix = lightFormat(ms, 'yyyy-MM-dd HH:mm:ss.');
    }
    return prefix + String(ms - second * 1000).padStart(3, '0');
  };
}

/** Reads one line's samples in time order. */
class ColumnReader {
  /** The value in the current row. It is NaN if the line has no good sample there. */
  value = NaN;
  nextTime = Infinity;
  private index: number;
  private readonly end: number;

  constructor(
    readonly line: Line,
    private readonly history: ReadonlyHistory | undefined,
    times: TimeRange,
  ) {
    this.index = (history?.indexAt(times.from) ?? 0) - 1;
    this.end = history?.indexAfter(times.to) ?? 0;
    this.advance();
  }

  get remaining(): number {
    return this.end - this.index;
  }

  moveToRow(time: number): void {
    this.value = this.nextTime === time ? this.history!.valueAt(this.index) : NaN;
    // A break has the time of the sample before it, and is passed over here.
    while (this.nextTime === time) this.advance();
  }

  private advance(): void {
    this.index += 1;
    this.nextTime = this.index < this.end ? this.history!.timeAt(this.index) : Infinity;
  }
}

/**
 * Writes every sample within `times` as CSV, a few rows at a time. The model's readings have to be
 * a snapshot. Samples that were printed together share a row, and each mark is in the row of its time.
 */
export function* csvParts(model: PlotModel, times = ALL_TIME): Generator<FilePart> {
  const { readings, lines } = model;
  const columns = lines.map((line) => new ColumnReader(line, readings.history(line.id), times));
  const converted = columns.filter(({ line }) => line.conversion.computed);
  const start = coverageOf(model, times).from;
  const marksFrom = Math.max(times.from, start - MARK_LEAD_MS);
  const marks = marksIn(readings.marks, { from: marksFrom, to: times.to });
  const remaining = () => columns.reduce((sum, column) => sum + column.remaining, 0);
  const total = remaining();
  const clockCell = clockFormatter();

  const header = [
    'Time (s)',
    // An id needs no quotes, and the word after it keeps `007` from being read as a number.
    ...lines.map(({ id }) => `${id} (raw)`),
    'Clock time',
    ...converted.map(({ line }) => textCell(`${line.name} (${line.conversion.unit || 'readout'})`)),
    'Sent',
  ].join(',');
  // There is no byte order mark, because scripts would read it as part of the first column's name.
  let rows = [`${header}\r\n`];

  for (let markIndex = 0; ;) {
    const mark = marks[markIndex];
    let time = mark?.time ?? Infinity;
    for (const { nextTime } of columns) if (nextTime < time) time = nextTime;
    if (time === Infinity) break;
    let row = ((time - start) / 1000).toFixed(4);
    for (const column of columns) {
      column.moveToRow(time);
      row += `,${numberCell(column.value)}`;
    }
    row += `,${clockCell(readings.clockTimeOf(time))},`;
    for (const { line, value } of converted) {
      row += `${convertedCell(line.conversion.formula(value))},`;
    }
    if (mark?.time === time) {
      row += textCell(mark.text);
      markIndex += 1;
    }
    if (rows.push(`${row}\r\n`) < ROWS_PER_PART) continue;
    yield { text: rows.join(''), progress: 1 - remaining() / total };
    rows = [];
  }
  yield { text: rows.join(''), progress: 1 };
}
