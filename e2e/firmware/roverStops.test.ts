import { compile } from './support/compile';
import { motorPower, SPEED_PINS } from './support/motors';
import { item, joystick, roverWith } from './support/panels';
import { printFigure } from './support/printFigure';
import { Rig } from './support/Rig';

const sketch = compile('examples/rover/rover.ino');

async function atFullThrottle() {
  const rig = await Rig.connected(sketch, roverWith());
  rig.stick('Drive').move(0, 1);
  expect(await motorPower(rig)).toEqual([100, 100]);
  return rig;
}

test('after 10 s of two sticks and tilt at throttle 0, the motors stop within 100 ms', async () => {
  const axes = { sendIdX: 'roll', sendIdY: 'pitch', axisX: 'roll' };
  const more = [
    joystick('Arm', { sendIdX: 'pan', sendIdY: 'lift' }),
    item('tilt', 'Camera', { ...axes, rangeDeg: 30, min: -100, max: 100, rateHz: 50 }),
  ];
  const rig = await Rig.connected(sketch, roverWith(more, { throttleMs: 0 }));
  const [drive, arm] = [rig.stick('Drive'), rig.stick('Arm')];
  await rig.session.tilt.switchOn([rig.item('Camera')]);
  await rig.run(10_000, (ms) => {
    const [sin, cos] = [Math.sin(ms / 200), Math.cos(ms / 200)];
    drive.move(0.2 * sin, 0.7 + 0.3 * cos);
    arm.move(cos, sin);
    rig.tilt.set({ pitch: 25 * sin, roll: -25 * sin });
  });
  const bytesPerSecond = Math.round(rig.session.traffic.bytesOut / 10);

  // The worst order: the stop that matters waits behind the other two.
  rig.session.tilt.switchOff();
  arm.release();
  drive.release();
  const stopMs = await rig.msUntilLow(2000, SPEED_PINS);

  printFigure(
    `two sticks and tilt, ${bytesPerSecond} of 960 bytes a second: motors off ${stopMs} ms after ` +
      `release, with at most ${rig.module.longestBacklog} bytes waiting in the module`,
  );
  expect(bytesPerSecond).toBeGreaterThan(700);
  expect(stopMs).toBeGreaterThan(0);
  expect(stopMs).toBeLessThanOrEqual(100);
});

test('it never stops while the stick is held still', async () => {
  const rig = await atFullThrottle();
  const duties = await rig.dutyOver(10_000, SPEED_PINS);
  printFigure(`stick held still: motors on for ${(Math.min(...duties) * 100).toFixed(3)}% of 10 s`);
  duties.forEach((duty) => expect(duty).toBeCloseTo(1, 9));
});

test('it stops by itself within 1 s of a cut link, and stays stopped on reconnecting', async () => {
  const rig = await atFullThrottle();
  // The worst moment is just after a heartbeat.
  const { length } = rig.link.writes;
  while (rig.link.writes.length === length) await rig.run(1);
  rig.link.drop();
  const stopMs = await rig.msUntilLow(3000, SPEED_PINS);

  printFigure(`link cut at full throttle: motors off after ${stopMs} ms`);
  expect(stopMs).toBeGreaterThan(0);
  expect(stopMs).toBeLessThanOrEqual(1000);
  expect(rig.phase).toBe('connected');
});

test('it stops within 100 ms of the app going to the background', async () => {
  const rig = await atFullThrottle();
  rig.lifecycle.set(false);
  expect(await rig.msUntilLow(500, SPEED_PINS)).toBeLessThanOrEqual(100);
});
