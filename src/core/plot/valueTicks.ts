import { ticks, tickStep } from 'd3-array';

import { decimalsOf, type Range } from '../numbers';

/** Grid lines are at least this many label heights apart. */
const TIGHTEST = 1.3;
/** A step is kept until it is this many times larger or smaller than the ideal one. */
const SLACK = 1.9;
const LONGEST_PLAIN = 7;

const withMinus = (text: string) => text.replaceAll('-', '−');

export const longest = (labels: string[]) => Math.max(0, ...labels.map(({ length }) => length));

export const multiplesIn = ({ min, max }: Range, step: number) =>
  ticks(min, max, (max - min) / step);

/** A round step for the value axis. The `last` one is kept while it will do, so the grid is calm. */
export function valueStep(range: Range, height: number, textSize: number, last = NaN): number {
  const span = range.max - range.min;
  const wanted = Math.max(1, 1.25 * Math.sqrt(height / textSize));
  const roomy = (step: number) => (step / span) * height >= textSize * TIGHTEST;
  const several = (step: number) => Math.floor(range.max / step) > Math.ceil(range.min / step);
  const near = Math.abs(Math.log(span / last / wanted)) < Math.log(SLACK);
  if (near && roomy(last) && several(last)) return last;
  const steps = [1, 2, 0.5, 0.25].map((share) => tickStep(range.min, range.max, wanted * share));
  return steps.find((step) => roomy(step) && several(step)) ?? steps.find(roomy) ?? steps[3]!;
}

/** Plain decimals of one length, unless those are long and exponents are shorter. */
export function valueLabels(values: number[]): string[] {
  const round = values.map((value) => Number(value.toPrecision(15)));
  const decimals = Math.max(0, ...round.map(decimalsOf));
  const short = round.map((value) => (value ? value.toExponential().replace('+', '') : '0'));
  const plain = decimals > 20 ? short : round.map((value) => value.toFixed(decimals));
  const fits = longest(plain) <= Math.max(LONGEST_PLAIN, longest(short));
  return (fits ? plain : short).map(withMinus);
}
