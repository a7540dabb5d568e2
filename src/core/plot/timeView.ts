import { clamp } from '../numbers';
import type { Readings, TimeRange } from '../readings/Readings';
import { coverageOf } from './coverage';
import type { PlotModel } from './model';

export const SHORTEST_SPAN_MS = 50;
/** A view that ends within this share of its span from the newest time follows that time. */
const FOLLOW_SHARE = 0.005;

/** The stretch of time that a plot shows. */
export interface TimeView {
  spanMs: number;
  /** The time at the right edge. It is null while that edge follows the end of the readings. */
  to: number | null;
}

export const newestView = (spanMs: number): TimeView => ({ spanMs, to: null });

export function timesOf(view: TimeView, readings: Readings): TimeRange {
  const to = view.to ?? readings.endTime();
  return { from: to - view.spanMs, to };
}

/** The time at a `place` across the plot, from 0 at its left edge to 1 at its right. */
export const timeAt = ({ from, to }: TimeRange, place: number) => to - (to - from) * (1 - place);

export const placeOf = ({ from, to }: TimeRange, time: number) => (time - from) / (to - from);

/** The times that a view can move within: all that is recorded, and at least the plot's window. */
export function limitsOf(model: PlotModel): TimeRange {
  const to = model.readings.endTime();
  return { from: Math.min(to - model.windowMs, Math.floor(coverageOf(model).from)), to };
}

/** The view of about `spanMs` that has `time` at `place`, or is as near to it as `limits` allow. */
export function viewAround(
  time: number,
  place: number,
  spanMs: number,
  limits: TimeRange,
): TimeView {
  const span = clamp(spanMs, SHORTEST_SPAN_MS, limits.to - limits.from);
  const to = Math.max(time + span * (1 - place), limits.from + span);
  return { spanMs: span, to: to >= limits.to - span * FOLLOW_SHARE ? null : to };
}

/** Whether the view moves with the clock. */
export const isScrolling = (view: TimeView, readings: Readings) =>
  readings.live && view.to === null;
