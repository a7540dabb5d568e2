import { compile } from './support/compile';
import { button, joystick, panelOf, slider } from './support/panels';
import { Rig } from './support/Rig';

const connected = (name, items) =>
  Rig.connected(compile(`e2e/firmware/formats/${name}/${name}.ino`), panelOf(items));

/** What `analogWrite` has set on pins 9, 10 and 6, measured over 100 periods of 2.04 ms. */
async function levels(rig) {
  await rig.run(100);
  return (await rig.dutyOver(204, [9, 10, 6])).map((duty) => Math.round(duty * 255));
}

/** The pins are at rest after the stops, after their repeats, and after a lost link has resent them. */
async function expectRest(rig, rest) {
  expect(await levels(rig)).toEqual(rest);
  await rig.run(1500);
  expect(await levels(rig)).toEqual(rest);
  rig.link.drop();
  await rig.run(2100);
  expect([rig.phase, await levels(rig)]).toEqual(['connected', rest]);
}

test('a sketch that reads a letter and a number follows two returning sliders', async () => {
  const rig = await connected('letter_and_number', [
    slider('Left', { sendId: 'a', format: 'A{v}', autoReturn: true }),
    slider('Right', { sendId: 'b', format: 'B{v}', autoReturn: true }),
  ]);
  rig.press('Left').move(120);
  rig.press('Right').move(7);
  expect(await levels(rig)).toEqual([120, 7, 0]);
  rig.lifecycle.set(false);
  await expectRest(rig, [0, 0, 0]);
});

test('a sketch that reads a fixed width follows a joystick', async () => {
  const props = { min: 0, max: 255, format: 'J{x:3}{y:3}', terminate: false };
  const rig = await connected('fixed_width', [joystick('Pan', props)]);
  const stick = rig.stick('Pan');
  stick.move(-0.96, 1);
  expect(await levels(rig)).toEqual([5, 255, 0]);
  stick.release();
  await expectRest(rig, [128, 128, 0]);
});

test('a sketch that reads three values in a frame follows three sliders and a Stop', async () => {
  const rig = await connected('three_values', [
    ...['r', 'g', 'b'].map((id) => slider(id, { sendId: id, format: '{r},{g},{b}' })),
    button('Off', { mode: 'stop', pressMsg: '0,0,0', releaseMsg: '' }),
  ]);
  rig.slide('r', 30);
  rig.slide('g', 128);
  rig.press('b').move(255);
  expect(await levels(rig)).toEqual([30, 128, 255]);
  rig.press('Off').release();
  await expectRest(rig, [0, 0, 0]);
  rig.slide('g', 64);
  expect(await levels(rig)).toEqual([0, 64, 0]);
});

test('a sketch that reads one raw byte follows a slider', async () => {
  const rig = await connected('raw_byte', [
    slider('Lamp', { format: '{v:byte}', terminate: false }),
  ]);
  for (const value of [10, 127, 128, 170, 255]) {
    rig.slide('Lamp', value);
    expect(await levels(rig)).toEqual([value, 0, 0]);
  }
  rig.slide('Lamp', 0);
  await expectRest(rig, [0, 0, 0]);
});
