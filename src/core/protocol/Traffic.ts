import { isPlainText, trimBlanks } from './lineSyntax';
import type { LineProblem } from './parseLine';
import type { LineShape } from './RecentLines';
import { toBytes, toText } from './utf8';

export const LOG_LINES = 200;
const MAX_UNUSED_IDS = 12;
const MAX_RECENT_COMMANDS = 10;

export type LineKind =
  | 'sent'
  /** It went to an item, or it reports a control's state. */
  | 'reading'
  /** It has readings, but no item listens for them. */
  | 'unused'
  | 'failed'
  | 'overlong'
  /** It has no line ending yet. */
  | 'unfinished'
  /** A link's first line, which may have lost its start. */
  | 'skipped'
  | LineProblem;

export interface TrafficLine {
  kind: LineKind;
  bytes: string;
  /** When its first byte was sent or received, on the `performance.now()` clock. */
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
  readonly unusedIds = new Set<string>();
  /** What the user has typed, newest first. */
  recentCommands: string[] = [];

  private logs: Record<TrafficFilter, TrafficLine[]> = { all: [], text: [] };
  /** Until the open interface has a link, writes are the stops of the interface before it. */
  private linked = false;

  linkOpened(): void {
    this.linked = true;
  }

  recordLine(kind: LineKind, bytes: string, at: number, shape?: LineShape): void {
    const line = { kind, bytes, at, shape };
    append(this.logs.all, line);
    if (!NOT_COUNTED.has(kind)) this.ignored += 1;
    if (shape) this.recordText(line, shape);
  }

  recordWrite(bytes: string, at: number): void {
    if (!this.linked) return;
    this.bytesOut += bytes.length;
    // CR and LF are ordinary values in a message of raw bytes.
    const raw = !isPlainText(toText(bytes));
    const lines = raw ? [bytes] : bytes.split(/[\r\n]+/).filter(trimBlanks);
    lines.forEach((line) => this.recordLine('sent', line, at));
  }

  /** Puts a typed command beside its reply. The full log gets it from `recordWrite`. */
  recordTyped(text: string, at: number): void {
    append(this.logs.text, { kind: 'sent', bytes: toBytes(text), at });
    this.recentCommands = [...new Set([text, ...this.recentCommands])].slice(
      0,
      MAX_RECENT_COMMANDS,
    );
  }

  noteUnused(id: string): void {
    if (this.unusedIds.size < MAX_UNUSED_IDS) this.unusedIds.add(id);
  }

  /** Oldest first. A prompt comes before its answer, although its line ends later. */
  lines(filter: TrafficFilter = 'all'): TrafficLine[] {
    return this.logs[filter].slice(-LOG_LINES).sort((a, b) => a.at - b.at);
  }

  reset(): void {
    this.bytesIn = this.bytesOut = this.ignored = 0;
    this.unusedIds.clear();
    this.logs = { all: [], text: [] };
    this.recentCommands = [];
    this.linked = false;
  }

  /**
   * Lines leave the text log once their shape gives readings or repeats fast. The first of a fast
   * message stays, because it may be an error.
   */
  private recordText(line: TrafficLine, shape: LineShape): void {
    const isReading = line.kind === 'reading' || line.kind === 'failed';
    if (!isReading && !shape.streaming) {
      shape.inTextLog = true;
      append(this.logs.text, line);
    } else if (shape.inTextLog) {
      shape.inTextLog = false;
      const isMessage = !isReading && line.kind !== 'unused';
      const first = isMessage && this.logs.text.find((old) => old.shape === shape);
      this.logs.text = this.logs.text.filter((old) => old.shape !== shape || old === first);
    }
  }
}
