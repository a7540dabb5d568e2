export const MAX_LINE_BYTES = 256;

/** Cuts chunks into lines at CR or LF, holding no more than one line's worth. */
export class LineFramer {
  /** The line so far. */
  pending = '';
  /** An overlong line is being dropped, up to its terminator. */
  dropping = false;

  constructor(
    private readonly onLine: (line: string) => void,
    private readonly onOverlong: (start: string) => void,
  ) {}

  /** Returns whether the chunk held a terminator. */
  push(chunk: string): boolean {
    let start = 0;
    let cr = chunk.indexOf('\r');
    let lf = chunk.indexOf('\n');
    while (cr >= 0 || lf >= 0) {
      const end = cr < 0 || (lf >= 0 && lf < cr) ? lf : cr;
      const line = this.pending + chunk.slice(start, end);
      this.pending = '';
      if (this.dropping) this.dropping = false;
      else if (line.length > MAX_LINE_BYTES) this.onOverlong(line);
      else if (line) this.onLine(line);
      start = lf === end + 1 ? end + 2 : end + 1;
      if (cr >= 0 && cr < start) cr = chunk.indexOf('\r', start);
      if (lf >= 0 && lf < start) lf = chunk.indexOf('\n', start);
    }
    if (!this.dropping) this.pending += chunk.slice(start);
    if (this.pending.length > MAX_LINE_BYTES) {
      this.onOverlong(this.pending);
      this.pending = '';
      this.dropping = true;
    }
    return start > 0;
  }

  reset(): void {
    this.pending = '';
    this.dropping = false;
  }
}
