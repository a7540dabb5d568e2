import { RAW_SAMPLES } from '../readings/History';
import type { Readings } from '../readings/Readings';
import { Series } from '../readings/Series';

function rawPart(readings: Readings, id: string) {
  const past = readings.past(id);
  const { times, values, length } = past?.points() ?? new Series();
  let first = Math.max(0, length - RAW_SAMPLES);
  let end = length;
  while (first < end && Number.isNaN(values[first])) first += 1;
  while (first < end && Number.isNaN(values[end - 1])) end -= 1;
  return {
    times: times.subarray(first, end),
    values: values.subarray(first, end),
    count: past?.total(first, end).count ?? 0,
    overflowed: length > RAW_SAMPLES,
  };
}

export interface Coverage {
  samples: number;
  spanMs: number;
  /** The span of the shortest line that has lost older samples, or else the whole span. */
  shortestMs: number;
}

/** What `csvOf` would hold. */
export function coverageOf(readings: Readings, ids: readonly string[]): Coverage {
  const parts = ids.map((id) => rawPart(readings, id)).filter(({ count }) => count > 0);
  const starts = parts.map(({ times }) => times[0]!);
  const ends = parts.map(({ times }) => times[times.length - 1]!);
  const spanMs = Math.max(0, Math.max(...ends) - Math.min(...starts));
  const spans = parts.map(({ overflowed }, at) => (overflowed ? ends[at]! - starts[at]! : spanMs));
  const samples = parts.reduce((sum, { count }) => sum + count, 0);
  return { samples, spanMs, shortestMs: Math.min(spanMs, ...spans) };
}

/**
 * Every raw sample of `ids`, a column each, against seconds since the first. Ids hold nothing that
 * needs quoting, and the word after each keeps a spreadsheet from taking `007` for a number.
 */
export function csvOf(readings: Readings, ids: readonly string[]): string {
  const samples = ids
    .flatMap((id, column) => {
      const { times, values } = rawPart(readings, id);
      return Array.from(values, (value, order) => ({ time: times[order]!, order, column, value }));
    })
    .filter(({ value }) => !Number.isNaN(value))
    .sort((a, b) => a.time - b.time || a.order - b.order);

  const rows = [['Time (s)', ...ids.map((id) => `${id} (raw)`)]];
  for (const { time, column, value } of samples) {
    const seconds = ((time - samples[0]!.time) / 1000).toFixed(4);
    const last = rows.at(-1)!;
    if (last[0] !== seconds || last[column + 1] !== '') rows.push([seconds, ...ids.map(() => '')]);
    rows.at(-1)![column + 1] = String(value);
  }
  return rows.map((row) => `${row.join(',')}\r\n`).join('');
}
