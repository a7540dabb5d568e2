import { clamp } from '../../src/core/numbers';
import type { Point } from '../../src/core/panel/geometry';
import { seededNoise } from '../random';
import { type Machine, settle } from './Machine';
import { ahead, clearanceAt, distanceAhead } from './yard';

export const BODY_RADIUS_CM = 14;
const WHEEL_CIRCUMFERENCE_CM = 20;
const TRACK_CM = 26;
const TOP_RPM = 120;
const OBSTACLE_CM = 20;

/** The one-letter car's commands, as steering and throttle. */
const LETTERS = new Map<string, [number, number]>([
  ['F', [0, 100]],
  ['B', [0, -100]],
  ['L', [-60, 0]],
  ['R', [60, 0]],
  ['S', [0, 0]],
]);

/** Simulates examples/rover and examples/one_letter_car. */
export class Vehicle implements Machine {
  readonly silenceMs = 700;
  readonly reportMs = 100;

  position: Point = { x: 64, y: 92 };
  /** In radians, clockwise from the yard's x axis. */
  heading = -0.5;
  rpm = { left: 0, right: 0 };
  /** From 0 to 100. */
  lights = 0;
  horn = false;

  private steering = 0;
  private throttle = 0;
  private restingVolts = 7.9;
  private sagVolts = 0;
  /** The speed sensors' relative error, which wanders. */
  private readonly drift = { left: 0, right: 0 };
  private readonly noise = seededNoise(2);

  get driving(): boolean {
    return this.steering !== 0 || this.throttle !== 0;
  }

  /** What the sensor on the nose sees, within its limits. */
  get rangeCm(): number {
    return clamp(distanceAhead(this.position, this.heading) - BODY_RADIUS_CM, 10, 80);
  }

  get obstacle(): boolean {
    return this.rangeCm < OBSTACLE_CM;
  }

  obey(id: string, value: number): boolean {
    const letter = LETTERS.get(id);
    if (letter) [this.steering, this.throttle] = letter;
    else if (id === 'x') this.steering = clamp(value, -100, 100);
    else if (id === 'y') this.throttle = clamp(value, -100, 100);
    else if (id === 'lights') this.lights = clamp(value, 0, 100);
    else if (id === 'horn') this.horn = value !== 0;
    else return id === 'ping';
    return true;
  }

  halt(): void {
    this.steering = this.throttle = 0;
    this.horn = false;
  }

  step(seconds: number): void {
    const blocked = !this.roll(seconds);
    const power = { left: this.throttle + this.steering, right: this.throttle - this.steering };
    let amps = 0.1 + this.lights / 400 + (this.horn ? 0.1 : 0);
    for (const side of ['left', 'right'] as const) {
      const share = clamp(power[side] / 100, -1, 1);
      const target = share * TOP_RPM * (blocked ? 0.55 : 1);
      this.rpm[side] = settle(this.rpm[side], target, seconds, 0.22);
      this.drift[side] = settle(this.drift[side], 0, seconds, 1) + this.noise(0.005);
      // A motor draws most while it is slower than its voltage asks for.
      if (share !== 0) amps += Math.abs(share - (0.7 * this.rpm[side]) / TOP_RPM);
    }
    this.sagVolts = settle(this.sagVolts, amps * 0.4, seconds, 0.1);
    this.restingVolts = settle(this.restingVolts, 6.8, seconds * amps, 1500);
  }

  readings(): Record<string, string> {
    return {
      left: (this.rpm.left * (1 + this.drift.left)).toFixed(1),
      right: (this.rpm.right * (1 + this.drift.right)).toFixed(1),
      battery: (this.restingVolts - this.sagVolts + this.noise(0.012)).toFixed(2),
      range: (this.rangeCm + this.noise(0.6)).toFixed(0),
      obstacle: this.obstacle ? '1' : '0',
      lights: this.lights.toFixed(1),
    };
  }

  /** Moves by the wheels' speeds. False if something is in the way. */
  private roll(seconds: number): boolean {
    const cmPerRpm = (WHEEL_CIRCUMFERENCE_CM * seconds) / 60;
    const { left, right } = this.rpm;
    this.heading += ((left - right) * cmPerRpm) / TRACK_CM;
    const next = ahead(this.position, this.heading, ((left + right) / 2) * cmPerRpm);
    const clear = clearanceAt(next) >= BODY_RADIUS_CM;
    if (clear) this.position = next;
    return clear;
  }
}
