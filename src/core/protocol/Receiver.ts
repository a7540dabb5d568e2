import { Emitter } from '../Emitter';
import { UnshownNumbers } from '../findReadings/UnshownNumbers';
import type { Panel } from '../panel/schema';
import type { ReadingsStore } from '../readings/ReadingsStore';
import { LineFramer, MAX_LINE_BYTES, MID_LINE_MS } from './LineFramer';
import { LineReader } from './LineReader';
import { type LineReading, looksLikeText, trimBlanks } from './lineSyntax';
import type { ParsedLine } from './parseLine';
import { RecentLines } from './RecentLines';
import type { LineKind, Traffic, TrafficLine } from './Traffic';
import { toBytes, toText } from './utf8';

/** How long a half line may wait before its line ending is taken to be missing. */
const ENDING_OVERDUE_MS = 2000;
/** A half line that is younger than this was probably only cut by the radio. */
const UNFINISHED_MS = 150;
const MAX_PROMPT_DIGITS = 4;
const MAX_HEARD_IDS = 500;
/** How much of an overlong line the log shows. */
const OVERLONG_EXCERPT = 48;

export type WiringHint = 'baud-rate' | 'line-ending';

export interface ReceivedLine {
  bytes: string;
  /** Decoded, with no padding at its ends. */
  text: string;
  readings: LineReading[];
}

const isFailed = ({ value }: LineReading) => Number.isNaN(value);

/** Turns the link's chunks into readings, and accounts for every line that gives none. */
export class Receiver {
  /** The open interface's patterns, and the ids that it shows. */
  reader = new LineReader({ linePatterns: [], lineEnd: null, items: [] });
  readonly recent = new RecentLines();
  /** The newest value of each id on this link, whether or not an item listens for it. */
  readonly heard = new Map<string, number>();
  readonly unshownNumbers = new UnshownNumbers(this);

  private readonly lines = new Emitter<ReceivedLine>();
  /** Gives each complete line, unless it is blank, overlong or skipped. */
  readonly onLine = this.lines.subscribe;

  private readonly framer = new LineFramer();
  private lineStartedAt = 0;
  /** When the link opened, until its first byte arrives. */
  private openedAt: number | null = null;
  private mayBeMidLine = false;
  private previousLine = '';
  private overdueCheck?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly readings: Pick<ReadingsStore, 'addChunk'>,
    private readonly traffic: Traffic,
  ) {}

  configure(panel: Pick<Panel, 'linePatterns' | 'lineEnd' | 'items'>): void {
    if (panel.lineEnd !== this.reader.lineEnd) {
      // These lines arrived some time ago, so they are not read as new.
      const earlier = this.framer.setLineEnd(toBytes(panel.lineEnd ?? ''));
      if (earlier.length > 0) this.mayBeMidLine = false;
      this.recent.clear();
    }
    this.reader = new LineReader(panel);
    this.rereadIds();
    this.unshownNumbers.recount();
  }

  linkOpened(now: number): void {
    this.forgetLines();
    this.openedAt = now;
    this.traffic.linkOpened();
  }

  push(chunk: string, now: number): void {
    if (chunk === '') return;
    if (this.openedAt !== null) this.mayBeMidLine = now - this.openedAt <= MID_LINE_MS;
    this.openedAt = null;
    if (this.framer.pending === '') this.lineStartedAt = now;
    const wasDropping = this.framer.dropping;
    const lines = this.framer.push(chunk);
    if (wasDropping && !this.framer.dropping) this.lineStartedAt = now;
    this.traffic.bytesIn += chunk.length;
    const readings: LineReading[][] = [];
    for (const bytes of lines) {
      const line = this.takeLine(bytes, now);
      this.mayBeMidLine = false;
      this.lineStartedAt = now;
      if (!line) continue;
      if (line.readings.length > 0) readings.push(line.readings);
      this.lines.emit(line);
    }
    const endsMidLine = this.framer.pending !== '';
    this.readings.addChunk(readings, now, endsMidLine);
    if (endsMidLine) this.checkEndingLater();
  }

  /** Forgets any half line. The recent lines stay, for the forms that show them. */
  linkEnded(): void {
    clearTimeout(this.overdueCheck);
    this.overdueCheck = undefined;
    this.framer.reset();
    this.previousLine = '';
  }

  /** Forgets everything about the interface that was open. */
  reset(): void {
    this.forgetLines();
    this.traffic.reset();
  }

  /** The last bytes of a line that is waiting for its end, such as a prompt. */
  unfinishedLine(now: number): TrafficLine | null {
    const bytes = trimBlanks(this.framer.pending.slice(-MAX_LINE_BYTES));
    const at = this.lineStartedAt;
    return bytes !== '' && now - at >= UNFINISHED_MS ? { kind: 'unfinished', bytes, at } : null;
  }

  /** The text that has waited too long for a line ending, or nothing. */
  unendedText(now: number): string {
    const overdue = this.framer.dropping || now - this.lineStartedAt >= ENDING_OVERDUE_MS;
    return overdue ? toText(this.framer.pending) : '';
  }

  /** What the bytes so far suggest is wrong at the other end, if anything. */
  hint(now: number): WiringHint | null {
    const received = this.traffic.lines().filter(({ kind }) => kind !== 'sent');
    const newest = [...received.slice(-3).map(({ bytes }) => bytes), this.framer.pending];
    if (!looksLikeText(toText(newest.join('')).slice(-64))) return 'baud-rate';
    // A prompt such as `Choose 1-3>` has no line ending either, but it has few digits.
    const digits = this.unendedText(now).replace(/\D/g, '').length;
    return digits > MAX_PROMPT_DIGITS || this.framer.dropping ? 'line-ending' : null;
  }

  private takeLine(bytes: string, now: number): ReceivedLine | null {
    const { reader, traffic, previousLine, lineStartedAt } = this;
    if (bytes.length > MAX_LINE_BYTES) {
      this.previousLine = '';
      traffic.recordLine('overlong', bytes.slice(0, OVERLONG_EXCERPT), lineStartedAt);
      return null;
    }
    const text = trimBlanks(toText(bytes));
    if (text === '') return null;
    if (this.mayBeMidLine && reader.couldBeTail(text)) {
      traffic.recordLine('skipped', bytes, lineStartedAt);
      return null;
    }
    this.previousLine = text;
    const parsed = reader.parse(text, previousLine);
    const kind = this.kindOf(text, parsed);
    const shape = this.recent.add(text, previousLine, now);
    this.noteIds(text, parsed.readings);
    traffic.recordLine(kind, bytes, lineStartedAt, shape);
    if (kind !== 'reading') this.unshownNumbers.consider(shape);
    return { bytes, text, readings: parsed.readings };
  }

  private noteIds(text: string, readings: LineReading[]): void {
    const unused = !this.reader.expects(text, readings);
    for (const { id, value } of readings) {
      if (this.heard.size < MAX_HEARD_IDS || this.heard.has(id)) this.heard.set(id, value);
      if (unused) this.traffic.noteUnused(id);
    }
  }

  /** Other patterns give the recent lines other ids. */
  private rereadIds(): void {
    this.heard.clear();
    this.traffic.unusedIds.clear();
    for (const { lines } of this.recent.shapes()) {
      const { text, previous } = lines.at(-1)!;
      this.noteIds(text, this.reader.parse(text, previous).readings);
    }
  }

  private kindOf(text: string, { readings, problem }: ParsedLine): LineKind {
    if (readings.some(isFailed)) return 'failed';
    return this.reader.expects(text, readings) ? 'reading' : (problem ?? 'unused');
  }

  private checkEndingLater(): void {
    this.overdueCheck ??= setTimeout(() => {
      this.overdueCheck = undefined;
      const text = this.unendedText(performance.now());
      if (text !== '') this.unshownNumbers.considerUnended(text);
      else if (this.framer.pending !== '') this.checkEndingLater();
    }, ENDING_OVERDUE_MS / 2);
  }

  private forgetLines(): void {
    this.linkEnded();
    this.recent.clear();
    this.rereadIds();
    this.unshownNumbers.recount();
  }
}
