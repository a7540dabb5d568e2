import type { Unsubscribe } from '../Emitter';
import { type Input, ioOf } from '../panel/itemIo';
import type { Panel } from '../panel/schema';
import { History, type Past } from './History';
import { NO_READING, type Reading, type Readings } from './Readings';
import { Topics } from './Topics';

class Channel {
  /** The last good value, and the last of any kind. */
  good: number | null = null;
  newest = 0;
  history: History | undefined = undefined;
  hasNews = false;
  private built = NO_READING;

  /** Built when asked for, so that taking a sample allocates nothing. */
  get reading(): Reading {
    const failed = Number.isNaN(this.newest);
    if (this.built.value !== this.good || this.built.failed !== failed) {
      this.built = { value: this.good, failed };
    }
    return this.built;
  }
}

/** What the device has reported, for the ids that some item listens for. */
export class ReadingsStore implements Readings {
  private channels = new Map<string, Channel>();
  private readonly samples = new Topics();
  private readonly inChunk: History[] = [];
  private inChunkCount = 0;
  private frameRequested = false;

  configure({ items }: Panel): void {
    const inputs = items.flatMap((item) => ioOf(item).listensFor);
    const idsOf = (some: Input[]) => some.map(({ id }) => id);
    this.listenFor(idsOf(inputs), idsOf(inputs.filter(({ plotted }) => plotted)));
  }

  /** Sets the ids to keep, and those among them that are plotted. Ids that stay keep their data. */
  listenFor(ids: readonly string[], plotted: readonly string[]): void {
    const withHistory = new Set(plotted);
    this.channels = new Map(ids.map((id) => [id, this.channels.get(id) ?? new Channel()]));
    this.channels.forEach((channel, id) => {
      channel.history = withHistory.has(id) ? (channel.history ?? new History()) : undefined;
    });
    this.inChunk.length = this.inChunkCount;
  }

  listensFor(id: string): boolean {
    return this.channels.has(id);
  }

  /** Takes the readings of a chunk, line by line. NaN is a failed reading. */
  addChunk(
    lines: readonly (readonly { id: string; value: number }[])[],
    now: number,
    _endsMidLine: boolean,
  ): void {
    lines.flat().forEach(({ id, value }) => this.add(id, value));
    this.commit(now);
  }

  linkOpened(now: number): void {
    this.breakLines(now);
  }

  linkEnded(now: number): void {
    this.breakLines(now);
  }

  readonly marks: { text: string; time: number }[] = [];

  mark(text: string, now: number): void {
    this.marks.push({ text, time: now });
  }

  /** Takes one reading of a chunk; NaN is a failed one. False if nothing listens for `id`. */
  add(id: string, value: number): boolean {
    const channel = this.channels.get(id);
    if (channel === undefined) return false;
    channel.newest = value;
    if (value === value) channel.good = value;
    if (channel.history?.add(value)) this.inChunk[this.inChunkCount++] = channel.history;
    if (!channel.hasNews) this.announceSoon(channel);
    return true;
  }

  /** Ends the chunk that arrived at `now`. */
  commit(now: number): void {
    const { inChunk, inChunkCount } = this;
    for (let index = 0; index < inChunkCount; index += 1) inChunk[index]!.commit(now);
    this.inChunkCount = 0;
  }

  /** The link ended at `now`: no line is drawn from before it to after it. */
  breakLines(now: number): void {
    this.channels.forEach(({ history }) => history?.breakLine(now));
  }

  /** The same object until the reading changes. */
  latest(id: string): Reading {
    return this.channels.get(id)?.reading ?? NO_READING;
  }

  past(id: string): Past | undefined {
    return this.channels.get(id)?.history;
  }

  /** Forgets the past of `ids`. Their latest readings stand. */
  clear(ids: readonly string[]): void {
    for (const id of ids) {
      const channel = this.channels.get(id);
      if (!channel?.history) continue;
      channel.history = new History();
      this.announceSoon(channel);
    }
  }

  /** `ids` as they stand at `now`, whatever arrives later. */
  snapshot(ids: readonly string[], now: number): Readings {
    const latest = new Map(ids.map((id) => [id, this.latest(id)]));
    const pasts = new Map(ids.map((id) => [id, this.channels.get(id)?.history?.frozen()]));
    return {
      frozenAt: now,
      latest: (id) => latest.get(id) ?? NO_READING,
      past: (id) => pasts.get(id),
    };
  }

  /** Calls `listener` at most once a frame, when `id` has new samples or its past is cleared. */
  subscribe(id: string, listener: () => void): Unsubscribe {
    return this.samples.subscribe(id, listener);
  }

  private announceSoon(channel: Channel): void {
    channel.hasNews = true;
    if (this.frameRequested) return;
    this.frameRequested = true;
    requestAnimationFrame(this.announce);
  }

  private readonly announce = () => {
    this.frameRequested = false;
    this.channels.forEach((channel, id) => {
      if (!channel.hasNews) return;
      channel.hasNews = false;
      this.samples.emit(id);
    });
  };
}
