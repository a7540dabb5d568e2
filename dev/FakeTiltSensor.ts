import type { Gravity, TiltSensor } from '../src/core/device/TiltSensor';
import type { Unsubscribe } from '../src/core/Emitter';
import { FakeDisplay } from './FakeDisplay';
import { seededNoise } from './random';

/** In degrees, as the user sees the screen: positive is top edge down and right edge down. */
export interface Pose {
  pitch: number;
  roll: number;
}

const SAMPLE_MS = 10;
const NOISE_G = 0.002;

const sin = (degrees: number) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees: number) => sin(degrees + 90);

/** An accelerometer: it reports noisy gravity on the device's axes, whichever way the picture is. */
export class FakeTiltSensor implements TiltSensor {
  available = true;
  pose: Pose = { pitch: 0, roll: 0 };

  private readonly noise = seededNoise(1);

  constructor(private readonly display = new FakeDisplay()) {}

  set(pose: Partial<Pose>): void {
    this.pose = { ...this.pose, ...pose };
  }

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.available);
  }

  subscribe(listener: (gravity: Gravity) => void): Unsubscribe {
    let subscribed = true;
    const emit = () => {
      if (subscribed && this.available) listener(this.sample());
    };
    // Fake timers hold queueMicrotask back, but not a promise.
    void Promise.resolve().then(emit);
    const timer = setInterval(emit, SAMPLE_MS);
    return () => {
      subscribed = false;
      clearInterval(timer);
    };
  }

  private sample(): Gravity {
    const { pitch, roll } = this.pose;
    const { turned } = this.display;
    const right = -sin(roll);
    const up = -cos(roll) * sin(pitch);
    return {
      x: right * cos(turned) + up * sin(turned) + this.noise(NOISE_G),
      y: up * cos(turned) - right * sin(turned) + this.noise(NOISE_G),
      z: cos(roll) * cos(pitch) + this.noise(NOISE_G),
    };
  }
}
