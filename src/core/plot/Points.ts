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

  keepFirst(count: number): void {
    this.times.length = this.values.length = count;
  }

  dropFirst(count: number): void {
    this.times.splice(0, count);
    this.values.splice(0, count);
  }
}
