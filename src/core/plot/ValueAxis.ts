import type { Range } from '../numbers';
import { LINE_HEIGHT, textWidth } from '../panel/fitText';
import type { AxisModel } from './model';
import { mapRange, valueToY } from './range';
import { sameItems, type Surface, toPixel } from './surface';
import { longest, multiplesIn, valueLabels, valueStep } from './valueTicks';

/** These units are too small to stand alone as a title, so they follow each number. */
const SYMBOLS = ['°', '%'];
const FEWEST_CHARACTERS = 3;
/** A title is left out if the axis would then take more than this share of its widest gutter. */
const TITLED_SHARE = 0.8;

export interface Tick {
  value: number;
  label: string;
  y: number;
}

export interface AxisLayout {
  /** The width that the labels and the title take beside the lines. */
  gutter: number;
  /** It is empty if there is no room for it. */
  title: string;
  ticks: Tick[];
}

/** Lays out a value axis as its range moves, and changes no more of it than it must. */
export class ValueAxis {
  private layout: AxisLayout = { gutter: 0, title: '', ticks: [] };
  private step = NaN;
  private values: number[] = [];
  private labels: string[] = [];
  private characters = 0;
  private gutter = 0;
  private title = '';

  /** Labels that need more room than `widestGutter` are left out. */
  constructor(
    private readonly surface: Surface,
    private readonly units: Pick<AxisModel, 'linear' | 'title'>,
    private readonly widestGutter: number,
  ) {}

  /** Takes a range in the device's units. Returns the same object for as long as it looks the same. */
  layOut(raw: Range): AxisLayout {
    const { h, textSize, density } = this.surface;
    const { slope, offset } = this.units.linear;
    const range = mapRange(raw, (value) => value * slope + offset);
    this.step = valueStep(range, h, textSize, this.step);
    const values = multiplesIn(range, this.step);
    if (!sameItems(values, this.values)) this.relabel(values);
    const ticks = values.map((value, index) => {
      const last = this.layout.ticks[index];
      const label = this.labels[index] ?? '';
      const y = toPixel(valueToY(value, range, h), density);
      const same = last?.value === value && last.label === label && last.y === y;
      return same ? last : { value, label, y };
    });
    if (this.gutter !== this.layout.gutter || !sameItems(ticks, this.layout.ticks)) {
      this.layout = { gutter: this.gutter, title: this.title, ticks };
    }
    return this.layout;
  }

  private relabel(values: number[]): void {
    const { h, textSize, labelled } = this.surface;
    const symbol = SYMBOLS.includes(this.units.title) ? this.units.title : '';
    const title = symbol ? '' : this.units.title;
    const labels = valueLabels(values).map((label) => label + symbol);
    const needed = Math.max(FEWEST_CHARACTERS, longest(labels));
    // A new gutter means drawing every line again, so it doesn't shrink for one spare character.
    if (needed !== this.characters - 1) this.characters = needed;
    const plain = Math.ceil(textWidth('0', textSize) * (this.characters + 1));
    const titled = plain + Math.ceil(textSize * LINE_HEIGHT);
    const shown = labelled && plain <= this.widestGutter;
    const titleFits = titled <= this.widestGutter * TITLED_SHARE && textWidth(title, textSize) <= h;
    this.values = values;
    this.labels = shown ? labels : [];
    this.title = shown && titleFits ? title : '';
    this.gutter = this.title ? titled : shown ? plain : 0;
  }
}
