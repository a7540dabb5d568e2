export const MAX_LINE_BYTES = 256;

const TERMINATORS = /[\r\n]+/;

/** Cuts chunks into lines at CR or LF, holding no more than one line's worth. */
export class LineFramer {
  /** The line so far. */
  pending = '';
  /** An overlong line is being dropped, up to its terminator. */
  dropping = false;

  /**
   * The lines that `chunk` ends, the first of which may be empty. An overlong line is given once, as
   * soon as it is past the limit.
   */
  push(chunk: string): string[] {
    const lines = (this.pending + chunk).split(TERMINATORS);
    if (this.dropping) {
      lines[0] = '';
      this.dropping = lines.length === 1;
    }
    this.pending = lines.pop()!;
    if (this.pending.length > MAX_LINE_BYTES) {
      lines.push(this.pending);
      this.pending = '';
      this.dropping = true;
    }
    return lines;
  }

  reset(): void {
    this.pending = '';
    this.dropping = false;
  }
}
