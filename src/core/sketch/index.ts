import { safeFileName } from '../fileName';
import type { Item } from '../panel/itemSchema';
import type { Panel } from '../panel/schema';
import type { Memory } from './boards';
import type { LeftOut } from './contents';
import { type Code, paragraphs, quoteInComment, wrapComment } from './cpp';
import type { Heartbeat } from './heartbeat';
import { estimateMemory } from './memory';
import { planSketch, type SketchOptions, type SketchPlan } from './plan';
import { readerCode } from './readerCode';
import { controlsNotStopped } from './statements';
import { userCode } from './userCode';

export interface Sketch {
  fileName: string;
  source: string;
  /** The panel has controls that a sketch can put to rest. */
  canRest: boolean;
  /** How long the phone may be silent before they are put to rest, or null for no limit. */
  silenceMs: number | null;
  /** The controls that keep their values even then. */
  notStopped: Item[];
  /** The heartbeat that the panel must have for this sketch. */
  heartbeat: Heartbeat | null;
  leftOut: LeftOut[];
  /** A little more than the sketch takes. */
  memory: Memory;
  /** Why the sketch may not do what the user expects. */
  warnings: string[];
}

export const DEFAULT_SKETCH_OPTIONS: SketchOptions = { board: 'uno', stopOnSilence: true };

function heading({ board, silenceMs, handlers }: SketchPlan, panel: Panel): Code {
  const wires = board.wires.map(([from, to]) => `${from} to ${to}`).join(', ');
  const heartbeat = silenceMs === null ? '' : ' Keep its Heartbeat setting on.';
  return [
    `// For the Tillerpad interface ${quoteInComment(panel.name)}.${heartbeat}`,
    wrapComment([wires && `Module: ${wires}.`, ...board.wiringNotes].join(' ').trim()),
    handlers.length > 0 &&
      '#pragma GCC diagnostic ignored "-Wunused-parameter"  // Your functions start out empty.',
  ];
}

function warningsFor(plan: SketchPlan, { flash, ram }: Memory): string[] {
  const { board, baudRate, variables, handlers, reports } = plan;
  const rounded = [...variables.values()].filter(({ exact }) => !exact).map(({ id }) => `“${id}”`);
  return [
    handlers.length + reports.length === 0 &&
      'This sketch has nothing to do yet. Add a control or an indicator in the Editor.',
    (flash > board.memory.flash || ram > board.memory.ram) &&
      'This sketch probably won’t fit an Uno or Nano. Remove some items, or use a Mega or an ESP32.',
    baudRate > board.maxBaudRate &&
      `SoftwareSerial can’t keep up with ${baudRate} baud. Use pins 0 and 1, or set the module ` +
        `and Module speed to ${board.maxBaudRate} or less.`,
    rounded.length > 0 &&
      `The board keeps about 6 digits of a number, so it rounds the values of ${rounded.join(', ')}. ` +
        'Use a smaller range or a larger step.',
  ].filter((warning) => warning !== false);
}

/** An Arduino sketch that understands all that `panel` sends, and reports all that it shows. */
export function generateSketch(panel: Panel, options = DEFAULT_SKETCH_OPTIONS): Sketch {
  const plan = planSketch(panel, options);
  const parts = [heading(plan, panel), plan.board.declarations, userCode(plan), readerCode(plan)];
  const source = `${paragraphs(...parts)}\n`;
  const memory = estimateMemory(plan, source);
  return {
    fileName: safeFileName(plan.name, '.ino'),
    source,
    canRest: plan.rest.length > 0,
    silenceMs: plan.silenceMs,
    notStopped: controlsNotStopped(plan),
    heartbeat: plan.heartbeat,
    leftOut: plan.leftOut,
    memory,
    warnings: warningsFor(plan, memory),
  };
}
