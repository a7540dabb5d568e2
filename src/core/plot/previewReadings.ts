import type { PropsOf } from '../panel/itemSchema';
import { boundsOf, linesOf } from '../panel/plotLines';
import { History } from '../readings/History';
import { NO_READING, NO_READINGS, type Readings } from '../readings/Readings';
import type { Bounds } from './range';

const STEPS = 160;
/** Where a bound is free, the curves take this much room. */
const FREE_SPAN = 200;

/** It lies between 0 and 1, and is different for each line. */
function wave(place: number, line: number): number {
  const slow = Math.sin(place * (11 - line * 2.3) + line * 2.1 + 2.6);
  const quick = Math.sin(place * (23 + line * 3) + line);
  return 0.5 + (0.34 - line * 0.05) * slow + 0.09 * quick;
}

function curveOf(line: number, bounds: Bounds, endTime: number) {
  const min = bounds.min ?? (bounds.max ?? FREE_SPAN / 2) - FREE_SPAN;
  const span = bounds.max === null ? FREE_SPAN : bounds.max - min;
  const history = new History();
  for (let step = 0; step <= STEPS; step += 1) {
    history.append((endTime * step) / STEPS, min + span * wave(step / STEPS, line));
  }
  const decimals = Math.max(0, 2 - Math.floor(Math.log10(span)));
  const value = Number(history.valueAt(STEPS).toFixed(decimals));
  return { history, latest: { value, stale: false } };
}

/** All that a preview's curves depend on. Colours and names are not part of it. */
export const previewShapeOf = (props: PropsOf<'plot'>) => ({
  endTime: props.windowSec * 1000,
  lines: linesOf(props).map(({ id, axis }) => ({ id, bounds: boundsOf(props, axis) })),
});

export type PreviewShape = ReturnType<typeof previewShapeOf>;

/** Made-up curves that fill a plot's window and bounds. */
export function previewReadings({ endTime, lines }: PreviewShape): Readings {
  const curves = new Map(lines.map(({ id, bounds }, line) => [id, curveOf(line, bounds, endTime)]));
  return {
    ...NO_READINGS,
    endTime: () => endTime,
    latest: (id) => curves.get(id)?.latest ?? NO_READING,
    history: (id) => curves.get(id)?.history,
  };
}
