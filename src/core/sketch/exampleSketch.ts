import sketches from '../../../examples/sketches.json';
import { EXAMPLES } from '../examples';
import { ioOf } from '../panel/itemIo';
import type { Item } from '../panel/itemSchema';
import { type Panel, panelSchema } from '../panel/schema';

export interface ExampleSketch {
  /** The example's name. */
  name: string;
  fileName: string;
  source: string;
  onSilence: string;
}

/** One entry for each thing that an item sends or listens for. */
function trafficOf(item: Item): unknown[] {
  const { sends, listensFor } = ioOf(item);
  if (sends?.kind === 'values') {
    return sends.fields.map(({ id, min, max }) => [id, min, max, sends.returns, sends.format]);
  }
  if (sends) return [[sends.press, sends.release, sends.hex, sends.repeatMs]];
  return listensFor.map(({ id }) => id);
}

/** Panels have the same signature if one sketch suits both, whatever they look like. */
function signatureOf({ items, baudRate, terminateButtons, heartbeat, linePatterns }: Panel) {
  const traffic = new Set(items.flatMap(trafficOf).map((entry) => JSON.stringify(entry)));
  const beat = heartbeat && [heartbeat.message, heartbeat.everyMs, heartbeat.terminate];
  return JSON.stringify([[...traffic].sort(), baudRate, terminateButtons, beat, linePatterns]);
}

/** The full sketch of the example that sends and listens for exactly what `panel` does, if any. */
export function exampleSketchFor(panel: Panel): ExampleSketch | null {
  const signature = signatureOf(panel);
  for (const { folder, file, onSilence } of EXAMPLES) {
    const example = panelSchema.parse(file);
    if (signatureOf(example) !== signature) continue;
    return { name: example.name, fileName: `${folder}.ino`, source: sketches[folder], onSilence };
  }
  return null;
}
