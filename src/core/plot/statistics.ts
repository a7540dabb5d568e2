import type { Conversion } from '../expression/conversion';
import { decimalsNeeded } from '../expression/decimals';
import { clamp, NO_VALUE, plainDecimal, type Range } from '../numbers';
import type { ReadonlyHistory } from '../readings/History';
import type { TimeRange } from '../readings/Readings';
import { mapRange } from './range';

export interface Statistics extends Range {
  mean: number;
}

/** Measures the good samples within `times`, in the readout's units. It is null if there are none. */
export function statisticsOf(
  history: ReadonlyHistory | undefined,
  times: TimeRange,
  conversion: Conversion,
): Statistics | null {
  if (!history) return null;
  const { linear, formula } = conversion;
  const [first, end] = [history.indexAt(times.from), history.indexAfter(times.to)];
  // A linear readout can convert the totals. Any other has to convert each sample.
  const { min, max, sum, count } = history.totals(first, end, linear ? undefined : conversion);
  if (count === 0) return null;
  const mean = clamp(sum / count, min, max);
  if (!linear) return { min, max, mean };
  return { ...mapRange({ min, max }, formula), mean: formula(mean) };
}

/**
 * A mean has one more decimal than the extremes, or more where it needs them to show 3 significant
 * digits. The upper limit hides the rounding noise in a mean of zero.
 */
function meanDecimals({ min, max, mean }: Statistics, computed: boolean): number {
  const shown = Math.max(decimalsNeeded(min, computed), decimalsNeeded(max, computed));
  const fewest = computed && shown >= 3 ? shown : shown + 1;
  return clamp(2 - Math.floor(Math.log10(Math.abs(mean))), fewest, shown + 6);
}

/** The three figures in words, such as `min 20.1 °C`. */
export function statisticsLabels(statistics: Statistics | null, { computed, suffix }: Conversion) {
  return (['min', 'max', 'mean'] as const).map((name) => {
    const value = statistics?.[name] ?? NaN;
    if (!statistics || !Number.isFinite(value)) return `${name} ${NO_VALUE}`;
    const decimals =
      name === 'mean' ? meanDecimals(statistics, computed) : decimalsNeeded(value, computed);
    return `${name} ${plainDecimal(value, decimals)}${suffix}`;
  });
}
