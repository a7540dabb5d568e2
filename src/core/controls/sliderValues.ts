import { normalize, plainDecimal, valueAt } from '../numbers';
import type { PropsOf } from '../panel/itemSchema';
import { steppedValue, wireValue } from '../protocol/values';
import { parseTypedNumber } from '../typedNumber';

type Scale = Pick<PropsOf<'slider'>, 'min' | 'max' | 'step' | 'value'>;

/** A thumb this near the start value, in dp, is on it. Otherwise a fine range would skip over it. */
const DETENT_DP = 3;

/** The value nearest to `position` that a slider can send: a step, or its start value. */
export function nearestValue(scale: Scale, position: number): string {
  const stepped = steppedValue(scale, position);
  const startIsNearer = Math.abs(scale.value - position) <= Math.abs(Number(stepped) - position);
  return startIsNearer ? wireValue(scale.value) : stepped;
}

/** What a slider sends with its thumb at `share` of a track that is `length` dp long. */
export function draggedValue(scale: Scale, share: number, length: number): string {
  const start = normalize(scale, scale.value);
  const betweenEnds = [start, share].every((place) => place > 0 && place < 1);
  const onStart = betweenEnds && Math.abs(share - start) * length <= DETENT_DP;
  return nearestValue(scale, onStart ? scale.value : valueAt(scale, share));
}

/** The next value above (1) or below (−1) `from` that a slider can send, or the end of its range. */
export function nextValue(scale: Scale, from: number, direction: 1 | -1): string {
  const distance = (value: string) => (Number(value) - from) * direction;
  const [next = nearestValue(scale, from)] = [
    wireValue(scale.value),
    steppedValue(scale, from),
    steppedValue(scale, from + direction * scale.step),
  ]
    .filter((value) => distance(value) > 0)
    .sort((a, b) => distance(a) - distance(b));
  return next;
}

/** The value that a slider sends for a typed number, or why it sends none. */
export function typedValue(scale: Scale, text: string) {
  const { value: typed, problem } = parseTypedNumber(text);
  if (problem) return { problem };
  if (typed < scale.min || typed > scale.max) {
    return { problem: `must be from ${plainDecimal(scale.min)} to ${plainDecimal(scale.max)}` };
  }
  const value = nearestValue(scale, typed);
  return { value, rounded: Number(value) !== typed };
}
