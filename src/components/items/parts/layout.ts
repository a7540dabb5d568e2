import { clamp } from '../../../core/numbers';
import { fitText, textWidth } from '../../../core/panel/fitText';
import type { Rect, Size } from '../../../core/panel/geometry';
import type { Item } from '../../../core/panel/itemSchema';
import type { TextSlot } from './ItemText';

const GAP = 4;
/** A readout takes the label's room before it gets smaller than this. */
const READABLE_NUMBER = 11;
/** A label with less room than this is left out. */
const NARROWEST_LABEL = 20;

/** An item's box less its padding, which gives way on a small item. */
export function innerRect({ w, h }: Size): Rect {
  const x = Math.min(12, w / 10);
  const y = Math.min(12, h / 8);
  return { x, y, w: w - 2 * x, h: h - 2 * y };
}

/** A rect of `size` in the middle of `outer`. */
export const centred = (outer: Rect, { w, h }: Size): Rect => ({
  x: outer.x + (outer.w - w) / 2,
  y: outer.y + (outer.h - h) / 2,
  w,
  h,
});

/** The largest square in the middle of `outer`, or a `share` of it. */
export function squareIn(outer: Rect, share = 1): Rect {
  const side = Math.min(outer.w, outer.h) * share;
  return centred(outer, { w: side, h: side });
}

/** A bar of `thickness` along the middle of `outer`. */
export const barIn = (outer: Rect, vertical: boolean, thickness: number) =>
  centred(outer, vertical ? { w: thickness, h: outer.h } : { w: outer.w, h: thickness });

export const widest = (texts: string[]) =>
  texts.reduce((a, b) => (textWidth(b, 1) > textWidth(a, 1) ? b : a));

interface CardLayout {
  label: TextSlot;
  readout: TextSlot;
  body: Rect;
}

/**
 * Shares a card between its label, a readout as wide as `sample`, and the body under them. The two
 * texts sit side by side, or stacked on a card that is tall and narrow. The label gives way so that
 * a readout of `neededEms` is always shown whole.
 */
export function layOutCaption(
  item: Item,
  sample: string,
  readoutSize: number,
  neededEms = textWidth(sample, 1),
): CardLayout {
  const inner = innerRect(item);
  const readoutWidth = Math.max(neededEms, textWidth(sample, 1)) * readoutSize + 1;
  const stacked =
    item.h >= item.w && textWidth(item.label, item.textSize) + readoutWidth + 2 * GAP > inner.w;
  const room = inner.h * (item.h >= item.w ? 0.4 : 0.55);
  const sharedRoom = clamp(neededEms * READABLE_NUMBER, inner.w * (item.label ? 0.55 : 1), inner.w);
  const readoutRoom = inner.w - sharedRoom - GAP < NARROWEST_LABEL ? inner.w : sharedRoom;
  const readoutBox = stacked
    ? { w: inner.w, h: room * 0.45 }
    : { w: Math.min(readoutWidth, readoutRoom), h: room };
  const readout = fitText(sample, readoutSize, readoutBox);
  const labelBox = stacked
    ? { w: inner.w, h: room - readout.height }
    : { w: inner.w - readoutBox.w - GAP, h: room };
  const label = fitText(item.label, item.textSize, labelBox);
  const used =
    (stacked ? label.height + readout.height : Math.max(label.height, readout.height)) + GAP;
  const slot = (rect: Partial<Rect>, size: number, align: TextSlot['align']) => ({
    rect: { ...inner, h: used - GAP, ...rect },
    size,
    align,
  });
  return {
    label: stacked
      ? slot({ h: label.height }, label.size, 'center')
      : slot({ w: labelBox.w < NARROWEST_LABEL ? 0 : labelBox.w }, label.size, 'left'),
    readout: stacked
      ? slot({ y: inner.y + label.height, h: readout.height }, readout.size, 'center')
      : slot({ x: inner.x + inner.w - readoutBox.w, w: readoutBox.w }, readout.size, 'right'),
    body: { ...inner, y: inner.y + used, h: Math.max(1, inner.h - used) },
  };
}
