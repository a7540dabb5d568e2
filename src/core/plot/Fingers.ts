import { clamp } from '../numbers';
import { ageAt, type TimeView } from './timeView';

/** In dp. Fingers that are one above the other would otherwise zoom without limit. */
const NARROWEST_PINCH = 32;

interface Touch {
  id: number;
  x: number;
}

export interface FingerTarget {
  width: number;
  view: TimeView;
  cursorAge: number | null;
  setCursor: (age: number | null) => void;
  /** Absent while the plot is live. */
  moveTo?: (age: number, place: number, spanMs: number) => void;
}

/** One finger on a plot drags its cursor. Two hold on to the times under them, to pinch and pan. */
export class Fingers {
  private readonly down = new Map<number, number>();
  private grip: { age: number; msApart: number } | null = null;
  private pinched = false;
  private cursorBefore: number | null = null;

  constructor(private target: FingerTarget) {}

  aimAt(target: FingerTarget): void {
    this.target = target;
  }

  /** `touches` have landed or moved. */
  move(touches: Touch[]): void {
    const { width, view, cursorAge, setCursor, moveTo } = this.target;
    if (this.down.size === 0) this.cursorBefore = cursorAge;
    touches.forEach(({ id, x }) => this.down.set(id, x));
    const [first = 0, second] = this.down.values();
    if (second === undefined || !moveTo) {
      if (!this.pinched) setCursor(ageAt(view, clamp(first / width, 0, 1)));
      return;
    }
    // A pinch's first finger lands a moment early, and wasn't meant for the cursor.
    if (!this.pinched) setCursor(this.cursorBefore);
    this.pinched = true;
    const place = (first + second) / 2 / width;
    const apart = Math.max(NARROWEST_PINCH, Math.abs(first - second)) / width;
    this.grip ??= { age: ageAt(view, place), msApart: view.spanMs * apart };
    moveTo(this.grip.age, place, this.grip.msApart / apart);
  }

  lift(touches: Touch[]): void {
    touches.forEach(({ id }) => this.down.delete(id));
    this.grip = null;
  }

  liftAll(): void {
    this.down.clear();
    this.grip = null;
    this.pinched = false;
  }
}
