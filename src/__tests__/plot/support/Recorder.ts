import { range } from 'd3-array';

import { itemSchema } from '../../../core/panel/itemSchema';
import { csvParts } from '../../../core/plot/csv';
import { plotModelOf } from '../../../core/plot/model';
import { ReadingsStore } from '../../../core/readings/ReadingsStore';
import { itemLike } from '../../support/everyItem';

/** What the time of day is when the clock of a test reads zero. */
const CLOCK_ZERO = new Date(2027, 0, 8, 14, 0).getTime();
const real = { now: performance.now, date: Date.now };
afterEach(() => {
  performance.now = real.now;
  Date.now = real.date;
});

/** A plot of `a` and `b`, with plain readouts unless `props` says otherwise. */
export const plotItem = (props = {}, changes = {}) =>
  itemSchema.parse(itemLike('plot', { ...changes, props: { labelExpr: '', ...props } }));

export const PANEL = {
  id: 'car',
  items: [plotItem(), itemLike('led', { props: { listenId: 'lamp' } })],
};

/** A store that plots `a` and `b`, on a clock that the test moves. */
export class Recorder {
  readonly store = new ReadingsStore();
  /** Time that has passed on the wall clock alone. */
  sleptMs = 0;

  constructor(public now = 1_000_000) {
    performance.now = () => this.now;
    Date.now = () => CLOCK_ZERO + this.now + this.sleptMs;
    this.store.configure(PANEL);
  }

  /** One chunk of lines such as `[['a', 1], ['b', 2]]`, `afterMs` after the last. */
  lines(afterMs, lines, endsMidLine = false) {
    this.now += afterMs;
    this.store.addChunk(
      lines.map(([id, value]) => [{ id, value }]),
      this.now,
      endsMidLine,
    );
    return this;
  }

  /** One chunk in which the ids take turns, as in `chunk(20, { a: [1, 2], b: [3, 4] })`. */
  chunk(afterMs, values) {
    const columns = Object.entries(values);
    const passes = range(Math.max(...columns.map(([, column]) => column.length)));
    return this.lines(
      afterMs,
      passes.flatMap((pass) =>
        columns.flatMap(([id, column]) => (pass < column.length ? [[id, column[pass]]] : [])),
      ),
    );
  }

  /** `count` samples of `a`, in chunks at least 20 ms apart. Returns each with its true time. */
  stream(count, everyMs, valueAt) {
    const samples = Array.from({ length: count }, (_, index) => ({
      time: this.now + (index + 1) * everyMs,
      value: valueAt(index),
    }));
    const size = Math.ceil(20 / everyMs);
    for (let first = 0; first < count; first += size) {
      const lines = samples.slice(first, first + size).map(({ value }) => ['a', value]);
      this.lines(lines.length * everyMs, lines);
    }
    return samples;
  }

  get history() {
    return this.store.history('a');
  }

  model(props = {}, readings = this.store) {
    return plotModelOf(plotItem(props).props, readings);
  }

  csv(props = {}, times = undefined) {
    const parts = csvParts(this.model(props, this.store.snapshot(['a', 'b'])), times);
    return Array.from(parts, ({ text }) => text).join('');
  }

  /** The cells of each row of the CSV after its header. */
  rows(props = {}, times = undefined) {
    return this.csv(props, times)
      .split('\r\n')
      .slice(1, -1)
      .map((row) => row.split(','));
  }
}

export const samplesOf = (history) =>
  history
    ? range(history.start, history.end).map((at) => [history.timeAt(at), history.valueAt(at)])
    : [];
