import { DOT, UNITS_PER_DP } from '../../../core/plot/path';
import { TILE_WIDTH } from '../../../core/plot/TileCache';

/** Give or take what rounding to a pixel adds. */
const within = (place, length) => place >= -0.7 && place <= length + 0.7;

/** Reads the first line of a layer back from its SVG paths, as someone would against its axes. */
export function readFrame({ times, width, layers }, { h }, layer = 0) {
  const { tiles, origin, shiftX, shiftY, stretch, range } = layers[layer];
  const msPerDp = (times.to - times.from) / width;
  const valuePerDp = (range.max - range.min) / h;
  const strokes = tiles.flatMap(({ serial, top, height, paths: [path] }) =>
    path
      .replaceAll(DOT, '')
      .split('M')
      .slice(1)
      .map((stroke) =>
        stroke.split('L').map((pair) => {
          const [x, y] = pair.split(' ').map((units) => units / UNITS_PER_DP);
          const across = (serial - origin) * TILE_WIDTH + x + shiftX;
          const down = y * stretch + shiftY;
          const inTile = x >= 0 && x <= TILE_WIDTH && y >= top && y <= top + height;
          const inPlot = within(across, width) && within(down, h);
          return {
            time: times.from + across * msPerDp,
            value: range.max - down * valuePerDp,
            y: down,
            seen: inTile && inPlot,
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
    hasLineAt: (time, marginMs = 0) =>
      joins.some(([from, to]) => from.time < time - marginMs && time + marginMs < to.time),
  };
}
