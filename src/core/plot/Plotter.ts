import type { TimeRange } from '../readings/Readings';
import { AxisPlotter, type Layer } from './AxisPlotter';
import type { PlotModel } from './model';
import type { Surface } from './surface';

/** The share of the width that an axis may take, alone and as one of two. */
const WIDEST_GUTTER = { alone: 0.45, paired: 0.3 };

/** All that is needed to show a plot at one moment, in screen dp. */
export interface Frame {
  times: TimeRange;
  /** The place of the lines, between the axes. */
  left: number;
  width: number;
  /** There is one for each axis of the model. */
  layers: Layer[];
  /** No line passes through the view. */
  empty: boolean;
}

/** Turns a plot's samples into frames. */
export class Plotter {
  private readonly axes: AxisPlotter[];
  private width: number;

  constructor(
    private readonly surface: Surface,
    private readonly model: Pick<PlotModel, 'axes' | 'readings'>,
  ) {
    const share = model.axes.length > 1 ? WIDEST_GUTTER.paired : WIDEST_GUTTER.alone;
    this.axes = model.axes.map(
      (axis) => new AxisPlotter(surface, axis, model.readings, surface.w * share),
    );
    this.width = surface.w;
  }

  /** Draws the `spanMs` up to the time `to`, as seen at `now`. */
  draw(spanMs: number, to: number, now: number): Frame {
    const times = { from: to - spanMs, to };
    const gutters = { left: 0, right: 0 };
    this.model.axes.forEach(({ side }, index) => {
      gutters[side] = this.axes[index]!.measure(times, spanMs / this.width, now);
    });
    this.width = this.surface.w - gutters.left - gutters.right;
    const layers = this.axes.map((axis) => axis.draw(times, spanMs / this.width));
    const empty = layers.every((layer) => layer.empty);
    return { times, left: gutters.left, width: this.width, layers, empty };
  }
}
