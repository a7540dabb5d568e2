import type { TimeRange } from '../readings/Readings';
import type { PlotModel } from './model';
import { durationLabel } from './timeLabels';

export const ALL_TIME: TimeRange = { from: -Infinity, to: Infinity };

/** The times of the first and last sample of any line within `times`. With none, `from > to`. */
export function coverageOf({ readings, lines }: PlotModel, times = ALL_TIME): TimeRange {
  const covered = { from: Infinity, to: -Infinity };
  for (const { id } of lines) {
    const history = readings.history(id);
    if (!history) continue;
    const first = history.indexAt(times.from);
    const end = history.indexAfter(times.to);
    if (first >= end) continue;
    covered.from = Math.min(covered.from, history.timeAt(first));
    covered.to = Math.max(covered.to, history.timeAt(end - 1));
  }
  return covered;
}

/** Counts the good samples of all lines within `times`. */
export const countSamples = ({ readings, lines }: PlotModel, { from, to } = ALL_TIME) =>
  lines.reduce((count, { id }) => {
    const history = readings.history(id);
    return count + (history?.totals(history.indexAt(from), history.indexAfter(to)).count ?? 0);
  }, 0);

export function coverageLabels({ from, to }: TimeRange, samples: number): string[] {
  if (samples === 0) return ['No samples to export yet'];
  const count = `${samples.toLocaleString('en-US')} ${samples === 1 ? 'sample' : 'samples'}`;
  return [`CSV covers ${durationLabel(to - from)}`, count];
}
