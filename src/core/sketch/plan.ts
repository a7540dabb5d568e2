import type { Panel } from '../panel/schema';
import { type BoardId, BOARDS } from './boards';
import { asciiWords } from './cpp';
import { distinctHeartbeat, fastEnough, type Heartbeat } from './heartbeat';
import { modelOf, type SketchModel } from './model';
import { type Report, reportsOf } from './reports';
import { restStatements } from './statements';

export interface SketchOptions {
  board: BoardId;
  stopOnSilence: boolean;
}

/** Everything that is decided about a sketch before its text is written. */
export interface SketchPlan extends SketchModel {
  /** The panel's name in the letters that the Arduino IDE accepts. */
  name: string;
  baudRate: number;
  reports: Report[];
  /** The statements that put the controls to rest. */
  rest: string[];
  /** How long the phone may be silent, or null if the sketch doesn't check. */
  silenceMs: number | null;
  /** The heartbeat that the panel must have for this sketch. */
  heartbeat: Heartbeat | null;
}

const SHORTEST_SILENCE_MS = 1000;
const MISSED_HEARTBEATS = 3;

export function planSketch(panel: Panel, { board, stopOnSilence }: SketchOptions): SketchPlan {
  const model = modelOf(panel, BOARDS[board]);
  const rest = restStatements(model);
  const checksSilence = stopOnSilence && rest.length > 0;
  const distinct = distinctHeartbeat(panel, model);
  const heartbeat = checksSilence ? fastEnough(distinct) : distinct;
  return {
    ...model,
    name: asciiWords(panel.name).join('_') || 'Tillerpad',
    baudRate: panel.baudRate,
    reports: reportsOf(model),
    rest,
    silenceMs: checksSilence
      ? Math.max(SHORTEST_SILENCE_MS, heartbeat.everyMs * MISSED_HEARTBEATS)
      : null,
    heartbeat: checksSilence || panel.heartbeat ? heartbeat : null,
  };
}
