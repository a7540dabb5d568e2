import { colours, swatches } from './colours';

/** A new plot's lines, in order. Each has a hue of its own. */
export const LINE_COLOURS = [
  swatches.Vermilion,
  swatches.Blue,
  swatches.Jade,
  swatches.Pink,
] as const;

export const gridColours = { line: colours.divider, zero: colours.outline } as const;

/** In dp. */
export const LINE_THICKNESS = { usual: 1.75, most: 2.5 } as const;
