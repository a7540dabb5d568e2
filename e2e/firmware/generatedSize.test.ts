import { range } from 'd3-array';

import {
  button,
  joystick,
  level,
  panelOf,
  plot,
  slider,
  toggle,
} from '../../src/__tests__/sketch/support/panels';
import { generateSketch } from '../../src/core/sketch';
import { compileSource } from './support/compile';

describe.each(['uno', 'softwareSerial'])('100 items on %s', (board) => {
  const sketchOf = (make) =>
    generateSketch(panelOf(range(100).map(make)), { board, stopOnSilence: true });
  const long = (index) => `a_long_name_${1000 + index}`;
  const fine = (index) => ({ min: -index - 0.5, max: index + 1.5, step: 0.25 });
  const mixed = (index) =>
    [
      button('Button', `b${index} 1`, `b${index} 0`),
      toggle('Switch', `sw${index} 1`, `sw${index} 0`),
      slider('Slider', `sl${index}`),
      joystick('Joystick', `jx${index}`, `jy${index}`),
      level('Level', `lv${index}`),
      plot('Plot', [`p${index}`]),
    ][index % 6];

  test.each([
    ['of every kind', true, mixed],
    ['buttons', true, (index) => mixed(index * 6)],
    ['switches', true, (index) => mixed(index * 6 + 1)],
    ['sliders', true, (index) => slider('Slider', long(index), fine(index))],
    ['levels', true, (index) => level('Level', long(index), fine(index))],
    ['joysticks', true, (index) => mixed(index * 6 + 3)],
    [
      'joysticks that stay put',
      false,
      (index) => joystick('', long(index), long(index + 100), { autoCenter: false }),
    ],
    [
      'full plots',
      true,
      (index) =>
        plot(
          'Plot',
          range(4).map((line) => long(index * 4 + line)),
        ),
    ],
  ])('%s take no more memory than is estimated', (_, fits, make) => {
    const { source, memory, warnings } = sketchOf(make);
    const compiled = compileSource(source);
    expect(compiled.warnings).toEqual([]);
    expect(compiled.image.length).toBeLessThanOrEqual(memory.flash);
    expect(compiled.ramBytes).toBeLessThanOrEqual(memory.ram);
    expect(warnings).toHaveLength(fits ? 0 : 1);
  });

  test('with the longest messages don’t fit, and the app says so', () => {
    const { source, warnings } = sketchOf((index) =>
      button('', `${index}+`.padEnd(200), `${index}-`.padEnd(200)),
    );
    expect(() => compileSource(source)).toThrow('overflowed');
    expect(warnings).toEqual([expect.stringContaining('won’t fit an Uno')]);
  });
});
