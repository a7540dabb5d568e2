import { itemLike, panelWith } from './test';

/** An interface with one plot, Temperature: `a` in vermilion, `b` in blue, and a readout of a/10. */
export const plotPanel = (changes = {}, ...others) =>
  panelWith([itemLike('plot', changes), ...others]);

export const VERMILION = '#D9480F';
export const BLUE = '#1C7ED6';

export const pathsIn = (within) =>
  within.getByTestId('plot-lines').filter({ visible: true }).locator('path');

/** The colours that are drawn. It can be handed to `expect.poll`. */
export const strokesIn = (within) => () =>
  pathsIn(within).evaluateAll((paths) => [
    ...new Set(paths.map((path) => path.getAttribute('stroke'))),
  ]);
