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

/** White or ink, whichever stands out on `background`. */
export const inkOn = (background: string) =>
  colorKit.contrastRatio(background, colours.onDark) >= 3 ? colours.onDark : colours.text;
