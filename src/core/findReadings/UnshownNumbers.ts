import { Observable } from '../Observable';
import type { LineReader } from '../protocol/LineReader';
import type { LineShape, RecentLine, RecentLines } from '../protocol/RecentLines';
import { headerLabels, labelOf } from './labels';
import { proposeLineEnd } from './lineEnd';
import { splitLines } from './splitLines';

/** How often a line must arrive to count as a reading that recurs, not a banner or a reply. */
export const RECURS_FROM = 3;

type State = 'none' | 'once' | 'recurring';

/** Notices when numbers arrive that no item shows, so that Run can offer Find readings. */
export class UnshownNumbers {
  readonly state = new Observable<State>('none');

  constructor(private readonly source: { reader: LineReader; recent: RecentLines }) {}

  /** A line of `shape` has arrived. Only its first few can change the state. */
  consider(shape: LineShape): void {
    if (shape.lines.length <= RECURS_FROM) this.state.set(this.stateWith(this.state.get(), shape));
  }

  considerUnended(text: string): void {
    if (this.state.get() === 'recurring' || this.source.reader.lineEnd !== null) return;
    if (proposeLineEnd(text)) this.state.set('recurring');
  }

  /** The interface has changed, or its recent lines are gone. */
  recount(): void {
    let state: State = 'none';
    for (const shape of this.source.recent.shapes()) state = this.stateWith(state, shape);
    this.state.set(state);
  }

  private stateWith(state: State, { lines }: LineShape): State {
    const raised = lines.length >= RECURS_FROM ? 'recurring' : 'once';
    if (state === raised || state === 'recurring') return state;
    const { reader } = this.source;
    const newest = lines.slice(-RECURS_FROM);
    const unshown = newest.filter(
      ({ text, previous }) => !reader.expects(text, reader.parse(text, previous).readings),
    );
    return splitLines(unshown).length > 0 && !this.areHeaders(unshown) ? raised : state;
  }

  /** Whether these lines, such as `A0,A1`, only name the columns that a pattern reads. */
  private areHeaders(lines: RecentLine[]): boolean {
    const { text } = lines[0]!;
    const count = headerLabels(text).length;
    return (
      lines.every((line) => line.text === text) &&
      this.source.reader.patterns.some(
        ({ labels }) => labels.length === count && !labels.some((label) => labelOf(label).label),
      )
    );
  }
}
