import { swatches } from './colours';

/** A new plot's lines, in order. They stay apart under the common kinds of colour blindness. */
export const LINE_COLOURS = [
  swatches.Vermilion,
  swatches.Blue,
  swatches.Navy,
  swatches.Amber,
] as const;
