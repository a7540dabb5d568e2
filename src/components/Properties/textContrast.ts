import { colorKit } from 'reanimated-color-picker';

import { colours } from '../../constants/colours';
import { colour as colourSchema } from '../../core/panel/fields';
import type { Item } from '../../core/panel/itemSchema';

/** Contrast ratios, as WCAG defines them. */
const CONTRAST = { invisible: 1.2, faint: 3, good: 4.5 };

const PLAIN_TEXT_COLOURS: string[] = [colours.onDark, colours.text];

/** It is NaN while either colour is half typed, so that every comparison with it fails. */
function contrast(a: string, b: string): number {
  const valid = [a, b].every((colour) => colourSchema.safeParse(colour).success);
  return valid ? colorKit.contrastRatio(a, b) : NaN;
}

export const backgroundOf = (item: Item) =>
  item.type === 'button' ? item.props.fillColor : colours.card;

/** White or dark text, whichever is easier to read on `background`. */
export const plainTextOn = (background: string) =>
  contrast(colours.onDark, background) >= contrast(colours.text, background)
    ? colours.onDark
    : colours.text;

/** White and dark text swap when `background` needs that. Any other choice of colour is kept. */
export const textColourFor = (background: string, chosen: string) =>
  PLAIN_TEXT_COLOURS.includes(chosen) && contrast(chosen, background) < CONTRAST.good
    ? plainTextOn(background)
    : chosen;

function textContrastOf(item: Item): number {
  const hasText = item.label.trim() !== '' || item.type === 'label';
  return hasText ? contrast(item.labelColor, backgroundOf(item)) : NaN;
}

export const hasInvisibleText = (item: Item) => textContrastOf(item) < CONTRAST.invisible;

export const hasFaintText = (item: Item) => textContrastOf(item) < CONTRAST.faint;
