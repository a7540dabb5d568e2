import { range } from 'd3-array';

import { clamp, decimalsOf } from '../numbers';
import { textWidth } from '../panel/fitText';
import type { Readings } from '../readings/Readings';
import { ageLabel, clockLabel, HOUR, LONGEST_IN_SECONDS, MINUTE, SECOND } from './timeLabels';
import { timesOf, type TimeView } from './timeView';

const STEPS_MS = [
  ...[10, 20, 50, 100, 200, 500],
  ...[1, 2, 5, 10, 20, 30].flatMap((count) => [count * SECOND, count * MINUTE]),
  ...[1, 2, 3, 6, 12, 24, 48, 120, 240, 720].map((count) => count * HOUR),
].sort((a, b) => a - b);
const MOST_STEPS = 8;

export interface TimeTick {
  /** It goes from 0 at the plot's left edge to 1 at its right. */
  place: number;
  label: string;
}

/** Ages are hard to read far back, and keep changing while a live plot is held at a past time. */
function usesClock(view: TimeView, readings: Readings): boolean {
  if (view.to === null) return false;
  return readings.live || readings.endTime() - view.to + view.spanMs > LONGEST_IN_SECONDS;
}

const multiplesBetween = (from: number, to: number, step: number) =>
  range(Math.ceil(from / step - 1e-6), Math.floor(to / step + 1e-6) + 1).map((n) => n * step);

function ageTicks({ spanMs, to }: TimeView, readings: Readings, step: number): TimeTick[] {
  const newest = to === null ? 0 : readings.endTime() - to;
  const inSeconds = step < MINUTE || spanMs <= LONGEST_IN_SECONDS;
  const unit = inSeconds ? 's' : step < HOUR ? 'min' : 'h';
  return multiplesBetween(newest, newest + spanMs, step).map((age) => ({
    place: 1 - (age - newest) / spanMs,
    label: age === 0 && readings.live ? 'now' : ageLabel(age, 3, unit),
  }));
}

function clockTicks(view: TimeView, readings: Readings, step: number): TimeTick[] {
  const { to } = timesOf(view, readings);
  const clockEnd = readings.clockTimeOf(to);
  const localEnd = clockEnd - new Date(clockEnd).getTimezoneOffset() * MINUTE;
  const decimals = step < MINUTE ? decimalsOf(step / SECOND) : null;
  return multiplesBetween(localEnd - view.spanMs, localEnd, step).map((local) => ({
    place: 1 - (localEnd - local) / view.spanMs,
    label: clockLabel(readings.clockTimeOf(to - (localEnd - local)), decimals),
  }));
}

/** Round times in `view`: as many as have room for their labels on an axis of `width`. */
export function timeTicks(view: TimeView, readings: Readings, width: number, textSize: number) {
  const byClock = usesClock(view, readings);
  const widthOf = ({ label }: TimeTick) => textWidth(label, textSize);
  const overhangs = (tick: TimeTick) =>
    Math.min(tick.place, 1 - tick.place) * width < (widthOf(tick) - textSize) / 2;
  for (const step of STEPS_MS.filter((ms) => view.spanMs / ms <= MOST_STEPS)) {
    const ticks = (byClock ? clockTicks : ageTicks)(view, readings, step);
    const pitch = (step / view.spanMs) * width;
    // At either end, an age is moved inward by half its width, and a clock time is left out.
    if (ticks.some((tick) => widthOf(tick) * (byClock ? 1 : 1.5) + textSize > pitch)) continue;
    const labelled = ticks.map((tick) => (overhangs(tick) ? { ...tick, label: '' } : tick));
    return byClock && labelled.some(({ label }) => label !== '') ? labelled : ticks;
  }
  return [];
}

/** One moment, written in the way of the time axis and about as finely as `view` can show it. */
export function momentLabel(time: number, view: TimeView, readings: Readings): string {
  const decimals = clamp(Math.ceil(-Math.log10(view.spanMs / SECOND / 200)), 0, 4);
  const age = readings.endTime() - time;
  return usesClock(view, readings) || age > LONGEST_IN_SECONDS
    ? clockLabel(readings.clockTimeOf(time), Math.min(3, decimals))
    : ageLabel(age, decimals);
}
