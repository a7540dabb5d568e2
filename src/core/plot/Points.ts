const FIRST_CAPACITY = 64;

function doubled(numbers: Float64Array) {
  const larger = new Float64Array(numbers.length * 2);
  larger.set(numbers);
  return larger;
}

/** The points of a drawn line, in time order. A NaN value is a gap in the line. */
export class Points {
  times = new Float64Array(FIRST_CAPACITY);
  values = new Float64Array(FIRST_CAPACITY);
  length = 0;

  push(time: number, value: number): void {
    const index = this.length++;
    if (index === this.times.length) {
      this.times = doubled(this.times);
      this.values = doubled(this.values);
    }
    this.times[index] = time;
    this.values[index] = value;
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

  dropFirst(count: number): void {
    if (count <= 0) return;
    this.times.copyWithin(0, count, this.length);
    this.values.copyWithin(0, count, this.length);
    this.length -= count;
  }
}
