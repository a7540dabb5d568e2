import { DOT, UNITS_PER_DP } from '../../../core/plot/path';
import { STRIP_WIDTH } from '../../../core/plot/Ribbon';

/** Give or take what rounding to a pixel adds. */
const within = (place, length) => place >= -0.7 && place <= length + 0.7;

/** Reads the first line of a picture back from its SVG paths, as someone would against its axes. */
export function readPicture(picture, { w, h }, spanMs, until) {
  const { strips, origin, shiftX, shiftY, stretch, range, axis } = picture;
  const msPerDp = spanMs / (w - axis.gutter);
  const valuePerDp = (range.max - range.min) / h;
  const strokes = strips.flatMap(({ serial, top, height, paths: [path] }) =>
    path
      .replaceAll(DOT, '')
      .split('M')
      .slice(1)
      .map((stroke) =>
        stroke.split('L').map((pair) => {
          const [x, y] = pair.split(' ').map((units) => units / UNITS_PER_DP);
          const across = (serial - origin) * STRIP_WIDTH + x + shiftX;
          const down = y * stretch + shiftY;
          const inStrip = x >= 0 && x <= STRIP_WIDTH && y >= top && y <= top + height;
          const inPlot = within(across, w - axis.gutter) && within(down, h);
          return {
            time: until - spanMs + across * msPerDp,
            value: range.max - down * valuePerDp,
            seen: inStrip && inPlot,
          };
        }),
      ),
  );
  const joins = strokes.flatMap((points) => points.slice(1).map((to, at) => [points[at], to]));
  return {
    msPerDp,
    valuePerDp,
    points: strokes.flat().filter(({ seen }) => seen),
    dots: strokes.filter(([{ seen }, next]) => seen && !next).flat(),
    hasLineAt: (time) => joins.some(([from, to]) => from.time < time && time < to.time),
  };
}
