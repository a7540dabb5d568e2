import type { Rotation } from '../device/Display';
import type { Gravity } from '../device/TiltSensor';
import { clamp } from '../numbers';
import type { Point } from '../panel/geometry';
import type { PropsOf } from '../panel/itemSchema';
import { deflectedValue } from '../protocol/values';

/** In degrees. Positive is the picture's top edge down, and its right edge down. */
export interface Pose {
  pitch: number;
  roll: number;
}

export const FLAT: Pose = { pitch: 0, roll: 0 };

const arcsine = (share: number) => (Math.asin(clamp(share, -1, 1)) * 180) / Math.PI;

/** From the phone's own axes to the picture's. */
export function onScreenAxes({ x, y, z }: Gravity, rotation: Rotation): Gravity {
  const angle = (rotation * Math.PI) / 180;
  const [sin, cos] = [Math.round(Math.sin(angle)), Math.round(Math.cos(angle))];
  return { x: x * cos - y * sin, y: x * sin + y * cos, z };
}

const rollOf = ({ x, y, z }: Gravity) => arcsine(-x / (Math.hypot(x, y, z) || 1));

/** The tilt of `now` from `zero`, both on the picture's axes, however upright `zero` is. */
export function poseFrom(zero: Gravity, now: Gravity): Pose {
  const zeroPitch = Math.atan2(-zero.y, zero.z);
  const forward = -now.y * Math.cos(zeroPitch) - now.z * Math.sin(zeroPitch);
  // A phone on its side has no pitch to measure. Past 60° of roll, pitch fades out in place of
  // swinging to full throttle on noise.
  const pitch = arcsine(forward / Math.max(Math.hypot(now.y, now.z), 0.5));
  return { pitch, roll: rollOf(now) - rollOf(zero) };
}

/** How far the pose is toward the right (x) and the top (y), each from −1 to 1. */
export const leanOf = ({ pitch, roll }: Pose, rangeDeg: number): Point => ({
  x: clamp(roll / rangeDeg, -1, 1),
  y: clamp(pitch / rangeDeg, -1, 1),
});

/** The X and Y values that a tilt control sends. */
export function tiltValues(props: PropsOf<'tilt'>, pose: Pose): string[] {
  const { x, y } = leanOf(pose, props.rangeDeg);
  return (props.axisX === 'roll' ? [x, y] : [y, x]).map((lean) => deflectedValue(props, lean));
}
