import { clamp } from '../numbers';
import { BURST_MS, LONGEST_SPREAD_MS } from './Burst';
import { Pauses } from './Pauses';
import type { Received } from './Readings';

/** A shorter pause between two lines may well be the radio's, and not the sketch's. */
const LONG_PAUSE_MS = 75;
/** A row ends at this age even if the rest of a line is still on its way. */
const LONGEST_ROW_MS = 2000;
/** How many pauses in succession make it this sure that they are the sketch's. */
const PAUSES = { possible: 4, likely: 6, certain: 16 };

interface IdState {
  id: string;
  /** The row and the burst that it was last in. */
  row: number;
  burst: number;
  rowCount: number;
  pauses: Pauses;
}

/** Whether other lines follow the first, and none of them starts with the same id. */
export const couldBeOnePass = (lines: readonly (readonly Received[])[]) =>
  lines.length > 1 && lines.every((line, at) => at === 0 || line[0]!.id !== lines[0]![0]!.id);

/**
 * Decides which lines a sketch printed in one pass of its loop. A row ends where the order of the ids
 * starts again. That order is wrong if the link opened in the middle of a pass. Only pauses that keep
 * coming before one id change it, because any single pause may be the radio's.
 */
export class RowGrouper {
  private readonly states = new Map<string, IdState>();
  /** The ids in the order in which a pass prints them. */
  private readonly order: IdState[] = [];
  private row = { serial: 0, startedAt: -Infinity, steadyPausesMs: 0, startedByPause: false };
  /** The first and the last id of this row. */
  private first: IdState | undefined;
  private last: IdState | undefined;
  /** A burst is the lines between two pauses. */
  private burst = 0;
  /** The last row in which a burst was seen to be something other than one whole pass. */
  private raggedRow = -Infinity;
  /** The silence before the link's first line, before the previous line, and since then. */
  private openingPauseMs = 0;
  private previousPauseMs = 0;
  private pauseMs = 0;

  /** `silentSince` is when the link opened or a line ended. It is null while a line is unfinished. */
  constructor(
    private readonly plotOrder: () => readonly string[],
    private silentSince: number | null = null,
  ) {}

  startChunk(now: number, endsMidLine: boolean): void {
    const silenceMs = now - (this.silentSince ?? now);
    if (this.last) this.pauseMs += silenceMs;
    else this.openingPauseMs += silenceMs;
    this.silentSince = endsMidLine ? null : now;
    if (endsMidLine) this.raggedRow = this.row.serial;
  }

  /**
   * Takes a line of one or more readings, and returns whether it starts a new row. `leadsChunk` is
   * true for the first line of a chunk that could be one pass.
   */
  addLine(line: readonly Received[], now: number, leadsChunk: boolean): boolean {
    const { row, order, pauseMs } = this;
    const states = line.map(({ id }) => (this.last = this.stateOf(id)));
    const state = states[0]!;
    const paused = pauseMs > BURST_MS;
    if (paused || !row.startedByPause) state.pauses.add(pauseMs, this.previousPauseMs);
    if (state.pauses.steady >= PAUSES.likely) row.steadyPausesMs += pauseMs;
    // While the passes arrive one by one, an id that only some of them print stays with its burst.
    const keepsToBurst =
      (state.rowCount + 1) * 1.5 < row.serial && row.serial - this.raggedRow > PAUSES.likely;
    const startedByPause = paused && leadsChunk && (keepsToBurst || this.pauseStartsPass(state));
    const restartsOrder = order.indexOf(state) < order.indexOf(this.first ?? state);
    const startsRow =
      startedByPause ||
      (restartsOrder && (paused || !keepsToBurst) && !row.startedByPause) ||
      states.some((each) => each.row === row.serial) ||
      Math.max(pauseMs, row.steadyPausesMs) > LONGEST_SPREAD_MS ||
      now - row.startedAt > LONGEST_ROW_MS;
    if (startedByPause && state.pauses.distinct >= PAUSES.likely) {
      order.push(...order.splice(0, order.indexOf(state)));
    }
    if (startsRow) {
      this.row = { serial: row.serial + 1, startedAt: now, steadyPausesMs: 0, startedByPause };
      this.first = state;
    }
    if (paused) this.burst += 1;
    if (state.burst === this.burst) this.raggedRow = this.row.serial;
    states.forEach((each) => {
      each.row = this.row.serial;
      each.burst = this.burst;
      each.rowCount += 1;
    });
    this.previousPauseMs = pauseMs;
    this.pauseMs = 0;
    return startsRow;
  }

  private pauseStartsPass({ id, pauses: { count, steady, distinct } }: IdState): boolean {
    const { pauseMs, openingPauseMs } = this;
    const plotOrder = this.plotOrder();
    const isPlottedEarlier = plotOrder.indexOf(id) < plotOrder.indexOf(this.order[0]!.id);
    if (Math.min(steady, distinct) >= clamp(count, PAUSES.possible, PAUSES.certain)) {
      return isPlottedEarlier || pauseMs > openingPauseMs;
    }
    // Until the pauses can tell, a sketch is taken to print its ids in the order of the plots.
    const openedMidPass = isPlottedEarlier && openingPauseMs <= LONGEST_SPREAD_MS;
    return distinct === count && pauseMs > (openedMidPass ? LONG_PAUSE_MS : LONGEST_SPREAD_MS);
  }

  /** A new id takes its place in the order after the one that was printed before it. */
  private stateOf(id: string): IdState {
    const { order, last } = this;
    let state = this.states.get(id);
    if (!state) {
      this.states.set(id, (state = { id, row: -1, burst: -1, rowCount: 0, pauses: new Pauses() }));
      order.splice(last ? order.indexOf(last) + 1 : 0, 0, state);
    }
    return state;
  }
}
