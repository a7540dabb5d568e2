import { conversionOf } from '../expression/conversion';
import { textWidth } from '../panel/fitText';
import type { Rect } from '../panel/geometry';
import type { ItemOf } from '../panel/itemSchema';
import { linesOf, shownNameOf } from '../panel/plotLines';
import type { Readout } from './readouts';
import { shortNames } from './shortNames';

// These are in the interface's reference dp.
export const TARGET = 48;
const TEXT_SIZES = [12, 11, 10] as const;
const ROW = 18;
const SWATCH = 10;
const GAP = 4;
/** What an entry takes besides its name and its value. */
const TRIM = SWATCH + GAP * 3;

// These are in ems.
const USUAL_NUMBER = 2.7;
const SHORTEST_NAME = 3.5;

export interface LegendCell {
  /** The area that takes the tap. It reaches over the time axis and the card's margin. */
  target: Rect;
  swatch: Rect;
  /** The name and the value share this. */
  text: Rect;
}

/** Gives the entries two rows, one row or none, as the `room` below the heading runs out. */
export function layOutLegend({ w, h, props }: ItemOf<'plot'>, margin: number, room: number) {
  const lines = linesOf(props);
  const count = lines.length;
  const width = w - (margin - GAP) * 2;
  const [size] = TEXT_SIZES;
  const words = lines.map((line) => shownNameOf(line) + conversionOf(line.labelExpr).suffix);
  const wanted =
    TRIM + (Math.max(...words.map((text) => textWidth(text, 1))) + USUAL_NUMBER) * size;
  const crowded = count > 1 && wanted * count > width * 1.1;
  const rows = crowded && room >= (width / count < TARGET ? 92 : 112) ? 2 : 1;
  const columns = Math.ceil(count / rows);
  const pitch = Math.min(width / columns, wanted + TARGET);
  if (room < (count > 1 ? 72 : 112) || pitch < TARGET) return { cells: [], top: h - margin + 2 };

  const top = h - 7 - rows * ROW;
  const cells = lines.map((_, index): LegendCell => {
    const row = Math.floor(index / columns);
    const x = margin - GAP + (index % columns) * pitch;
    const y = top + row * ROW;
    const bottom = row === rows - 1 ? h : y + ROW;
    const reach = row === 0 ? bottom - TARGET : y;
    return {
      target: { x, y: reach, w: pitch, h: bottom - reach },
      swatch: { x: x + GAP, y, w: SWATCH, h: ROW },
      text: { x: x + TRIM - GAP, y, w: pitch - TRIM + GAP, h: ROW },
    };
  });
  return { cells, top };
}

/**
 * Chooses one text size for the whole legend, and what each entry shows in `width`. As room runs
 * out, the text gets smaller, then names are shortened, then units go, and then values go.
 */
export function fitLegend(names: string[], readouts: Readout[], width: number) {
  const options = [
    ...TEXT_SIZES.map((size) => ({ size, wording: 'withUnit' as const, least: Infinity })),
    { size: TEXT_SIZES[1], wording: 'withUnit' as const, least: SHORTEST_NAME },
    { size: TEXT_SIZES[1], wording: 'number' as const, least: SHORTEST_NAME },
    { size: TEXT_SIZES[1], wording: null, least: 0 },
  ].map(({ size, wording, least }) => {
    const rooms = readouts.map(
      (readout) => (width - GAP * 2) / size - (wording ? readout[wording].width : 0),
    );
    const fits = names.every((name, at) => Math.min(least, textWidth(name, 1)) <= rooms[at]!);
    return { size, wording, rooms, fits };
  });
  const { size, wording, rooms } = options.find(({ fits }) => fits)!;
  return { size, wording, names: shortNames(names, rooms) };
}

/** Divides the text of a cell between a `name` and the value after it. */
export function splitCell({ text }: LegendCell, name: string, size: number) {
  const taken = textWidth(name, size) + GAP;
  return { name: { ...text, w: taken }, value: { ...text, x: text.x + taken, w: text.w - taken } };
}
