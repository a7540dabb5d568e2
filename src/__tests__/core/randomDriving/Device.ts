import { keyOf } from './wire';

/** One device: what its firmware holds, and what the user has asked the app to send it. */
export class Device {
  holds = new Map();
  /** The ids whose value the app had no way to learn, such as after a loss that it never noticed. */
  unknowable = new Set();
  /** Presses of the horn that have not been written yet. */
  hornsOwed = 0;

  /** Oldest first. A request is dropped once a newer one for its id has been written. */
  requests = [];
  /** For each id, the last requested value that was written, and any that frames carried since. */
  lastWritten = new Map();
  /** For each id, the values that were written or reported since a write last arrived. */
  plausible = new Map();
  /** The ids that the user has set since the link opened or the interface was edited. */
  setByUser = new Set();
  /** For each id, every value that was ever requested, written or reported. */
  history = new Map();

  remember({ id, value }) {
    this.history.set(id, new Set(this.history.get(id)).add(value));
  }

  request(values, order) {
    values.forEach((value) => this.remember(value));
    this.requests.push(...values.map((value) => ({ ...value, order })));
    this.requests.sort((a, b) => a.order - b.order);
  }

  reported({ id, value }) {
    this.remember({ id, value });
    this.plausible.set(id, [...(this.plausible.get(id) ?? []), value]);
  }

  /** Only a stop may go on a later link than the one that it was asked for on. */
  linkOpened() {
    this.requests = this.requests.filter(({ wasStop }) => wasStop);
    this.setByUser.clear();
    this.hornsOwed = 0;
  }

  /**
   * Another interface, or an edited one, now drives this device. The app takes an id in another format
   * for another thing. So for these ids it may not know what the device holds, or which stop is newest.
   */
  formatsMayDiffer(ids) {
    for (const id of ids) {
      const history = [...(this.history.get(id) ?? [])];
      this.unknowable.add(id);
      this.lastWritten.set(id, history);
      this.plausible.set(id, history);
    }
  }

  /**
   * Checks one value as it is written. It must be one that the user asked for, and no older than the
   * last that was written for its id. Failing that, it must be a stop that is sent again, or ride in a
   * frame as the value that the id has already, or as its start value while the user has set no other.
   */
  check(written, stops, starts) {
    const { id, value, framed } = written;
    if (id === 'horn' && --this.hornsOwed < 0) throw new Error('The horn sounded unasked.');
    const repeated = stops.has(keyOf(written)) && this.lastWritten.get(id)?.includes(value);
    const carried =
      framed &&
      (this.plausible.get(id)?.includes(value) ||
        (starts.has(keyOf(written)) && !this.setByUser.has(id)));
    if (!repeated && !carried) {
      const request = this.requests.find((asked) => asked.id === id && asked.value === value);
      if (!request)
        throw new Error(`${keyOf(written)} was written unasked, or after a newer value.`);
      this.requests = this.requests.filter(
        (asked) => asked.id !== id || asked.order >= request.order,
      );
      if (!request.wasStop) this.setByUser.add(id);
    }
    const before = repeated || carried ? this.lastWritten.get(id) : [];
    this.lastWritten.set(id, [...new Set(before).add(value)]);
    this.reported(written);
  }

  receive({ id, value }) {
    this.holds.set(id, value);
    this.plausible.set(id, [value]);
    this.unknowable.delete(id);
  }
}
