import { MAX_LINE_BYTES } from './LineFramer';
import { whyIgnored } from './lineSyntax';

export const LOG_LINES = 200;
const MAX_UNHEARD_IDS = 12;

type Kind = 'sent' | 'reading' | 'unheard' | 'failed' | 'malformed' | 'overlong';

export interface TrafficLine {
  /** Its place among all lines, counting from 0. */
  serial: number;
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

/** Counts and the last lines in both directions. It notifies nobody: the traffic sheet polls it. */
export class Traffic {
  bytesIn = 0;
  bytesOut = 0;
  ignored = 0;
  /** The first few ids that arrived with no item listening. */
  readonly unheardIds = new Set<string>();

  private count = 0;
  // A ring in parallel arrays, so that recording a line allocates nothing.
  private readonly kinds = new Array<Kind>(LOG_LINES).fill('sent');
  private readonly texts = new Array<string>(LOG_LINES).fill('');
  private readonly times = new Float64Array(LOG_LINES);

  record(kind: Kind, text: string, at: number): void {
    const slot = this.count++ % LOG_LINES;
    this.kinds[slot] = kind;
    this.texts[slot] = text;
    this.times[slot] = at;
    if (kind !== 'reading' && kind !== 'unheard' && kind !== 'sent') this.ignored += 1;
  }

  recordWrite(text: string, bytes: number, at: number): void {
    this.bytesOut += bytes;
    text.match(/[^\r\n]+/g)?.forEach((line) => this.record('sent', line, at));
  }

  noteUnheard(id: string): void {
    if (this.unheardIds.size < MAX_UNHEARD_IDS) this.unheardIds.add(id);
  }

  /** Oldest first. */
  lines(): TrafficLine[] {
    const length = Math.min(this.count, LOG_LINES);
    return Array.from({ length }, (_, index) => {
      const serial = this.count - length + index;
      const slot = serial % LOG_LINES;
      return { serial, kind: this.kinds[slot]!, text: this.texts[slot]!, at: this.times[slot]! };
    });
  }

  reset(): void {
    this.bytesIn = this.bytesOut = this.ignored = this.count = 0;
    this.unheardIds.clear();
    this.texts.fill('');
  }
}
