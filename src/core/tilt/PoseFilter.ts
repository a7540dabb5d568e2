import type { Gravity } from '../device/TiltSensor';
import { type Pose, poseFrom } from './pose';

/** The weight of each new sample. At 100 Hz it calms a hand's tremor and lags by about 25 ms. */
const SMOOTHING = 0.3;
/** The tap on the toggle jolts the phone, so flat is the mean over this long. */
const CALIBRATION_MS = 100;
/** A sample further than this from that mean, about 9°, is steering already. */
const JOLT_G = 0.15;

const blend = (from: Gravity, to: Gravity, weight: number): Gravity => ({
  x: from.x + (to.x - from.x) * weight,
  y: from.y + (to.y - from.y) * weight,
  z: from.z + (to.z - from.z) * weight,
});

const distance = (a: Gravity, b: Gravity) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);

/** Turns raw samples into a steady pose, relative to how the phone was held at the first of them. */
export class PoseFilter {
  private readonly calibratedAt = performance.now() + CALIBRATION_MS;
  private zeroSamples = 0;
  private zero?: Gravity;
  private smoothed?: Gravity;

  /** Null for a sample that is not three finite numbers. Such a sample is skipped. */
  next(gravity: Gravity): Pose | null {
    if (!Number.isFinite(gravity.x + gravity.y + gravity.z)) return null;
    this.zero ??= gravity;
    if (performance.now() <= this.calibratedAt && distance(this.zero, gravity) < JOLT_G) {
      this.zero = blend(this.zero, gravity, 1 / ++this.zeroSamples);
    }
    this.smoothed = blend(this.smoothed ?? gravity, gravity, SMOOTHING);
    return poseFrom(this.zero, this.smoothed);
  }
}
