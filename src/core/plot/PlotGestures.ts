import { clamp } from '../numbers';
import type { TimeRange } from '../readings/Readings';
import { timeAt } from './timeView';

/** This is in dp. Fingers that are one above the other would otherwise zoom without limit. */
const NARROWEST_PINCH = 32;
/** A scrolling plot goes on scrolling until both fingers have moved this many dp to the right. */
const PAN_START = 24;

interface Touch {
  id: number;
  x: number;
}

export interface GestureTarget {
  width: number;
  /** The view is live, and its right edge is the present. */
  scrolling: boolean;
  times: () => TimeRange;
  cursorTime: number | null;
  setCursorTime: (time: number | null) => void;
  /** Shows about `spanMs`, with `time` at `place` across the plot. */
  moveTo: (time: number, place: number, spanMs: number) => void;
}

/** One finger on a plot drags its cursor. Two fingers pinch and pan the times under them. */
export class PlotGestures {
  private readonly down = new Map<number, number>();
  private pinch: { startXs: number[]; msApart: number; time: number | null } | null = null;
  private pinched = false;
  private cursorBefore: number | null = null;

  constructor(private target: GestureTarget) {}

  setTarget(target: GestureTarget): void {
    this.target = target;
  }

  /** Takes the `touches` that have landed or moved. */
  move(touches: Touch[]): void {
    const { width, times, cursorTime, setCursorTime } = this.target;
    if (this.down.size === 0) this.cursorBefore = cursorTime;
    touches.forEach(({ id, x }) => this.down.set(id, x));
    const [first = 0, second] = this.down.values();
    if (second === undefined) {
      if (!this.pinched) setCursorTime(timeAt(times(), clamp(first / width, 0, 1)));
      return;
    }
    // A pinch's first finger lands a moment early, and wasn't meant for the cursor.
    if (!this.pinched) setCursorTime(this.cursorBefore);
    this.pinched = true;
    this.movePinch(first, second);
  }

  lift(touches: Touch[]): void {
    touches.forEach(({ id }) => this.down.delete(id));
    this.pinch = null;
  }

  liftAll(): void {
    this.down.clear();
    this.pinch = null;
    this.pinched = false;
  }

  private movePinch(first: number, second: number): void {
    const { width, scrolling, moveTo } = this.target;
    const times = this.target.times();
    const place = (first + second) / 2 / width;
    const apart = Math.max(NARROWEST_PINCH, Math.abs(first - second)) / width;
    const xs = [first, second];
    this.pinch ??= { startXs: xs, msApart: (times.to - times.from) * apart, time: null };
    const { pinch } = this;
    const pans = xs.every((x, finger) => x - pinch.startXs[finger]! > PAN_START);
    if (pans || !scrolling) pinch.time ??= timeAt(times, place);
    moveTo(pinch.time ?? Infinity, place, pinch.msApart / apart);
  }
}
