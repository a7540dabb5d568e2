import greenhouse from '../../examples/greenhouse/greenhouse.rrui.json';
import motorTuning from '../../examples/motor_tuning/motor_tuning.rrui.json';
import oneLetterCar from '../../examples/one_letter_car/one_letter_car.rrui.json';
import rover from '../../examples/rover/rover.rrui.json';
import type sketches from '../../examples/sketches.json';

interface Example {
  /** Its folder in examples/, which is also its sketch's name. */
  folder: keyof typeof sketches;
  /** The interface, as its file holds it. */
  file: unknown;
  summary: string;
  /** What its sketch does when the phone goes silent. */
  onSilence: string;
}

export const EXAMPLES: Example[] = [
  {
    folder: 'rover',
    file: rover,
    summary: 'A joystick, lights and a horn, with live wheel speeds',
    onSilence: 'The motors and the horn stop after 0.7 s of silence.',
  },
  {
    folder: 'greenhouse',
    file: greenhouse,
    summary: 'A sensor rig with plots, levels and a pump',
    onSilence: 'The pump stops after 1.5 s of silence. The fan keeps running.',
  },
  {
    folder: 'one_letter_car',
    file: oneLetterCar,
    summary: 'For car sketches that read F, B, L, R and S',
    onSilence: 'The motors stop after 0.7 s of silence.',
  },
  {
    folder: 'motor_tuning',
    file: motorTuning,
    summary: 'Set a speed controller’s gains, and watch it respond',
    onSilence: 'The motor switches off after 0.7 s of silence.',
  },
];
