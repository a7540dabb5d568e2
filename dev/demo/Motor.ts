import { sum } from 'd3-array';

import { clamp } from '../../src/core/numbers';
import { seededNoise } from '../random';
import { type Machine, settle } from './Machine';

const RPM_PER_PERCENT = 2.7;
/** Friction takes this much of the power. */
const FRICTION_PERCENT = 8;
const LAG_SECONDS = 0.3;
const AVERAGED_STEPS = 7;

/** The speed of a small geared motor after `seconds` at `power`, which runs from 0 to 100. */
export const nextRpm = (rpm: number, power: number, seconds: number) =>
  Math.max(0, settle(rpm, (power - FRICTION_PERCENT) * RPM_PER_PERCENT, seconds, LAG_SECONDS));

/** Simulates examples/motor_tuning. One step is one step of that sketch's controller. */
export class Motor implements Machine {
  readonly silenceMs = 700;
  readonly reportMs = 60;

  /** The shaft's true speed, and how far it has turned. */
  rpm = 0;
  degrees = 0;
  power = 0;

  private readonly settings = { set: 120, kp: 0.5, ki: 0.035, run: 0 };
  private readonly recentRpm = new Array<number>(AVERAGED_STEPS).fill(0);
  private measuredRpm = 0;
  private integral = 0;
  private reports = 0;
  private readonly noise = seededNoise(5);

  obey(id: string, value: number): boolean {
    if (id === 'set') this.settings.set = clamp(value, 0, 200);
    else if (id === 'kp') this.settings.kp = clamp(value, 0, 5);
    else if (id === 'ki') this.settings.ki = clamp(value, 0, 0.3);
    else if (id === 'run') this.settings.run = Number(value === 1);
    else return id === 'tune';
    return true;
  }

  halt(): void {
    this.settings.run = 0;
  }

  step(seconds: number): void {
    const before = this.rpm;
    this.rpm = nextRpm(before, this.power, seconds);
    // An encoder gives the mean speed over the step.
    const meanRpm = (before + this.rpm) / 2;
    this.degrees = (this.degrees + meanRpm * 6 * seconds) % 360;
    this.recentRpm.shift();
    this.recentRpm.push(meanRpm * (1 + this.noise(0.02)));
    this.measuredRpm = sum(this.recentRpm) / AVERAGED_STEPS;

    const { set, kp, ki, run } = this.settings;
    const error = set - this.measuredRpm;
    const driving = run === 1 && set > 0;
    this.integral = driving ? clamp(this.integral + ki * error, 0, 100) : 0;
    this.power = driving ? clamp(kp * error + this.integral, 0, 100) : 0;
  }

  /** Each report carries one of the settings, in turn. */
  readings(): Record<string, string> {
    const settings = Object.entries(this.settings).map(([id, value]) => ({ [id]: String(value) }));
    return {
      speed: this.measuredRpm.toFixed(1),
      target: (this.settings.set * this.settings.run).toFixed(1),
      power: this.power.toFixed(0),
      ...settings[this.reports++ % settings.length],
    };
  }
}
