import { clamp } from '../numbers';
import { textWidth } from '../panel/fitText';
import type { Rect } from '../panel/geometry';
import type { ItemOf } from '../panel/itemSchema';

// All in the interface's reference dp.
export const LEGEND_TEXT = 12;
export const TARGET = 48;
const ROW = 20;
/** Too low for a second line at any size, so that a long id or value is never wrapped. */
const LINE = 16;
const SWATCH = 10;
const GAP = 4;
/** What an entry takes besides its id and its value. */
const TRIM = SWATCH + GAP * 3;
const VALUE = { least: 26, wanted: 34, ample: 48, most: 64 };

export interface LegendCell {
  /** What takes the tap. It reaches over the time axis and the card's margin. */
  target: Rect;
  swatch: Rect;
  name: Rect;
  value: Rect | null;
}

/** One row or two, then ids alone, then nothing, as the `room` below the heading runs out. */
export function layOutLegend({ w, h, props }: ItemOf<'plot'>, margin: number, room: number) {
  const count = props.listenIds.length;
  const width = w - (margin - GAP) * 2;
  const names = props.listenIds.map((id) => Math.ceil(textWidth(id, LEGEND_TEXT)));
  const named = TRIM + Math.max(...names);
  const rows = (named + VALUE.wanted) * count > width && count > 1 && room >= 128 ? 2 : 1;
  const columns = Math.ceil(count / rows);
  const pitch = Math.min(width / columns, named + VALUE.most * (count > 1 ? 1 : 2));
  if (room < (count > 1 ? 72 : 112) || pitch < TARGET) return { cells: [], top: h - margin + 2 };

  const top = h - 6 - rows * ROW;
  const withValues = pitch >= Math.min(named + VALUE.least, 112);
  const valueRoom = withValues ? clamp(pitch / 3, VALUE.least, VALUE.ample) : 0;
  const cells = names.map((natural, index): LegendCell => {
    const row = Math.floor(index / columns);
    const x = margin - GAP + (index % columns) * pitch;
    const y = top + row * ROW;
    const line = { y: y + (ROW - LINE) / 2, h: LINE };
    const bottom = row === rows - 1 ? h : y + ROW;
    const reach = row === 0 ? bottom - TARGET : y;
    const nameWidth = Math.min(natural, pitch - TRIM - valueRoom);
    const valueX = x + TRIM + nameWidth;
    return {
      target: { x, y: reach, w: pitch, h: bottom - reach },
      swatch: { ...line, x: x + GAP, w: SWATCH },
      name: { ...line, x: x + TRIM - GAP, w: nameWidth },
      value: withValues ? { ...line, x: valueX, w: x + pitch - valueX } : null,
    };
  });
  return { cells, top };
}
