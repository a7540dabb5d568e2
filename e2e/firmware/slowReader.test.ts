import { seededRandom } from '../../dev/random';
import { compile } from './support/compile';
import { button, joystick, roverWith } from './support/panels';
import { printFigure } from './support/printFigure';
import { Rig } from './support/Rig';

const TRIALS = 20;
const PINS = [2, 3, 4, 5, 6, 7, 8];
/** Long enough to read a full buffer of two-byte lines, and the repeats behind them. */
const SETTLE_MS = 4000;

const sketch = compile('e2e/firmware/slow_reader/slow_reader.ino');
const panel = roverWith(
  [
    joystick('Arm', { sendIdX: 'pan', sendIdY: 'lift' }),
    joystick('Bytes', { sendIdX: 'u', sendIdY: 'v', min: 0, max: 255 }),
    button('Forward', { pressMsg: 'F', releaseMsg: 'S', repeatMs: 20 }),
  ],
  { heartbeat: null },
);

const moving = (rig) => PINS.some((pin) => rig.uno.isHigh(pin));

/** Stirs the controls for a second or two, long enough to overflow the buffer, and lets go. */
async function driveAndRelease(touch, seed) {
  const random = seededRandom(seed);
  const rig = await Rig.connected(sketch, panel);
  const fingers = touch(rig).map((grip) => ({
    grip,
    startAngle: random() * 2 * Math.PI,
    msPerRadian: 100 + random() * 200,
  }));
  await rig.run(1000 + random() * 1000, (ms) => {
    for (const { grip, startAngle, msPerRadian } of fingers) {
      const angle = startAngle + ms / msPerRadian;
      grip.move?.(Math.cos(angle), Math.sin(angle));
    }
  });
  expect(moving(rig)).toBe(true);
  fingers.forEach(({ grip }) => grip.release());
  await rig.run(1);
  return rig;
}

async function trialsAtRest(touch, afterRelease = (_rig) => {}) {
  let atRest = 0;
  for (let seed = 1; seed <= TRIALS; seed += 1) {
    const rig = await driveAndRelease(touch, seed);
    afterRelease(rig);
    await rig.run(SETTLE_MS);
    if (!moving(rig)) atRest += 1;
  }
  return atRest;
}

const oneStick = (rig) => [rig.stick('Drive')];

test.each([
  ['a ±100 stick', oneStick],
  ['a 0–255 stick', (rig) => [rig.stick('Bytes')]],
  ['two sticks', (rig) => [rig.stick('Drive'), rig.stick('Arm')]],
  ['a repeating button', (rig) => [rig.press('Forward')]],
])('a sketch that reads one line per delay(100) ends at rest after %s', async (name, touch) => {
  const atRest = await trialsAtRest(touch);
  printFigure(`slow reader, ${name}: at rest in ${atRest} of ${TRIALS} trials`);
  expect(atRest).toBe(TRIALS);
});

test('the same sketch runs away when only the first stop reaches it', async () => {
  const atRest = await trialsAtRest(oneStick, (rig) => (rig.link.writeMode = 'vanish'));
  printFigure(
    `slow reader, a ±100 stick, repeats withheld: at rest in ${atRest} of ${TRIALS} trials`,
  );
  expect(atRest).toBeLessThan(TRIALS / 2);
});
