import { least } from 'd3-array';

import type { ReadonlyHistory } from '../readings/History';
import type { TimeRange } from '../readings/Readings';
import type { PlotModel } from './model';

/** Where no line passes, the cursor finds samples within this share of the view. */
const REACH = 0.02;

export interface Sample {
  time: number;
  value: number;
}

export interface Cursor {
  /** The time of the sample that the cursor is on or, in a gap, the time where it was put. */
  time: number;
  /** Each line's nearest sample, by id. A line that has a gap here has none. */
  samples: Map<string, Sample | undefined>;
}

/** The good sample nearest to `time`. Where no line passes, it has to be within `reachMs`. */
function sampleNear(history: ReadonlyHistory | undefined, time: number, reachMs: number) {
  if (!history) return undefined;
  const sampleAt = (index: number): Sample[] =>
    index >= history.start && index < history.end && !Number.isNaN(history.valueAt(index))
      ? [{ time: history.timeAt(index), value: history.valueAt(index) }]
      : [];
  const distance = (sample: Sample) => Math.abs(sample.time - time);
  const next = history.indexAt(time);
  // This steps over a break, which has the time of the sample before it.
  const previous = next > history.start ? history.indexAt(history.timeAt(next - 1)) : -1;
  const around = [...sampleAt(previous), ...sampleAt(next)];
  const onLine = around.length === 2 && previous === next - 1;
  return least(onLine ? around : around.filter((each) => distance(each) <= reachMs), distance);
}

/** Puts the cursor on the visible sample that is nearest to `time`. */
export function cursorAt(model: PlotModel, { from, to }: TimeRange, time: number): Cursor {
  const near = (id: string, at: number) =>
    sampleNear(model.readings.history(id), at, (to - from) * REACH);
  const candidates = model.visibleLines
    .flatMap(({ id }) => near(id, time)?.time ?? [])
    .filter((each) => each >= from && each <= to);
  const snapped = least(candidates, (each) => Math.abs(each - time)) ?? time;
  return { time: snapped, samples: new Map(model.lines.map(({ id }) => [id, near(id, snapped)])) };
}
