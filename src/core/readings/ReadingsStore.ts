import type { Unsubscribe } from '../Emitter';
import { Observable } from '../Observable';
import { ioOf } from '../panel/itemIo';
import type { Panel } from '../panel/schema';
import type { ReadonlyHistory } from './History';
import { LatestReading } from './LatestReading';
import { type Mark, NO_READING, type Reading, type Readings, type Received } from './Readings';
import { Recording } from './Recording';
import { RenderScheduler } from './RenderScheduler';
import { Topics } from './Topics';
import { WallClock } from './WallClock';

const MOST_MARKS = 10_000;

/** What the user has chosen on one plot. Its card and its full screen share this. */
export interface PlotState {
  /** What the plot shows while it is paused. */
  snapshot: Readings | null;
  hiddenIds: readonly string[];
}

/** What the device has reported to one interface. It is kept until another interface is opened. */
export class ReadingsStore implements Readings {
  readonly live = true;
  readonly scheduler = new RenderScheduler();
  marks: Mark[] = [];

  private panelId: string | undefined;
  private latestById = new Map<string, LatestReading>();
  private recording = new Recording();
  private readonly plotStates = new Map<string, Observable<PlotState>>();
  private readonly clock = new WallClock();
  private readonly changes = new Topics();

  /** Takes on the interface that is open: at first, and after each edit. */
  configure(panel: Pick<Panel, 'id' | 'items'>): void {
    if (panel.id !== (this.panelId ?? panel.id)) this.reset();
    this.panelId = panel.id;
    const inputs = panel.items.flatMap((item) => ioOf(item).listensFor);
    this.latestById = new Map(
      inputs.map(({ id }) => [id, this.latestById.get(id) ?? new LatestReading()]),
    );
    this.recording.setPlotted(new Set(inputs.filter(({ plotted }) => plotted).map(({ id }) => id)));
    this.changes.emitAll();
  }

  listensFor(id: string): boolean {
    return this.latestById.has(id);
  }

  /**
   * Takes the readings of a chunk, line by line. It is called for chunks without readings too,
   * because `endsMidLine` tells a cut by the radio from a pause in the sketch.
   */
  addChunk(lines: readonly (readonly Received[])[], now: number, endsMidLine: boolean): void {
    const heard = new Set<string>();
    for (const line of lines) {
      for (const { id, value } of line) {
        const latest = this.latestById.get(id);
        if (!latest) continue;
        if (Number.isFinite(latest.staleAt) && now >= latest.staleAt) this.recording.breakLine(id);
        latest.set(value, now);
        heard.add(id);
      }
    }
    this.syncClock();
    this.recording.addChunk(lines, now, endsMidLine);
    heard.forEach((id) => this.changes.emit(id));
  }

  /** No sample of this link is given a time before `now`. */
  linkOpened(now: number): void {
    this.recording.interrupt(now);
  }

  /** Every reading is stale until its id is heard on the next link. */
  linkEnded(now: number): void {
    this.recording.interrupt(now);
    this.latestById.forEach((latest) => latest.linkChanged());
    this.changes.emitAll();
  }

  /** Records something that the user sent, to be shown beside the readings. */
  mark(text: string, now: number): void {
    this.syncClock();
    this.marks.push({ time: now, text: text.trim().replace(/\s*[\r\n]\s*/g, '; ') });
    if (this.marks.length > MOST_MARKS) this.marks.shift();
  }

  endTime(): number {
    return Math.max(performance.now(), this.recording.lastSampleAt);
  }

  /** Returns the same object until the reading changes. */
  latest(id: string): Reading {
    return this.latestById.get(id)?.at(performance.now()) ?? NO_READING;
  }

  /** The time from which `id` is stale, unless it is heard again. No listener is called then. */
  staleAt(id: string): number {
    return this.latestById.get(id)?.staleAt ?? -Infinity;
  }

  history(id: string): ReadonlyHistory | undefined {
    return this.recording.history(id);
  }

  clockTimeOf(time: number): number {
    return this.clock.timeOf(time);
  }

  /** Forgets the samples of `ids`, but not their latest readings. */
  clear(ids: readonly string[]): void {
    for (const id of ids) {
      this.recording.clear(id);
      this.changes.emit(id);
    }
  }

  /**
   * The readings of `ids` as they are now, whatever arrives later. A line that is added to a paused
   * plot gets what the recording still holds of it from before the pause.
   */
  snapshot(ids: readonly string[]): Readings {
    const endTime = this.endTime();
    const latest = new Map(ids.map((id) => [id, this.latest(id)]));
    const histories = new Map<string, ReadonlyHistory | undefined>();
    const history = (id: string) => {
      if (!histories.has(id)) histories.set(id, this.recording.snapshot(id, endTime));
      return histories.get(id);
    };
    ids.forEach(history);
    return {
      live: false,
      marks: [...this.marks],
      endTime: () => endTime,
      latest: (id) => latest.get(id) ?? NO_READING,
      history,
      clockTimeOf: (time) => this.clockTimeOf(time),
    };
  }

  plotState(itemId: string): Observable<PlotState> {
    if (!this.plotStates.has(itemId)) {
      this.plotStates.set(itemId, new Observable<PlotState>({ snapshot: null, hiddenIds: [] }));
    }
    return this.plotStates.get(itemId)!;
  }

  /** Calls `listener` at once for each chunk or other event that changes `id`. */
  subscribe(id: string, listener: () => void): Unsubscribe {
    return this.changes.subscribe(id, listener);
  }

  private syncClock(): void {
    this.clock.sync(Math.max(this.recording.lastSampleAt, this.marks.at(-1)?.time ?? -Infinity));
  }

  private reset(): void {
    this.latestById.clear();
    this.recording = new Recording();
    this.marks = [];
    this.plotStates.clear();
  }
}
