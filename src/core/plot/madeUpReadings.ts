import type { PropsOf } from '../panel/itemSchema';
import { History } from '../readings/History';
import type { Readings } from '../readings/Readings';
import { Series } from '../readings/Series';

const STEPS = 160;
/** With a free bound, the curves take this much room. */
const FREE_SPAN = 200;

/** From 0 to 1, and different for each line. */
function wave(place: number, line: number): number {
  const slow = Math.sin(place * (11 - line * 2.3) + line * 2.1 + 2.6);
  const quick = Math.sin(place * (23 + line * 3) + line);
  return 0.5 + (0.34 - line * 0.05) * slow + 0.09 * quick;
}

/** Still curves that fill a plot's window and bounds, for its preview. */
export function madeUpReadings({ listenIds, windowSec, yMin, yMax }: PropsOf<'plot'>): Readings {
  const min = yMin ?? (yMax ?? FREE_SPAN / 2) - FREE_SPAN;
  const span = yMax === null ? FREE_SPAN : yMax - min;
  const decimals = Math.max(0, 2 - Math.floor(Math.log10(span)));
  const valueAt = (place: number, id: string) => min + span * wave(place, listenIds.indexOf(id));
  const frozenAt = windowSec * 1000;
  const pasts = listenIds.map((id) => {
    const points = new Series();
    for (let step = 0; step <= STEPS; step += 1) {
      points.push((frozenAt * step) / STEPS, valueAt(step / STEPS, id));
    }
    return new History(points);
  });
  return {
    frozenAt,
    latest: (id) => ({ value: Number(valueAt(1, id).toFixed(decimals)), failed: false }),
    past: (id) => pasts[listenIds.indexOf(id)],
  };
}
