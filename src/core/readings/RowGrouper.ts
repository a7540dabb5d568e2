import { BURST_MS, LONGEST_SPREAD_MS } from './Burst';
import type { Received } from './Readings';

/** A shorter pause between two lines may well be the radio's, and not the sketch's. */
const LONG_PAUSE_MS = 75;
/** An id that has been in the middle of a row starts rows after this many pauses in succession. */
const PAUSES_TO_LEAD = 16;
/** A row ends at this age even if the rest of a line is still on its way. */
const LONGEST_ROW_MS = 2000;

interface IdState {
  /** The row that it was last in. */
  row: number;
  /** How many more pauses it needs before it is taken for the start of a pass. */
  pausesNeeded: number;
}

/**
 * Decides which lines a sketch printed in one pass of its loop. An id that comes again starts a new
 * row. Pauses show which id is the first of a pass, since a link can open in the middle of one.
 */
export class RowGrouper {
  private readonly ids = new Map<string, IdState>();
  /** The id that starts each pass. */
  private leader: IdState | undefined;
  private row = { serial: 0, startedAt: -Infinity, pauseBeforeMs: 0, pausesWithinMs: 0 };
  /** The id that started this row, and the row that it was in before. */
  private first: { state: IdState; previousRow: number } | undefined;
  /** When the link fell silent between two lines. It is null while a line is unfinished. */
  private silentSince: number | null = -Infinity;
  private pauseMs = 0;

  startChunk(now: number, endsMidLine: boolean): void {
    if (this.silentSince !== null) this.pauseMs += now - this.silentSince;
    this.silentSince = endsMidLine ? null : now;
  }

  /** Takes a line of one or more readings, and returns whether it starts a new row. */
  addLine(line: readonly Received[], now: number): boolean {
    const states = line.map(({ id }) => this.stateOf(id));
    const state = states[0]!;
    const { row, pauseMs } = this;
    if (this.pauseStartsPass(state)) this.leader = state;
    row.pausesWithinMs += pauseMs;
    const startsRow =
      state === this.leader ||
      states.some((each) => each.row === row.serial) ||
      row.pausesWithinMs > LONGEST_SPREAD_MS ||
      now - row.startedAt > LONGEST_ROW_MS;
    if (startsRow) {
      const serial = row.serial + 1;
      this.row = { serial, startedAt: now, pauseBeforeMs: pauseMs, pausesWithinMs: 0 };
      this.first = { state, previousRow: state.row };
    } else this.leader = this.first?.state;
    states.forEach((each) => (each.row = this.row.serial));
    this.pauseMs = 0;
    return startsRow;
  }

  private pauseStartsPass(state: IdState): boolean {
    const { pauseMs, row } = this;
    const long = pauseMs >= LONG_PAUSE_MS;
    const wasInLastPass = state.row >= Math.max(0, this.first?.previousRow ?? 0);
    if (long && !wasInLastPass) return true;
    const standsOut = long
      ? pauseMs >= row.pauseBeforeMs / 2
      : pauseMs > Math.max(BURST_MS, row.pauseBeforeMs * 2);
    state.pausesNeeded = standsOut ? Math.max(0, state.pausesNeeded - 1) : PAUSES_TO_LEAD;
    return state.pausesNeeded === 0;
  }

  private stateOf(id: string): IdState {
    if (!this.ids.has(id)) this.ids.set(id, { row: -1, pausesNeeded: 0 });
    return this.ids.get(id)!;
  }
}
