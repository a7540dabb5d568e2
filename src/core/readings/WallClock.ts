/** A smaller difference is only the two clocks being read at different moments. */
const SMALLEST_JUMP_MS = 500;

const currentOffset = () => Date.now() - performance.now();

/**
 * Turns times of `performance.now()` into times of `Date.now()`. The two move apart when the phone
 * sleeps or its clock is set, so each stretch of time has its own offset.
 */
export class WallClock {
  /** The newest is first. */
  private readonly offsets: { from: number; offset: number }[] = [];

  /** Reads both clocks. A new offset applies to the times after `from`. */
  sync(from: number): void {
    const offset = currentOffset();
    const last = this.offsets[0];
    if (last && Math.abs(offset - last.offset) < SMALLEST_JUMP_MS) return;
    this.offsets.unshift({ from: last ? from : -Infinity, offset });
  }

  timeOf(time: number): number {
    return time + (this.offsets.find(({ from }) => from < time)?.offset ?? currentOffset());
  }
}
