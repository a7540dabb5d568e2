import { trimBlanks } from './lineSyntax';
import type { LineProblem } from './parseLine';
import type { LineShape } from './RecentLines';
import { toBytes } from './utf8';

export const LOG_LINES = 200;
const MAX_UNHEARD_IDS = 12;

export type LineKind =
  | 'sent'
  /** Its readings went to an item. */
  | 'reading'
  /** It has readings, but no item listens for them. */
  | 'unused'
  | 'failed'
  | 'overlong'
  /** A link's first line, which may have lost its start. */
  | 'skipped'
  | LineProblem;

export interface TrafficLine {
  /** Counts up with each line. */
  serial: number;
  kind: LineKind;
  bytes: string;
  /** On the `performance.now()` clock. */
  at: number;
  shape?: LineShape;
}

/** `text` is a sketch's own words and the commands that were typed, without the readings. */
export type TrafficFilter = 'all' | 'text';

const NOT_COUNTED = new Set<LineKind>(['sent', 'reading', 'unused', 'skipped']);

function append(log: TrafficLine[], line: TrafficLine): void {
  if (log.push(line) === 2 * LOG_LINES) log.splice(0, LOG_LINES);
}

/** Counts and the last lines in both directions. It notifies nobody: the Traffic sheet polls it. */
export class Traffic {
  bytesIn = 0;
  bytesOut = 0;
  ignored = 0;
  /** The first few ids that arrived with no item listening. */
  readonly unheardIds = new Set<string>();

  private logs: Record<TrafficFilter, TrafficLine[]> = { all: [], text: [] };
  private readonly streams = new WeakSet<LineShape>();
  private serial = 0;
  /** Until the open interface has a link, writes are the stops of the interface before it. */
  private linked = false;

  linkOpened(): void {
    this.linked = true;
  }

  recordLine(kind: LineKind, bytes: string, at: number, shape?: LineShape): void {
    const line = { serial: this.serial++, kind, bytes, at, shape };
    append(this.logs.all, line);
    if (!NOT_COUNTED.has(kind)) this.ignored += 1;
    if (shape && kind !== 'reading' && kind !== 'failed') this.recordText(line, shape);
  }

  recordWrite(bytes: string, at: number): void {
    if (!this.linked) return;
    this.bytesOut += bytes.length;
    // CR and LF are ordinary values in a message of raw bytes.
    const raw = /[^\t\r\n -~\x80-\xff]/.test(bytes);
    const lines = raw ? [bytes] : bytes.split(/[\r\n]+/).filter(trimBlanks);
    lines.forEach((line) => this.recordLine('sent', line, at));
  }

  /** Puts a typed command beside its reply. The full log gets it from `recordWrite`. */
  recordTyped(text: string, at: number): void {
    append(this.logs.text, { serial: this.serial++, kind: 'sent', bytes: toBytes(text), at });
  }

  noteUnheard(id: string): void {
    if (this.unheardIds.size < MAX_UNHEARD_IDS) this.unheardIds.add(id);
  }

  /** Oldest first. */
  lines(filter: TrafficFilter = 'all'): TrafficLine[] {
    return this.logs[filter].slice(-LOG_LINES);
  }

  reset(): void {
    this.bytesIn = this.bytesOut = this.ignored = 0;
    this.unheardIds.clear();
    this.logs = { all: [], text: [] };
    this.linked = false;
  }

  /** Of lines that repeat fast, the text log keeps only the first, which may be an error message. */
  private recordText(line: TrafficLine, shape: LineShape): void {
    if (!shape.streaming) {
      this.streams.delete(shape);
      append(this.logs.text, line);
    } else if (!this.streams.has(shape)) {
      this.streams.add(shape);
      const first = this.logs.text.find((old) => old.shape === shape && old.kind !== 'unused');
      this.logs.text = this.logs.text.filter((old) => old.shape !== shape || old === first);
    }
  }
}
