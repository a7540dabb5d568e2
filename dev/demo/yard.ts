import type { Point } from '../../src/core/panel/geometry';

/** The walled yard that the rover drives in, in centimetres, with y running down as on a screen. */
export const YARD = {
  w: 280,
  h: 160,
  pots: [
    { x: 150, y: 44, radius: 15 },
    { x: 222, y: 116, radius: 19 },
  ],
};

/** How far `point` is from the nearest wall or pot. */
export const clearanceAt = ({ x, y }: Point) =>
  Math.min(
    x,
    y,
    YARD.w - x,
    YARD.h - y,
    ...YARD.pots.map((pot) => Math.hypot(x - pot.x, y - pot.y) - pot.radius),
  );

export const ahead = ({ x, y }: Point, heading: number, distance: number): Point => ({
  x: x + Math.cos(heading) * distance,
  y: y + Math.sin(heading) * distance,
});

/** How far one can go from `point` along `heading`. */
export function distanceAhead(point: Point, heading: number): number {
  let distance = 0;
  let clearance;
  do {
    clearance = clearanceAt(ahead(point, heading, distance));
    distance += clearance;
  } while (clearance > 0.1);
  return distance;
}
