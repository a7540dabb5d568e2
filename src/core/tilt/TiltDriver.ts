import type { Services } from '../device/Services';
import type { Gravity } from '../device/TiltSensor';
import type { Unsubscribe } from '../Emitter';
import { Observable } from '../Observable';
import type { ItemOf } from '../panel/itemSchema';
import { channelOf } from '../protocol/channels';
import type { Sender } from '../protocol/Sender';
import { FLAT, onScreenAxes, poseFrom, tiltValues } from './pose';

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

/** Run's tilt toggle: while it is on, the accelerometer steers every tilt control. */
export class TiltDriver {
  readonly on = new Observable(false);
  /** Relative to the pose at switching on. */
  readonly pose = new Observable(FLAT);

  private cleanups: Unsubscribe[] = [];

  constructor(
    private readonly services: Pick<Services, 'tilt' | 'display'>,
    private readonly controls: Sender,
  ) {}

  async switchOn(items: ItemOf<'tilt'>[]): Promise<void> {
    const { tilt, display } = this.services;
    this.switchOff();
    const off = () => this.switchOff();
    const cleanups = [this.controls.lifted.subscribe(off), display.onRotate(off)];
    this.cleanups = cleanups;
    const rotation = await display.rotation();
    if (this.cleanups !== cleanups) return;

    const steered = items.map((item) => ({ item, touch: this.controls.steer(channelOf(item)) }));
    const calibratedAt = performance.now() + CALIBRATION_MS;
    let zeroSamples = 0;
    let zero: Gravity | undefined;
    let smoothed: Gravity | undefined;
    const follow = (sample: Gravity) => {
      const gravity = onScreenAxes(sample, rotation);
      zero ??= gravity;
      if (performance.now() <= calibratedAt && distance(zero, gravity) < JOLT_G) {
        zero = blend(zero, gravity, 1 / ++zeroSamples);
      }
      smoothed = blend(smoothed ?? gravity, gravity, SMOOTHING);
      const pose = poseFrom(zero, smoothed);
      steered.forEach(({ item, touch }) => touch.move?.(tiltValues(item.props, pose)));
      this.pose.set(pose);
    };
    cleanups.push(...steered.map(({ touch }) => touch.release), tilt.subscribe(follow));
    this.on.set(true);
  }

  switchOff(): void {
    this.cleanups.forEach((cleanup) => cleanup());
    this.cleanups = [];
    this.pose.set(FLAT);
    this.on.set(false);
  }
}
