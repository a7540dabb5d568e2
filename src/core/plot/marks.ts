import { bisector } from 'd3-array';

import { textWidth } from '../panel/fitText';
import type { Mark, TimeRange } from '../readings/Readings';

/** Marks that are closer together than this many dp are drawn as one. */
const TICK_PITCH = 5;
const LONGEST_LABEL = 16;

const byTime = bisector(({ time }: Mark) => time);

export const marksIn = (marks: readonly Mark[], { from, to }: TimeRange) =>
  marks.slice(byTime.left(marks, from), byTime.right(marks, to));

export interface PlacedMark {
  time: number;
  /** It is null where the marks are too crowded for this one's text. */
  label: {
    text: string;
    width: number;
    /** How far left of the mark the label starts. It is 0 if there is room to the right. */
    inset: number;
  } | null;
}

function shortened(text: string): string {
  const characters = [...text];
  if (characters.length <= LONGEST_LABEL) return text;
  return `${characters.slice(0, LONGEST_LABEL - 1).join('')}…`;
}

/** Thins the marks within `times` to fit an axis of `width`. Where they crowd, the newest wins. */
export function placeMarks(
  marks: readonly Mark[],
  times: TimeRange,
  width: number,
  textSize: number,
): PlacedMark[] {
  const msPerDp = (times.to - times.from) / width;
  const placed: PlacedMark[] = [];
  let freeUntil = Infinity;
  let mark = marks[byTime.right(marks, times.to) - 1];
  while (mark && mark.time >= times.from) {
    const x = (mark.time - times.from) / msPerDp;
    const text = shortened(mark.text);
    const labelWidth = Math.ceil(textWidth(text, textSize) + textSize);
    const inset = x + labelWidth <= Math.min(width, freeUntil) ? 0 : labelWidth - 1;
    const fits = x <= freeUntil && x >= inset;
    if (fits) freeUntil = x - inset - TICK_PITCH;
    placed.push({ time: mark.time, label: fits ? { text, width: labelWidth, inset } : null });
    mark = marks[byTime.right(marks, mark.time - TICK_PITCH * msPerDp) - 1];
  }
  return placed.reverse();
}
