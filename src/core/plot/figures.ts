import { NO_VALUE, plainDecimal } from '../numbers';
import type { Coverage } from './csv';
import type { Statistics } from './measure';

/** To about a hundredth of the spread, which is all that the samples can vouch for. */
function meanLabel({ min, max, mean }: Statistics): string {
  if (min === max) return plainDecimal(min);
  const decimals = Math.max(0, 2 - Math.floor(Math.log10(max - min)));
  return plainDecimal(mean, decimals);
}

export function statisticsLabel(statistics: Statistics | null): string {
  const [min, max, mean] = statistics
    ? [plainDecimal(statistics.min), plainDecimal(statistics.max), meanLabel(statistics)]
    : [NO_VALUE, NO_VALUE, NO_VALUE];
  return `min ${min} · max ${max} · mean ${mean}`;
}

const durationLabel = (ms: number) => `${plainDecimal(ms / 1000, ms < 1000 ? 2 : 1)} s`;

export function coverageLabel({ samples, spanMs, shortestMs }: Coverage): string {
  if (samples === 0) return 'No samples to export yet';
  const [shortest, whole] = [durationLabel(shortestMs), durationLabel(spanMs)];
  const span = shortestMs < spanMs * 0.95 ? `${shortest} to ${whole}, by line` : whole;
  const count = `${samples.toLocaleString('en-US')} ${samples === 1 ? 'sample' : 'samples'}`;
  return `CSV covers ${span} · ${count}`;
}
