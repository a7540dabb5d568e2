import { Observable } from './Observable';
import type { Point } from './panel/geometry';

/** How long a place stays blocked, counted from when the change there is shown. */
export const DOUBLE_TAP_MS = 400;

/** A change that comes later than this after a touch began was not caused by a tap. */
const SLOWEST_RESPONSE_MS = 3000;

export interface TouchStart extends Point {
  at: number;
  /** It was on a sheet or dialog. */
  onOverlay: boolean;
}

/**
 * When a tap changes what is under the finger, the second half of a double tap would press the new
 * thing. This class decides which place to block for a moment. Every other place stays usable.
 */
export class DoubleTapGuard {
  /** The touch whose place is blocked now. */
  readonly blocked = new Observable<TouchStart | null>(null);

  /** The newest touch, until it has changed something. */
  lastTouch: TouchStart | null = null;

  private timer?: ReturnType<typeof setTimeout>;

  onTouchStart(point: Point, onOverlay = false): void {
    this.lastTouch = { ...point, onOverlay, at: performance.now() };
  }

  /** Call this when a screen, sheet, menu or button has appeared or disappeared. */
  onContentChange(): void {
    const touch = this.lastTouch;
    this.lastTouch = null;
    if (touch === null || performance.now() - touch.at > SLOWEST_RESPONSE_MS) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.blocked.set(null), DOUBLE_TAP_MS);
    this.blocked.set(touch);
  }
}
