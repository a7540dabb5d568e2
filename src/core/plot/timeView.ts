import { clamp } from '../numbers';
import type { Past } from '../readings/History';
import { endOf, type Readings } from '../readings/Readings';
import { sampleNear } from './measure';

export const SHORTEST_SPAN_MS = 50;
/** Off the end of a line, a cursor finds samples within this share of the view. */
const CURSOR_REACH = 0.02;

/** The stretch of time on show: how long it is, and how long before the readings' end it stops. */
export interface TimeView {
  spanMs: number;
  ageMs: number;
}

export const wholeWindow = (windowSec: number): TimeView => ({
  spanMs: windowSec * 1000,
  ageMs: 0,
});

/** The age at a `place` across the plot, from 0 at its left edge to 1 at its right. */
export const ageAt = ({ spanMs, ageMs }: TimeView, place: number) => ageMs + spanMs * (1 - place);

export const placeOf = ({ spanMs, ageMs }: TimeView, age: number) => 1 - (age - ageMs) / spanMs;

/** The view of about `spanMs` that has `age` at `place`, or is as near to it as `reachMs` allows. */
export function viewAround(age: number, place: number, spanMs: number, reachMs: number): TimeView {
  const span = clamp(spanMs, SHORTEST_SPAN_MS, reachMs);
  return { spanMs: span, ageMs: clamp(age - span * (1 - place), 0, reachMs - span) };
}

/** How far back a plot can be taken: to its oldest sample, and at least over its own window. */
export function reachOf(readings: Readings, ids: readonly string[], windowSec: number): number {
  const ages = ids.map((id) => {
    const points = readings.past(id)?.points();
    return points?.length ? endOf(readings) - points.times[0]! : 0;
  });
  return Math.max(windowSec * 1000, ...ages);
}

/** The sample of `past` that a cursor at `age` points to, in a `view` of readings that end at `end`. */
export const sampleAtCursor = (past: Past | undefined, end: number, view: TimeView, age: number) =>
  past ? sampleNear(past.points(), end - age, view.spanMs * CURSOR_REACH) : null;
