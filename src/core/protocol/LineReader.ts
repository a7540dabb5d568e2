import { ioOf, listenIdsOf } from '../panel/itemIo';
import type { Item } from '../panel/itemSchema';
import type { Panel } from '../panel/schema';
import { LinePattern } from './linePattern';
import { collapseBlanks, type LineReading } from './lineSyntax';
import { type ParsedLine, parseLine } from './parseLine';

/** The ids of a control that follows the device. A switch's are in its messages, as in `pump 1`. */
function followedIdsOf(item: Item): string[] {
  const { sends } = ioOf(item);
  if (!sends?.followDevice) return [];
  const followed =
    sends.kind === 'values'
      ? sends.fields
      : [sends.press, sends.release].flatMap((message) => parseLine(message).readings);
  return followed.map(({ id }) => id);
}

/** How one interface reads lines: its patterns, and the ids that its items show. */
export class LineReader {
  readonly lineEnd: string | null;
  /** The ids that indicators listen for. */
  readonly listenIds: ReadonlySet<string>;
  /** Those, and the ids that controls follow. */
  readonly shownIds: ReadonlySet<string>;
  private readonly patterns: LinePattern[];

  constructor({ linePatterns, lineEnd, items }: Pick<Panel, 'linePatterns' | 'lineEnd' | 'items'>) {
    this.lineEnd = lineEnd;
    this.patterns = linePatterns.map((source) => new LinePattern(source));
    this.listenIds = new Set(items.flatMap(listenIdsOf));
    this.shownIds = new Set([...this.listenIds, ...items.flatMap(followedIdsOf)]);
  }

  readonly shows = ({ id }: LineReading): boolean => this.shownIds.has(id);

  parse(text: string, previous = ''): ParsedLine {
    return parseLine(text, this.patterns, previous);
  }

  /** The readings of a `RecentLine`'s text, which may start with the line before it. */
  readingsOf(recentText: string): LineReading[] {
    const [text = '', previous] = recentText.split('\n').reverse();
    return this.parse(text, previous).readings;
  }

  /**
   * Whether `text` would be misread if its start were missing: `d 870` may be the end of `speed 870`,
   * and `31,5` the end of `731,5`.
   */
  couldBeTail(text: string): boolean {
    const line = collapseBlanks(text);
    const matching = this.patterns.filter((pattern) => pattern.match(line));
    const starts =
      matching.length > 0
        ? matching.map(({ labels }) => labels[0]!)
        : parseLine(line).readings.map(({ id }) => id);
    const labels = [...this.shownIds, ...this.patterns.flatMap((pattern) => pattern.labels)];
    const laterLabels = this.patterns.flatMap((pattern) => pattern.labels.slice(1));
    return starts.some(
      (start) =>
        start === '' ||
        laterLabels.includes(start) ||
        labels.some((label) => label !== start && label.endsWith(start)),
    );
  }
}
