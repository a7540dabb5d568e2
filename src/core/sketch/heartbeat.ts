import type { LinkSettings, Panel } from '../panel/schema';
import { linesSentBy, longerMessage, splitLines, unterminatedEnd } from './contents';
import { assignmentIn, type SketchModel } from './model';

export type Heartbeat = NonNullable<LinkSettings['heartbeat']>;

/** A new heartbeat takes the first of these that can't be mistaken for a control's message. */
const MESSAGES = ['hb', ...'~#!@$%^&*?;:=+|<>.,_'];
const INTERVAL_MS = 250;
/** With a slower heartbeat, a machine would run on for seconds after the link is lost. */
const SLOWEST_INTERVAL_MS = 500;

export function heartbeatLines(heartbeat: Heartbeat | null) {
  const text = heartbeat ? heartbeat.message + (heartbeat.terminate ? '\n' : '') : '';
  return { lines: splitLines(text), unterminated: unterminatedEnd(text) };
}

/** Whether a sketch can tell `heartbeat` from all that the controls send. */
function isDistinct(heartbeat: Heartbeat, model: SketchModel): boolean {
  const { lines, unterminated } = heartbeatLines(heartbeat);
  const sent = model.buttons.flatMap(linesSentBy);
  const ends = [...model.buttons.flatMap((button) => button.unterminated), ...unterminated];
  return (
    lines.length > 0 &&
    !heartbeat.message.includes('\0') &&
    !lines.some((line) => sent.includes(line) || assignmentIn(model, line)) &&
    !unterminated.some((text) => longerMessage(text, model)) &&
    !lines.some((line) => ends.some((end) => line !== end && line.startsWith(end)))
  );
}

/** The panel's own heartbeat, or a new one if it has none that a sketch could recognize. */
export function distinctHeartbeat(panel: Panel, model: SketchModel): Heartbeat {
  if (panel.heartbeat && isDistinct(panel.heartbeat, model)) return panel.heartbeat;

  const everyMs = panel.heartbeat?.everyMs ?? INTERVAL_MS;
  for (let index = 0; ; index += 1) {
    // Past the list come the letters from À on, of which there are more than a panel has messages.
    const message = MESSAGES[index] ?? String.fromCharCode(0xc0 + index);
    const heartbeat = { message, everyMs, terminate: panel.terminateButtons };
    if (isDistinct(heartbeat, model)) return heartbeat;
  }
}

export const fastEnough = (heartbeat: Heartbeat): Heartbeat =>
  heartbeat.everyMs > SLOWEST_INTERVAL_MS ? { ...heartbeat, everyMs: INTERVAL_MS } : heartbeat;
