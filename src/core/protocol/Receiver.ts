import { listenIdsOf } from '../panel/itemIo';
import type { Panel } from '../panel/schema';
import type { ReadingsStore } from '../readings/ReadingsStore';
import { LineFramer, MAX_LINE_BYTES } from './LineFramer';
import { BLANK, FAILED_READING, looksLikeText, PLAIN_NUMBER, READING } from './lineSyntax';
import type { Fault, Traffic } from './Traffic';

/** How long a half line may wait before its line ending is taken to be missing. */
const ENDING_OVERDUE_MS = 2000;

export type WiringHint = 'baud-rate' | 'line-ending';

/** Turns the link's chunks into readings, and accounts for every line that gives none. */
export class Receiver {
  private readonly framer = new LineFramer();
  private lineStartedAt = 0;

  constructor(
    private readonly readings: Pick<ReadingsStore, 'add' | 'commit' | 'breakLines'>,
    private readonly traffic: Traffic,
  ) {}

  configure({ items }: Panel): void {
    items.flatMap(listenIdsOf).forEach((id) => this.traffic.unheardIds.delete(id));
  }

  push(chunk: string, now: number): void {
    const { readings, traffic, midLine } = this;
    const lines = this.framer.push(chunk);
    traffic.bytesIn += chunk.length;
    if (lines.length > 0 || !midLine) this.lineStartedAt = now;
    let faults: (Fault | undefined)[] | undefined;
    for (let index = 0; index < lines.length; index += 1) {
      const line = lines[index]!;
      if (line === '') continue;
      // Nearly every line is a known id, one space and plain digits, and is spared the full syntax.
      const gap = line.indexOf(' ');
      const digits = line.slice(gap + 1);
      const plain = gap > 0 && line.length <= MAX_LINE_BYTES && PLAIN_NUMBER.test(digits);
      // Adding zero turns -0 into 0.
      if (plain && readings.add(line.slice(0, gap), +digits + 0)) continue;
      (faults ??= [])[index] = this.takeLine(line);
    }
    traffic.recordLines(lines, faults, now);
    readings.commit(now);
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

  private takeLine(line: string): Fault | undefined {
    if (line.length > MAX_LINE_BYTES) return 'overlong';
    const [, id, number] = READING.exec(line) ?? [];
    if (id && Number.isFinite(Number(number))) {
      if (this.readings.add(id, Number(number) + 0)) return undefined;
      this.traffic.noteUnheard(id);
      return 'unheard';
    }
    const failedId = FAILED_READING.exec(line)?.[1];
    if (!failedId) return BLANK.test(line) ? undefined : 'malformed';
    this.readings.add(failedId, NaN);
    return 'failed';
  }
}
