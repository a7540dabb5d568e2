import { colorKit } from 'reanimated-color-picker';

import { colours } from '../../constants/colours';

const READABLE = 4.5;

/** `colour`, darkened if need be until text in it can be read on a white card. */
export function readableOnCard(colour: string): string {
  let shade = colour;
  while (colorKit.contrastRatio(shade, colours.card) < READABLE + 0.01) {
    shade = colorKit.darken(shade, 2).hex();
  }
  return shade;
}

/** The style of a bar's track, darker and rimmed where a pale `fill` would be lost. */
export const trackUnder = (fill: string) =>
  colorKit.contrastRatio(fill, colours.card) < 1.35
    ? { backgroundColor: colours.faint, borderColor: colours.faint, borderWidth: 1 }
    : { backgroundColor: colours.divider };

/** What a press tints `fill` with: black, unless it is too dark for that to show. */
export const pressTintOn = (fill: string) =>
  colorKit.contrastRatio(fill, colours.shade) < 2 ? colours.onDark : colours.shade;

/** White or ink, whichever stands out on `background`. */
export const inkOn = (background: string) =>
  colorKit.contrastRatio(background, colours.onDark) >= 3 ? colours.onDark : colours.text;
