import { FAILED_WORD, NUMBER } from './lineSyntax';

const LINES_PER_SHAPE = 48;
/** For shapes that were seen once, and again for those that recur. */
const MAX_SHAPES = 64;
/** A shape whose kept lines all came within this time is a stream of readings, not a message. */
const STREAM_MS = 60_000;

/** The digits in `Cell 12:` or `t12 5`. They make a shape of their own, so that each cell keeps its lines. */
const SENSOR_NUMBER = String.raw`(?<=[A-Za-z_] ?)\d\d?(?= ?[:=])|(?<=^[A-Za-z_]+)\d\d?(?= [^ ]+$)`;
const VALUES = new RegExp(
  String.raw`(?=[-+.\dNnIiOo])(?:(${SENSOR_NUMBER})|${NUMBER}|\b${FAILED_WORD}(?![a-z]))`,
  'g',
);

/** A line such as `Temp:` or `Probe 2 =`. */
export const LABEL_ONLY = new RegExp(String.raw`^(?![+-]?\d|${FAILED_WORD})\D+(?:\d\d? ?)?[:=]$`);

export interface RecentLine {
  text: string;
  /** The line before it, which may be its label. It is empty unless this line starts with a value. */
  previous: string;
  /** Counts up with each line. */
  serial: number;
  at: number;
}

/** Lines that differ only in their numbers and blanks. */
export class LineShape {
  /** The newest few, oldest first. */
  readonly lines: RecentLine[] = [];
  /** Traffic's text log is collecting lines of this shape. */
  inTextLog = false;

  constructor(readonly firstSerial: number) {}

  get streaming(): boolean {
    const { lines } = this;
    return lines.length === LINES_PER_SHAPE && lines.at(-1)!.at - lines[0]!.at < STREAM_MS;
  }
}

/**
 * The last lines of each shape, so that a fast reading doesn't push out a slow one. Its size is
 * bounded, and lines that are seen only once never push out those that recur.
 */
export class RecentLines {
  private readonly seenOnce = new Map<string, LineShape>();
  private readonly recurring = new Map<string, LineShape>();
  private serial = 0;

  add(text: string, lineBefore: string, at: number): LineShape {
    // CR marks the place of each value, because no line can hold one.
    const key = text.replace(VALUES, '$1\r').replace(/[ \t\0]+/g, '');
    const previous = key[0] === '\r' ? lineBefore : '';
    const shape = this.shapeOf(LABEL_ONLY.test(previous) ? `${previous}\n${key}` : key);
    shape.lines.push({ text, previous, serial: this.serial++, at });
    if (shape.lines.length > LINES_PER_SHAPE) shape.lines.shift();
    return shape;
  }

  /** In the order in which they first arrived. */
  shapes(): LineShape[] {
    const shapes = [...this.seenOnce.values(), ...this.recurring.values()];
    return shapes.sort((a, b) => a.firstSerial - b.firstSerial);
  }

  clear(): void {
    this.seenOnce.clear();
    this.recurring.clear();
  }

  private shapeOf(key: string): LineShape {
    const known = this.recurring.get(key) ?? this.seenOnce.get(key);
    const shape = known ?? new LineShape(this.serial);
    const shapes = known ? this.recurring : this.seenOnce;
    // A map keeps the order of insertion, so its first key is the one that was seen longest ago.
    if (known && !this.recurring.delete(key)) this.seenOnce.delete(key);
    if (shapes.set(key, shape).size > MAX_SHAPES) shapes.delete(shapes.keys().next().value!);
    return shape;
  }
}
