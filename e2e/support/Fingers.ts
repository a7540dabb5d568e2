import type { CDPSession, Locator } from '@playwright/test';

import type { Point } from '../../src/core/panel/geometry';

/** A point in an element, as shares of its width and height. */
export async function pointIn(locator: Locator, across = 0.5, down = 0.5) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width * across, y: y + height * down };
}

/** Real touches, several at once, through the DevTools protocol. */
export class Fingers {
  private readonly touching = new Map();
  private nextId = 0;

  constructor(private readonly devtools: CDPSession) {}

  /** Puts a finger on a point, or on the middle of an element. */
  async down(target: Locator | Point) {
    const point = { ...('x' in target ? target : await pointIn(target)), id: this.nextId++ };
    this.touching.set(point.id, point);
    await this.dispatch('touchStart', [...this.touching.values()]);
    return {
      moveBy: async (dx: number, dy: number, steps = 4) => {
        for (let step = 0; step < steps; step += 1) {
          point.x += dx / steps;
          point.y += dy / steps;
          await this.dispatch('touchMove', [...this.touching.values()]);
        }
      },
      up: async () => {
        this.touching.delete(point.id);
        await this.dispatch('touchEnd', [point]);
      },
    };
  }

  async drag(target: Locator | Point, dx: number, dy: number) {
    const finger = await this.down(target);
    await finger.moveBy(dx, dy);
    await finger.up();
  }

  async tap(target: Locator | Point) {
    await (await this.down(target)).up();
  }

  /** The system takes every touch away, as when a call comes in. */
  async cancel() {
    this.touching.clear();
    await this.dispatch('touchCancel', []);
  }

  private dispatch(type: `touch${'Start' | 'Move' | 'End' | 'Cancel'}`, touchPoints: Point[]) {
    return this.devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
