import { fitText, textWidth } from '../../../core/panel/fitText';
import type { Rect, Size } from '../../../core/panel/geometry';
import type { Item } from '../../../core/panel/itemSchema';
import type { TextSlot } from '../parts/ItemText';
import { centred, innerRect, widest } from '../parts/layout';

const GAP = 8;

interface Layout {
  label: TextSlot;
  symbol: Rect;
}

function shrunkToFit({ w, h }: Size, room: Size): Size {
  const scale = Math.min(1, room.w / w, room.h / h);
  return { w: w * scale, h: h * scale };
}

function sideBySide(item: Item, wanted: Size, before: boolean): Layout {
  const inner = innerRect(item);
  const size = shrunkToFit(wanted, { w: inner.w * 0.42, h: inner.h });
  const room = { w: Math.max(1, inner.w - size.w - GAP), h: inner.h };
  const fit = fitText(item.label, item.textSize, room);
  const symbol = centred(inner, size);
  if (!before) {
    const label: TextSlot = { rect: { ...inner, ...room }, size: fit.size, align: 'left' };
    return { label, symbol: { ...symbol, x: inner.x + inner.w - size.w } };
  }
  const w = Math.min(room.w, textWidth(widest(item.label.split('\n')), fit.size) + 1);
  const x = inner.x + (room.w - w) / 2;
  const rect = { ...inner, x: x + size.w + GAP, w };
  return { label: { rect, size: fit.size, align: 'left' }, symbol: { ...symbol, x } };
}

function stacked(item: Item, wanted: Size, before: boolean): Layout {
  const inner = innerRect(item);
  const size = shrunkToFit(wanted, { w: inner.w, h: inner.h * (item.label ? 0.5 : 1) });
  const gap = item.label ? GAP / 2 : 0;
  const room = { w: inner.w, h: Math.max(1, inner.h - size.h - gap) };
  const fit = fitText(item.label, item.textSize, room);
  const h = item.label ? fit.height : 0;
  const top = inner.y + (inner.h - size.h - gap - h) / 2;
  const rect = { ...inner, y: before ? top + size.h + gap : top, h };
  return {
    label: { rect, size: fit.size, align: 'center' },
    symbol: { ...centred(inner, size), y: before ? top : top + h + gap },
  };
}

/** Shares a button between its label and a symbol, in a row or a column, whichever keeps both larger. */
export function layOutWithSymbol(item: Item, wanted: Size, place: 'before' | 'after'): Layout {
  const column = stacked(item, wanted, place === 'before');
  if (!item.label) return column;
  const row = sideBySide(item, wanted, place === 'before');
  const score = ({ label, symbol }: Layout) => label.size ** 2 * symbol.h;
  return item.w > item.h && score(row) >= score(column) ? row : column;
}
