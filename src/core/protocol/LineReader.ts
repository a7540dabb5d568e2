import { staysPut } from '../controls/Control';
import { ioOf, listenIdsOf, type MessageOutput, type ValueOutput } from '../panel/itemIo';
import type { Panel } from '../panel/schema';
import { LinePattern } from './linePattern';
import { collapseBlanks, type LineReading, trimBlanks } from './lineSyntax';
import { type ParsedLine, parseLine } from './parseLine';
import { PatternIndex } from './PatternIndex';

type Output = ValueOutput | MessageOutput;

const messagesOf = (sends: Output) =>
  sends.kind === 'messages' ? [sends.press, sends.release] : [];

/** A switch's ids are in its messages, as in `pump 1`. */
const idsOf = (sends: Output) =>
  (sends.kind === 'values'
    ? sends.fields
    : messagesOf(sends).flatMap((message) => parseLine(message).readings)
  ).map(({ id }) => id);

/** How one interface reads lines: its patterns, and the ids that its items show. */
export class LineReader {
  readonly lineEnd: string | null;
  /** The ids that indicators listen for. */
  readonly listenIds: ReadonlySet<string>;
  /** Those, and the ids that controls follow. */
  readonly shownIds: ReadonlySet<string>;
  readonly patterns: readonly LinePattern[];
  /** The ids that the patterns give. */
  readonly patternIds: ReadonlySet<string>;
  readonly switchMessages: ReadonlySet<string>;
  private readonly expectedIds: ReadonlySet<string>;
  private readonly patternIndex: PatternIndex;

  constructor({ linePatterns, lineEnd, items }: Pick<Panel, 'linePatterns' | 'lineEnd' | 'items'>) {
    this.lineEnd = lineEnd;
    this.patterns = linePatterns.map((source) => new LinePattern(source));
    this.patternIndex = new PatternIndex(this.patterns);
    this.patternIds = new Set(this.patterns.flatMap(({ ids }) => ids));
    this.listenIds = new Set(items.flatMap(listenIdsOf));
    // A sketch may report the state of a control that stays where it is put.
    const reported = items.flatMap((item) => ioOf(item).sends ?? []).filter(staysPut);
    const followed = reported.filter(({ followDevice }) => followDevice);
    this.shownIds = new Set([...this.listenIds, ...followed.flatMap(idsOf)]);
    this.expectedIds = new Set([...this.listenIds, ...reported.flatMap(idsOf)]);
    this.switchMessages = new Set(reported.flatMap(messagesOf).map(trimBlanks));
  }

  readonly shows = ({ id }: LineReading): boolean => this.shownIds.has(id);

  parse(text: string, previous = ''): ParsedLine {
    return parseLine(text, this.patternIndex.candidatesFor(text), previous);
  }

  /** Whether the interface has a use for a line: an item shows it, or it reports a control's state. */
  expects(text: string, readings: LineReading[]): boolean {
    return readings.some(({ id }) => this.expectedIds.has(id)) || this.switchMessages.has(text);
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
