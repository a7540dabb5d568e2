import { ReadingsStore } from '../../../core/readings/ReadingsStore';

beforeEach(() => jest.useFakeTimers());

/** A store that plots `a` and `b`, on a clock that the test moves. */
export class Recording {
  readonly store = new ReadingsStore();

  constructor(public now = 1_000_000) {
    this.store.listenFor(['a', 'b', 'lamp'], ['a', 'b']);
  }

  /** One chunk, `afterMs` after the last, as in `chunk(20, { a: [1, 2] })`. */
  chunk(afterMs, values) {
    this.now += afterMs;
    for (const id in values) values[id].forEach((value) => this.store.add(id, value));
    this.store.commit(this.now);
    return this;
  }

  /** `count` samples of `a`, in chunks at least 20 ms apart. Returns each with its true time. */
  stream(count, everyMs, valueAt) {
    const samples = Array.from({ length: count }, (_, index) => ({
      time: this.now + (index + 1) * everyMs,
      value: valueAt(index),
    }));
    const size = Math.ceil(20 / everyMs);
    for (let first = 0; first < count; first += size) {
      const a = samples.slice(first, first + size).map(({ value }) => value);
      this.chunk(a.length * everyMs, { a });
    }
    return samples;
  }

  get past() {
    return this.store.past('a');
  }
}

export function pointsOf(past) {
  const { times, values, length } = past.points();
  return Array.from({ length }, (_, index) => [times[index], values[index]]);
}
