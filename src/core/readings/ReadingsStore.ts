import { Emitter, type Unsubscribe } from '../Emitter';

export interface Reading {
  /** The last good value, or null before the first. */
  value: number | null;
  /** The device has since reported a failed reading, such as `nan`. */
  failed: boolean;
}

const NO_READING: Reading = { value: null, failed: false };

/** What the device has reported, for the ids that some item listens for. */
export class ReadingsStore {
  private readings = new Map<string, Reading>();
  private readonly listeners = new Map<string, Emitter>();
  private readonly changed = new Set<string>();
  private frameRequested = false;

  /** Sets the ids to keep, and those among them that are plotted. Ids that stay keep their data. */
  listenFor(ids: readonly string[], _plotted: readonly string[]): void {
    this.readings = new Map(ids.map((id) => [id, this.latest(id)]));
  }

  /** Takes one reading of a chunk; NaN is a failed one. False if nothing listens for `id`. */
  add(id: string, value: number): boolean {
    const last = this.readings.get(id);
    if (!last) return false;
    const failed = Number.isNaN(value);
    this.readings.set(id, { value: failed ? last.value : value, failed });
    this.changed.add(id);
    return true;
  }

  /** Ends the chunk that arrived at `now`. */
  commit(_now: number): void {
    if (this.frameRequested || this.changed.size === 0) return;
    this.frameRequested = true;
    requestAnimationFrame(() => {
      this.frameRequested = false;
      this.changed.forEach((id) => this.listeners.get(id)?.emit());
      this.changed.clear();
    });
  }

  /** The link ended at `now`: no line is drawn from before it to after it. */
  breakLines(_now: number): void {}

  /** The same object until the reading changes. */
  latest(id: string): Reading {
    return this.readings.get(id) ?? NO_READING;
  }

  /** Calls `listener` at most once a frame, when `id` has news. */
  subscribe(id: string, listener: () => void): Unsubscribe {
    const emitter = this.listeners.get(id) ?? new Emitter();
    this.listeners.set(id, emitter);
    return emitter.subscribe(listener);
  }
}
