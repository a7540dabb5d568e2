import type { Size } from '../panel/geometry';

/** Where a plot is drawn, in screen dp. Its width includes the value axes. */
export interface Surface extends Size {
  textSize: number;
  /** The value axes have numbers. */
  labelled: boolean;
  /** How many device pixels make a dp. */
  density: number;
}

export const toPixel = (dp: number, density: number) => Math.round(dp * density) / density;

export const sameItems = <Item>(a: readonly Item[], b: readonly Item[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);
