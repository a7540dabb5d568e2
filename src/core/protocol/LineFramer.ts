import { escapeRegExp } from './lineSyntax';

export const MAX_LINE_BYTES = 256;
/** A line that begins this soon after the link opens may have been under way already. */
export const MID_LINE_MS = 100;
/** How much is kept of a line that doesn't end, so that Find readings can propose a line end. */
const KEPT_BYTES = 1024;

/** A sketch that writes its whole buffer sends NUL bytes after each line's end. */
const withoutLeadingNuls = (line: string) => (line[0] === '\0' ? line.replace(/^\0+/, '') : line);

/** Cuts chunks of bytes into lines at CR, LF and the interface's own line end. */
export class LineFramer {
  /** The line so far, or the end of it if it is overlong. */
  pending = '';
  /** The pending line is overlong, and is being dropped up to its end. */
  dropping = false;
  private lineEnd = '';
  private separator = /[\r\n]+/;

  /** `lineEnd` is in bytes, and may be empty. This gives the lines that it ends in the pending bytes. */
  setLineEnd(lineEnd: string): string[] {
    this.lineEnd = lineEnd;
    this.separator = new RegExp(`[\r\n]+${lineEnd && `|${escapeRegExp(lineEnd)}`}`);
    return this.push('');
  }

  /** The lines that `chunk` ends. Some may be empty. An overlong line is given once, and early. */
  push(chunk: string): string[] {
    const lines = (this.pending + chunk).split(this.separator).map(withoutLeadingNuls);
    const pending = lines.pop()!;
    if (this.dropping && lines.length > 0) {
      lines.shift();
      this.dropping = false;
    }
    const partOfLineEnd = Math.max(0, this.lineEnd.length - 1);
    if (!this.dropping && pending.length > MAX_LINE_BYTES + partOfLineEnd) {
      lines.push(pending);
      this.dropping = true;
    }
    this.pending = pending.slice(-KEPT_BYTES);
    return lines;
  }

  reset(): void {
    this.pending = '';
    this.dropping = false;
  }
}
