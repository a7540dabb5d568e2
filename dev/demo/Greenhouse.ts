import { clamp } from '../../src/core/numbers';
import { seededNoise } from '../random';
import { type Machine, settle } from './Machine';

const TOO_DRY_PERCENT = 30;

/** Simulates examples/greenhouse, with weather and soil that change in seconds in place of hours. */
export class Greenhouse implements Machine {
  readonly silenceMs = 1500;
  readonly reportMs = 250;

  /** From 0 to 100, as are `soil` and `light`. */
  fan = 0;
  soil = 42;
  pump = false;

  private age = 0;
  private inside = 27;
  private outside = 19;
  private readonly noise = seededNoise(3);

  /** Sunshine, with clouds passing. */
  get light(): number {
    return 62 + 22 * Math.sin(this.age / 3.1) + 9 * Math.sin(this.age / 0.9);
  }

  obey(id: string, value: number): boolean {
    if (id === 'fan') this.fan = clamp(value, 0, 100);
    else if (id === 'pump') this.pump = value !== 0;
    else return id === 'hello';
    return true;
  }

  halt(): void {
    this.pump = false;
  }

  step(seconds: number): void {
    this.age += seconds;
    const trapped = this.light * 0.14 * (1 - this.fan * 0.0085);
    this.outside = settle(this.outside, 16 + this.light * 0.05, seconds, 4);
    this.inside = settle(this.inside, this.outside + trapped, seconds, 3);
    this.soil = settle(this.soil, this.pump ? 100 : 12, seconds, this.pump ? 5 : 90);
  }

  readings(): Record<string, string> {
    return {
      inside: (this.inside + this.noise(0.1)).toFixed(1),
      outside: (this.outside + this.noise(0.1)).toFixed(1),
      light: (this.light + this.noise(1.5)).toFixed(0),
      soil: this.soil.toFixed(0),
      dry: this.soil < TOO_DRY_PERCENT ? '1' : '0',
      fan: this.fan.toFixed(1),
    };
  }
}
