const SMALLEST_CAPACITY = 64;

/** Points in time order, in typed arrays that grow as needed. A NaN value is a gap in the line. */
export class Series {
  times = new Float64Array(SMALLEST_CAPACITY);
  values = new Float64Array(SMALLEST_CAPACITY);
  length = 0;
  private capacity = SMALLEST_CAPACITY;

  /** Adds a point whose time is not known yet, and returns its index. */
  append(value: number): number {
    const index = this.length++;
    if (index === this.capacity) this.copyFrom(this, index * 2);
    this.values[index] = value;
    return index;
  }

  push(time: number, value: number): void {
    const index = this.append(value);
    this.times[index] = time;
  }

  /** The index of the first point at or after `time`, or the length if there is none. */
  indexAt(time: number): number {
    const { times } = this;
    let low = 0;
    let high = this.length;
    if (high > 0 && times[high - 1]! < time) return high;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (times[middle]! < time) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Takes out the points from index `from` up to, but not including, `to`. */
  remove(from: number, to: number): void {
    this.times.copyWithin(from, to, this.length);
    this.values.copyWithin(from, to, this.length);
    this.length -= to - from;
    const ample = Math.max(SMALLEST_CAPACITY, this.length * 2);
    if (this.capacity > ample * 4) this.copyFrom(this, ample);
  }

  copy(): Series {
    const copy = new Series();
    copy.copyFrom(this, this.length + 1);
    return copy;
  }

  private copyFrom({ times, values, length }: Series, capacity: number): void {
    this.times = new Float64Array(capacity);
    this.values = new Float64Array(capacity);
    this.times.set(times.subarray(0, length));
    this.values.set(values.subarray(0, length));
    this.length = length;
    this.capacity = capacity;
  }
}
