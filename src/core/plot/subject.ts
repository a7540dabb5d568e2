import { compileLabel, PLACEHOLDER } from '../expression';
import type { PropsOf } from '../panel/itemSchema';
import type { Readings } from '../readings/Readings';
import type { Bounds } from './range';

export interface Line {
  id: string;
  colour: string;
  hidden: boolean;
}

export const toggleName = ({ id, hidden }: Line) => `${hidden ? 'Show' : 'Hide'} ${id}`;

/** A value as the device sent it. */
export const rawLabel = compileLabel(PLACEHOLDER);

/** What a plot shows. */
export interface Subject {
  readings: Readings;
  bounds: Bounds;
  lines: Line[];
  /** The lines that aren't hidden. */
  drawn: Line[];
  /** It moves with the clock. */
  live: boolean;
  /** The ids whose new samples change it. */
  liveIds: readonly string[];
}

export function subjectOf(
  { listenIds, lineColors, yMin, yMax }: PropsOf<'plot'>,
  readings: Readings,
  hidden: readonly string[] = [],
): Subject {
  const live = readings.frozenAt === undefined;
  const lines = listenIds.map((id, index) => ({
    id,
    colour: lineColors[index]!,
    hidden: hidden.includes(id),
  }));
  const drawn = lines.filter((line) => !line.hidden);
  return { readings, bounds: { yMin, yMax }, lines, drawn, live, liveIds: live ? listenIds : [] };
}
