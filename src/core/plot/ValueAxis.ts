import type { Range } from '../numbers';
import { textWidth } from '../panel/fitText';
import type { Size } from '../panel/geometry';
import { depthOf } from './range';
import { longest, multiplesIn, valueLabels, valueStep } from './ticks';

/** Labels that would take more of the width than this are left out. */
const WIDEST_GUTTER = 0.45;
const FEWEST_CHARACTERS = 3;

/** Where a plot is drawn, in screen dp. Its width includes the value axis. */
export interface Surface extends Size {
  textSize: number;
  /** The value axis has numbers. */
  labelled: boolean;
  /** Device pixels in a dp. */
  density: number;
}

export interface Tick {
  value: number;
  label: string;
  y: number;
}

export interface Axis {
  /** The width that the labels take, to the left of the lines. */
  gutter: number;
  ticks: Tick[];
}

export const toPixel = (dp: number, density: number) => Math.round(dp * density) / density;

export const sameItems = <Item>(a: readonly Item[], b: readonly Item[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Lays out the value axis as its range moves, changing no more of it than it must. */
export class ValueAxis {
  private axis: Axis = { gutter: 0, ticks: [] };
  private step = NaN;
  private values: number[] = [];
  private labels: string[] = [];
  private characters = 0;
  private gutter = 0;

  constructor(private readonly surface: Surface) {}

  /** The same object for as long as it looks the same. */
  layOut(range: Range): Axis {
    const { h, textSize, density } = this.surface;
    this.step = valueStep(range, h, textSize, this.step);
    const values = multiplesIn(range, this.step);
    if (!sameItems(values, this.values)) this.relabel(values);
    const ticks = values.map((value, index) => {
      const last = this.axis.ticks[index];
      const label = this.labels[index] ?? '';
      const y = toPixel(depthOf(value, range, h), density);
      const same = last?.value === value && last.label === label && last.y === y;
      return same ? last : { value, label, y };
    });
    if (this.gutter !== this.axis.gutter || !sameItems(ticks, this.axis.ticks)) {
      this.axis = { gutter: this.gutter, ticks };
    }
    return this.axis;
  }

  private relabel(values: number[]): void {
    const { w, textSize, labelled } = this.surface;
    const labels = valueLabels(values);
    const needed = Math.max(FEWEST_CHARACTERS, longest(labels));
    // A new gutter means drawing every line again, so one spare character is let be.
    if (needed !== this.characters - 1) this.characters = needed;
    const gutter = Math.ceil(textWidth('0', textSize) * (this.characters + 1));
    const shown = labelled && gutter <= w * WIDEST_GUTTER;
    this.values = values;
    this.labels = shown ? labels : [];
    this.gutter = shown ? gutter : 0;
  }
}
