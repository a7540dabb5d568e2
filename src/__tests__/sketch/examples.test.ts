import { readFileSync } from 'node:fs';

import { EXAMPLES } from '../../core/examples';
import { panelSchema } from '../../core/panel/schema';
import { exampleSketchFor } from '../../core/sketch/exampleSketch';
import { item, level, slider } from './support/panels';

const rover = panelSchema.parse(EXAMPLES[0].file);
const roverWith = (items, settings = {}) =>
  panelSchema.parse({ ...rover, ...settings, items: [...items, ...rover.items] });

test.each(EXAMPLES)('$folder offers its sketch, as `npm run examples` copies it', (example) => {
  const { fileName, source } = exampleSketchFor(panelSchema.parse(example.file));
  expect(source).toBe(readFileSync(`examples/${example.folder}/${fileName}`, 'utf8'));
});

test('an example keeps its sketch while it sends and listens for the same', () => {
  const tilt = item('tilt', 'Tilt', { sendIdX: 'x', sendIdY: 'y', min: -100, max: 100 });
  const changed = roverWith([tilt, level('Range', 'range')], { name: 'Mine', terminator: 'CRLF' });
  expect(exampleSketchFor(changed).name).toBe('Rover');
});

test.each([
  ['a new control', [slider('Arm', 'arm')], {}],
  ['a new reading', [level('Heat', 't')], {}],
  ['no heartbeat', [], { heartbeat: null }],
  ['another speed', [], { baudRate: 38_400 }],
])('an example with %s has no full sketch', (_, items, settings) => {
  expect(exampleSketchFor(roverWith(items, settings))).toBeNull();
});
