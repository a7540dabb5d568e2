import { seededRandom } from '../../dev/random';
import { compile } from './support/compile';
import { button, joystick, roverWith, slider } from './support/panels';
import { printFigure } from './support/printFigure';
import { Rig } from './support/Rig';

/** For a long run: `SLOW_READER_TRIALS=200 npm run test:firmware -- slowReader`. */
const TRIALS = Number(process.env.SLOW_READER_TRIALS ?? 20);
const PINS = [2, 3, 4, 5, 6, 7, 8, 9];
/** Long enough to read a full buffer of two-byte lines, and the repeats behind them. */
const SETTLE_MS = 4000;

const sketch = compile('e2e/firmware/slow_reader/slow_reader.ino');
const panel = roverWith(
  [
    joystick('Arm', { sendIdX: 'pan', sendIdY: 'lift' }),
    joystick('Bytes', { sendIdX: 'u', sendIdY: 'v', min: 0, max: 255 }),
    button('Forward', { pressMsg: 'F', releaseMsg: 'S', repeatMs: 20 }),
    slider('Throttle', { sendId: 'sp' }),
  ],
  { heartbeat: null },
);

const moving = (rig) => PINS.some((pin) => rig.uno.isHigh(pin));

/** Moves the controls for a second or two, which is long enough to overflow the buffer. */
async function drive(touch, seed) {
  const random = seededRandom(seed);
  const rig = await Rig.connected(sketch, panel);
  const fingers = touch(rig);
  const paths = fingers.map(() => [random() * 2 * Math.PI, 100 + random() * 200]);
  const move = () =>
    paths.forEach(([startAngle, msPerRadian], index) => {
      const angle = startAngle + rig.uno.now / msPerRadian;
      fingers[index].move(Math.cos(angle), Math.sin(angle));
    });
  await rig.run(1000 + random() * 1000, move);
  // A damaged line can read as 0. A trial counts only if the machine is moving when it is let go.
  for (let tries = 0; tries < 20 && !moving(rig); tries += 1) await rig.run(96, move);
  expect(moving(rig)).toBe(true);
  return { rig, fingers };
}

async function trialsAtRest(touch, end) {
  let atRest = 0;
  for (let seed = 1; seed <= TRIALS; seed += 1) {
    const { rig, fingers } = await drive(touch, seed);
    await end(rig, fingers);
    await rig.run(SETTLE_MS);
    if (!moving(rig)) atRest += 1;
  }
  return atRest;
}

const oneStick = (rig) => [rig.stick('Drive')];

function throttle(rig) {
  const thumb = rig.press('Throttle');
  const release = () => [thumb.move(0), thumb.release()];
  return [{ move: (x) => thumb.move(Math.round(150 + 100 * x)), release }];
}

const letGo = (_rig, fingers) => fingers.forEach(({ release }) => release());

async function loseLink(rig) {
  rig.link.drop();
  while (rig.phase !== 'connected') await rig.run(100);
}

test.each([
  ['a ±100 stick', oneStick, letGo],
  ['a 0–255 stick', (rig) => [rig.stick('Bytes')], letGo],
  ['two sticks', (rig) => [rig.stick('Drive'), rig.stick('Arm')], letGo],
  ['a repeating button', (rig) => [rig.press('Forward')], letGo],
  ['a slider that is dragged to 0', throttle, letGo],
  ['a link that drops under a held stick', oneStick, loseLink],
])(
  'a sketch that reads one line per delay(100) ends at rest after %s',
  async (name, touch, end) => {
    const atRest = await trialsAtRest(touch, end);
    printFigure(`slow reader, ${name}: at rest in ${atRest} of ${TRIALS} trials`);
    expect(atRest).toBe(TRIALS);
  },
  TRIALS * 15_000,
);

test('the same sketch runs away when only the first stop reaches it', async () => {
  const atRest = await trialsAtRest(oneStick, async (rig, fingers) => {
    letGo(rig, fingers);
    await rig.run(1);
    rig.link.writeMode = 'vanish';
  });
  printFigure(
    `slow reader, a ±100 stick, repeats withheld: at rest in ${atRest} of ${TRIALS} trials`,
  );
  expect(atRest).toBeLessThan(TRIALS / 2);
});
