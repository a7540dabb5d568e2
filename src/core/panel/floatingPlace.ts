import { least, range, sum } from 'd3-array';

import type { Point, Rect, Size } from './geometry';

const STEP = 8;

/** Something that a floating bar should leave uncovered. Covering all of it costs its `weight`. */
export interface Obstacle extends Rect {
  weight: number;
}

const shared = (start: number, length: number, otherStart: number, otherLength: number) =>
  Math.max(0, Math.min(start + length, otherStart + otherLength) - Math.max(start, otherStart));

/** Where in `area` a bar of `size` covers the least. Among equal places, the lowest one wins. */
export function floatingPlace(size: Size, area: Size, obstacles: Obstacle[]): Point {
  const [right, bottom] = [Math.max(0, area.w - size.w), Math.max(0, area.h - size.h)];
  const places = [...range(bottom, 0, -STEP), 0].flatMap((y) =>
    [right / 2, 0, right].map((x) => ({ x, y })),
  );
  const cost = (place: Point) =>
    sum(
      obstacles,
      ({ x, y, w, h, weight }) =>
        (weight * shared(place.x, size.w, x, w) * shared(place.y, size.h, y, h)) / (w * h),
    );
  return least(places, cost) ?? { x: 0, y: 0 };
}
