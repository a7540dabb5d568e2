import { MAX_LINE_BYTES } from './LineFramer';
import { BLANK, whyIgnored } from './lineSyntax';

export const LOG_LINES = 200;
const MAX_UNHEARD_IDS = 12;
/** How much of an overlong line the log shows. */
const OVERLONG_EXCERPT = 48;

/** Why a line that came in changed nothing. */
export type Fault = 'unheard' | 'failed' | 'malformed' | 'overlong';
type Kind = 'sent' | 'reading' | Fault;

/** The lines of one chunk or write. Those with no kind are readings, or blank. */
interface Batch {
  lines: string[];
  kinds: (Kind | undefined)[] | undefined;
  at: number;
}

export interface TrafficLine {
  kind: Kind;
  text: string;
  /** On the `performance.now()` clock. */
  at: number;
}

/** Why a line changed nothing, or null if it was sent or read. */
export function remarkOn({ kind, text }: TrafficLine): string | null {
  if (kind === 'unheard') return 'No item listens for this id';
  if (kind === 'failed') return 'Ignored: the sensor’s reading failed';
  if (kind === 'overlong') return `Ignored: longer than ${MAX_LINE_BYTES} bytes`;
  return kind === 'malformed' ? `Ignored: ${whyIgnored(text)}` : null;
}

const isIgnored = (kind?: Kind) => kind === 'failed' || kind === 'malformed' || kind === 'overlong';

const linesOf = ({ lines, kinds, at }: Batch) =>
  lines.flatMap((line, index): TrafficLine[] => {
    const kind = kinds?.[index] ?? 'reading';
    const text = kind === 'overlong' ? line.slice(0, OVERLONG_EXCERPT) : line;
    return kind === 'reading' && BLANK.test(line) ? [] : [{ kind, text, at }];
  });

/** Counts and the last lines in both directions. It notifies nobody: the traffic sheet polls it. */
export class Traffic {
  bytesIn = 0;
  bytesOut = 0;
  ignored = 0;
  /** The first few ids that arrived with no item listening. */
  readonly unheardIds = new Set<string>();

  /** Each time `batches` holds a log's worth of lines, it takes the place of `older`. */
  private older: Batch[] = [];
  private batches: Batch[] = [];
  private linesHeld = 0;

  recordLines(lines: string[], kinds: Batch['kinds'], at: number): void {
    const count = lines[0] === '' ? lines.length - 1 : lines.length;
    if (count === 0) return;
    if (kinds) this.ignored += kinds.filter(isIgnored).length;
    this.batches.push({ lines, kinds, at });
    this.linesHeld += count;
    if (this.linesHeld < LOG_LINES) return;
    this.older = this.batches;
    this.batches = [];
    this.linesHeld = 0;
  }

  recordWrite(text: string, bytes: number, at: number): void {
    const lines: string[] = text.match(/[^\r\n]+/g) ?? [];
    this.bytesOut += bytes;
    this.recordLines(
      lines,
      lines.map(() => 'sent'),
      at,
    );
  }

  noteUnheard(id: string): void {
    if (this.unheardIds.size < MAX_UNHEARD_IDS) this.unheardIds.add(id);
  }

  /** Oldest first. */
  lines(): TrafficLine[] {
    return [...this.older, ...this.batches].flatMap(linesOf).slice(-LOG_LINES);
  }

  reset(): void {
    this.bytesIn = this.bytesOut = this.ignored = this.linesHeld = 0;
    this.unheardIds.clear();
    this.older = [];
    this.batches = [];
  }
}
