/** The points of a drawn line, in time order. A NaN value is a gap in the line. */
export class Points {
  readonly times: number[] = [];
  readonly values: number[] = [];

  get length(): number {
    return this.times.length;
  }

  push(time: number, value: number): void {
    this.times.push(time);
    this.values.push(value);
  }

  /** The index of the first point at or after `time`, or the length if there is none. */
  indexAt(time: number): number {
    const { times } = this;
    let low = 0;
    let high = times.length;
    if (high > 0 && times[high - 1]! < time) return high;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (times[middle]! < time) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Removes the points from index `from` up to, but not including, `to`. */
  remove(from: number, to = this.length): void {
    if (from >= to) return;
    this.times.splice(from, to - from);
    this.values.splice(from, to - from);
  }
}
