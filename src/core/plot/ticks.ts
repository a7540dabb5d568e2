import { ticks, tickStep } from 'd3-array';

import { clamp, decimalsOf, plainDecimal, type Range } from '../numbers';
import { textWidth } from '../panel/fitText';

/** In label heights: how close the lines of the grid may come, and how far apart they may stay. */
const TIGHTEST = 1.3;
const SLACK = 1.9;
const LONGEST_PLAIN = 7;
/** In label heights, the room that a label of the time axis is given. */
const TIME_PITCH = 6.5;
const MOST_AGES = 7;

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

/** A time before the end of the plot, such as `−7.8 s`. */
export const ageLabel = (ageMs: number, decimals = 3) =>
  `${withMinus(plainDecimal(-ageMs / 1000, decimals))} s`;

/** Round ages between two, as many as have room for their labels on a time axis of `width`. */
export function ageTicks(newestMs: number, oldestMs: number, width: number, textSize: number) {
  for (let wanted = clamp(width / (textSize * TIME_PITCH), 1, MOST_AGES); ; wanted /= 1.5) {
    const ages = ticks(newestMs, oldestMs, wanted);
    if (ages.length < 2) return ages;
    const pitch = ((ages[1]! - ages[0]!) / (oldestMs - newestMs)) * width;
    // A label at either end is moved inward by half its width.
    if (ages.every((age) => textWidth(ageLabel(age), textSize) * 1.5 + textSize <= pitch))
      return ages;
  }
}
