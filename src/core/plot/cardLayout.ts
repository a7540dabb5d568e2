import { clamp } from '../numbers';
import { fitText, LINE_HEIGHT, textWidth } from '../panel/fitText';
import type { Rect } from '../panel/geometry';
import type { ItemOf } from '../panel/itemSchema';
import { layOutLegend, TARGET } from './legendLayout';
import { type Wording, WORDINGS } from './readouts';

// These are in the interface's reference dp.
export const AXIS_TEXT = 11;
const NARROW_TARGET = 40;
const GAP = 8;
const READOUT_SCALE = 1.5;
const SMALL_TEXT = 10;
const READABLE_NUMBER = 13;
const NARROW_HEADING = 96;
const TIME_AXIS = 18;

type Plot = ItemOf<'plot'>;

function layOutButtons({ w, h }: Plot) {
  const count = h < 96 || w < 152 ? 0 : w < 232 ? 1 : 2;
  const width = w < 320 ? NARROW_TARGET : TARGET;
  const at = (place: number): Rect | null =>
    place <= count ? { x: w - width * place, y: 0, w: width, h: TARGET } : null;
  return { expand: at(1), pause: at(2), width: width * count };
}

/** Puts the label beside the readout, unless it is clearly easier to read above it. */
function layOutHeading({ label, textSize, h }: Plot, area: Omit<Rect, 'h'>, lowest: number) {
  const tallest = Math.max(lowest, h * 0.26);
  const size = Math.min(Math.max(14, textSize * READOUT_SCALE), tallest / LINE_HEIGHT);
  const natural = Math.max(...label.split('\n').map((line) => textWidth(line, textSize)));
  const widest = Math.max(area.w / 2, area.w - GAP - textWidth('−000.0 mm', size));
  const beside = fitText(label, textSize, { w: widest, h: tallest });
  const above = fitText(label, textSize, { w: area.w, h: h * 0.2 });

  const wraps = beside.height / beside.size - above.height / above.size > 1;
  const cramped =
    wraps || (area.w < NARROW_HEADING && label !== '') || above.size > beside.size * 1.2;
  if (cramped && (h >= 120 || beside.size < SMALL_TEXT)) {
    const rect = { ...area, h: above.height };
    const under = { ...area, y: area.y + rect.h, h: clamp(h * 0.16, 14, size * LINE_HEIGHT) };
    return { label: { rect, size: above.size }, readout: { rect: under, size } };
  }
  const row = { ...area, h: Math.max(lowest, size * LINE_HEIGHT, beside.height) };
  const width = natural && Math.min(widest, Math.ceil((natural * beside.size) / textSize) + 1);
  const taken = width && width + GAP / 2;
  return {
    label: { rect: { ...row, w: width }, size: beside.size },
    readout: { rect: { ...row, x: row.x + taken, w: row.w - taken }, size },
  };
}

export type HeadingLayout = ReturnType<typeof layOutHeading>;

/**
 * Shares the heading for a readout that is `ems` wide. The number comes first: a label beside it
 * gets smaller, and then is left out, before the number becomes hard to read.
 */
function shareHeading({ label, readout }: HeadingLayout, ems: number) {
  const missing = Math.ceil(ems * Math.min(readout.size, READABLE_NUMBER)) - readout.rect.w;
  if (missing <= 0 || label.rect.y !== readout.rect.y) return { label, readout };
  const labelSize = (label.size * (label.rect.w - missing - 1)) / label.rect.w;
  const keepsLabel = labelSize >= SMALL_TEXT;
  const taken = keepsLabel ? missing : readout.rect.x - label.rect.x;
  const { rect } = readout;
  return {
    label: keepsLabel
      ? { rect: { ...label.rect, w: label.rect.w - taken }, size: labelSize }
      : null,
    readout: { ...readout, rect: { ...rect, x: rect.x - taken, w: rect.w + taken } },
  };
}

/** Fits the heading to the longest wording of the readout that can be shown whole. */
export function fitHeading(layout: HeadingLayout, widths: Record<Wording, number>) {
  const options = WORDINGS.map((wording) => {
    const { label, readout } = shareHeading(layout, widths[wording]);
    const size = Math.min(readout.size, Math.floor(readout.rect.w / widths[wording]));
    return { wording, label, readout: { ...readout, size } };
  });
  return options.find(({ readout }) => readout.size >= SMALL_TEXT) ?? options.at(-1)!;
}

/** Places the parts of a plot's card. A smaller card leaves out the least needed parts first. */
export function layOutCard(item: Plot) {
  const { w, h } = item;
  const buttons = layOutButtons(item);
  const margin = buttons.expand ? 12 : 8;
  const heading = layOutHeading(
    item,
    { x: margin, y: buttons.expand ? 10 : 4, w: w - margin - Math.max(margin, buttons.width) },
    buttons.expand ? 28 : 18,
  );
  const { rect } = heading.readout;
  const top = rect.y + rect.h + clamp(h / 24, 3, 6);
  const legend = layOutLegend(item, margin, h - top);
  const timed = legend.top - top >= 68 && w >= 152;
  const bottom = legend.top - (timed ? TIME_AXIS : legend.cells.length > 0 ? 5 : 2);
  // An imported item may be smaller than the Editor would make it.
  const chart = { x: margin, y: top, w: Math.max(1, w - margin * 2), h: Math.max(1, bottom - top) };
  return {
    heading,
    buttons,
    legend: legend.cells,
    chart,
    timed,
    labelled: chart.h >= 36 && w >= 128,
  };
}
