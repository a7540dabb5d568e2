import { max } from 'd3-array';

import { labelError, PLACEHOLDER } from '../expression';
import { wireId } from '../panel/fields';
import { canvasOf } from '../panel/geometry';
import type { ItemOf } from '../panel/itemSchema';
import { LIMITS } from '../panel/limits';
import { withLines } from '../panel/plotLines';
import type { Panel } from '../panel/schema';
import type { Findings, FoundReading } from './findReadings';
import { freeCells } from './freeCells';
import { groupIntoPlots, type PlotGroup } from './groupIntoPlots';
import { proposePatterns } from './proposePatterns';

/** A plot of readings that arrive less often than this gets the longest window. */
const SLOW_INTERVAL_MS = 1500;
const LONGEST_WINDOW_SEC = 120;
const MAX_TITLE_LENGTH = 26;

export interface PlotStyle {
  /** A plot with default settings and an id of its own. */
  newPlot: () => ItemOf<'plot'>;
  colours: readonly string[];
}

export interface Confirmation {
  panel: Panel;
  /** How many readings went to items that were waiting, went on new plots, and found no room. */
  counts: { fed: number; plotted: number; noRoom: number };
}

/** Why `reading` can't be confirmed under its id, as the end of a sentence, or undefined if it can. */
export function idError(reading: FoundReading, chosen: FoundReading[], findings: Findings) {
  const { key, id } = reading;
  const proposed = findings.readings.find((found) => found.key === key)?.id;
  const arrivesAlready =
    findings.readings.some(({ readAs }) => readAs === id) || findings.heardIds.has(id);
  const taken =
    id !== proposed &&
    (arrivesAlready || chosen.some((other) => other.key !== key && other.id === id));
  return taken
    ? 'must differ from the id of every other reading'
    : wireId.safeParse(reading.id).error?.issues[0]?.message;
}

export const patternsAfter = (panel: Panel, findings: Findings, chosen: FoundReading[]) => [
  ...new Set([...panel.linePatterns, ...proposePatterns(findings, chosen)]),
];

const nameOf = ({ name, id }: FoundReading) => (name || id).slice(0, LIMITS.nameLength);

/** "Accel" for `Accel X` and `Accel Y`, or else the names themselves if they are few. */
function titleOf(readings: FoundReading[]): string {
  const names = readings.map(nameOf);
  if (names.length === 1) return names[0]!;
  const [stem, ...otherStems] = new Set(names.map((name) => /^(.+) \S+$/.exec(name)?.[1]));
  if (stem && otherStems.length === 0) return stem;
  const title = names.join(names.length === 2 ? ' and ' : ', ');
  return title.length > MAX_TITLE_LENGTH || readings.some(({ name }) => name === '')
    ? 'Readings'
    : title;
}

function readoutOf({ unit }: FoundReading): string {
  const template = `${PLACEHOLDER} ${unit}`.trim();
  return labelError(template) ? PLACEHOLDER : template;
}

function plotOf({ left, right }: PlotGroup, blank: ItemOf<'plot'>, nextColour: () => string) {
  const readings = [...left, ...right];
  const props = withLines(
    blank.props,
    readings.map((reading) => ({
      id: reading.id,
      colour: nextColour(),
      name: reading.name && nameOf(reading),
      labelExpr: readoutOf(reading),
      axis: left.includes(reading) ? 'left' : 'right',
    })),
  );
  const slow = readings.some(({ intervalMs }) => intervalMs > SLOW_INTERVAL_MS);
  const windowSec = slow ? LONGEST_WINDOW_SEC : props.windowSec;
  return { ...blank, label: titleOf(readings), props: { ...props, windowSec } };
}

/** Saves the patterns for `chosen`, and plots those that no item is waiting for in the free space. */
export function confirmReadings(
  panel: Panel,
  findings: Findings,
  chosen: FoundReading[],
  { newPlot, colours }: PlotStyle,
): Confirmation {
  const unplaced = chosen.filter(({ id }) => !findings.shownIds.has(id));
  const groups = groupIntoPlots(unplaced).slice(0, LIMITS.items - panel.items.length);
  const zIndex = max(panel.items, (item) => item.zIndex) ?? 0;
  let plotted = 0;
  const nextColour = () => colours[plotted++ % colours.length]!;
  const plots = freeCells(groups.length, panel.items, canvasOf(panel)).map((cell, index) => ({
    ...plotOf(groups[index]!, newPlot(), nextColour),
    ...cell,
    zIndex,
  }));
  return {
    panel: {
      ...panel,
      linePatterns: patternsAfter(panel, findings, chosen),
      lineEnd: findings.lineEnd ?? panel.lineEnd,
      items: [...panel.items, ...plots],
    },
    counts: { fed: chosen.length - unplaced.length, plotted, noRoom: unplaced.length - plotted },
  };
}
