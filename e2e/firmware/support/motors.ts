import type { Rig } from './Rig';

/** Left and right, as both vehicle sketches wire them. */
const MOTORS = [
  { speed: 5, forward: 4, backward: 7 },
  { speed: 6, forward: 8, backward: 12 },
];

export const SPEED_PINS = MOTORS.map(({ speed }) => speed);

/** The power on each motor's pins once a command has had time to arrive, from −100 to 100 in fives. */
export async function motorPower(rig: Rig) {
  await rig.run(100);
  const duties = await rig.dutyOver(50, SPEED_PINS);
  return MOTORS.map(({ forward, backward }, side) => {
    const direction = Number(rig.uno.isHigh(forward)) - Number(rig.uno.isHigh(backward));
    return direction * Math.round(duties[side] * 20) * 5;
  });
}
