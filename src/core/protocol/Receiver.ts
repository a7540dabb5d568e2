import type { ReadingsStore } from '../readings/ReadingsStore';
import { LineFramer } from './LineFramer';
import { BLANK, FAILED_READING, looksLikeText, READING } from './lineSyntax';
import type { Traffic } from './Traffic';

/** How long a half line may wait before its line ending is taken to be missing. */
const ENDING_OVERDUE_MS = 2000;
/** How much of an overlong line the log shows. */
const OVERLONG_EXCERPT = 48;

export type WiringHint = 'baud-rate' | 'line-ending';

/** Turns the link's chunks into readings, and accounts for every line that gives none. */
export class Receiver {
  private readonly framer = new LineFramer(this.takeLine.bind(this), (start) =>
    this.traffic.record('overlong', start.slice(0, OVERLONG_EXCERPT), this.now),
  );
  private now = 0;
  private lineStartedAt = 0;

  constructor(
    private readonly readings: Pick<ReadingsStore, 'add' | 'commit' | 'breakLines'>,
    private readonly traffic: Traffic,
  ) {}

  push(chunk: string, now: number): void {
    const midLine = this.midLine;
    this.now = now;
    this.traffic.bytesIn += chunk.length;
    if (this.framer.push(chunk) || !midLine) this.lineStartedAt = now;
    this.readings.commit(now);
  }

  linkEnded(now: number): void {
    this.framer.reset();
    this.readings.breakLines(now);
  }

  /** What the bytes so far suggest is wrong at the other end, if anything. */
  hint(now: number): WiringHint | null {
    const overdue = this.midLine && now - this.lineStartedAt >= ENDING_OVERDUE_MS;
    const recent = this.traffic.lines().filter(({ kind }) => kind !== 'sent');
    const bytes = [...recent.slice(-3).map(({ text }) => text), this.framer.pending].join('');
    if (!looksLikeText(bytes.slice(-64))) return 'baud-rate';
    return overdue || this.framer.dropping ? 'line-ending' : null;
  }

  private get midLine(): boolean {
    return this.framer.dropping || this.framer.pending !== '';
  }

  private takeLine(line: string): void {
    const reading = READING.exec(line);
    const value = reading ? +reading[2]! : NaN;
    if (reading && Number.isFinite(value)) {
      // Adding zero turns -0 into 0.
      const heard = this.readings.add(reading[1]!, value + 0);
      this.traffic.record(heard ? 'reading' : 'unheard', line, this.now);
      if (!heard) this.traffic.noteUnheard(reading[1]!);
    } else if (!BLANK.test(line)) {
      const failedId = FAILED_READING.exec(line)?.[1];
      if (failedId) this.readings.add(failedId, NaN);
      this.traffic.record(failedId ? 'failed' : 'malformed', line, this.now);
    }
  }
}
