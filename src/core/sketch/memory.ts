import { toBytes } from '../protocol/utf8';
import type { Memory } from './boards';
import type { SketchPlan } from './plan';
import { lineBufferBytes } from './readerCode';

// These sizes are in bytes. The firmware tests check that avr-gcc's results stay below them.
const FIXED_FLASH = 6500;
const FLASH_FOR_EACH: [RegExp, number][] = [
  [/\bgot\(F/g, 16],
  [/\bgotValue\(F/g, 56],
  [/ = F\(/g, 14],
  [/^ {2}report/gm, 30],
  [/\) \/ 1023\.0/g, 48],
  [/\bon\w+\(.*?\);/g, 4],
];
const FLASH_TEXT = /F\("((?:[^"\\\n]|\\.)*)"\)/g;
/** The Arduino core's buffers, and the stack. */
const FIXED_RAM = 450;

/** A little more than the memory that a sketch takes on an Uno or Nano. */
export function estimateMemory(plan: SketchPlan, source: string): Memory {
  let flash = FIXED_FLASH;
  for (const [pattern, bytes] of FLASH_FOR_EACH)
    flash += (source.match(pattern)?.length ?? 0) * bytes;
  for (const [, text = ''] of source.matchAll(FLASH_TEXT)) flash += toBytes(text).length + 1;
  const variables = plan.variables.size * 4 + plan.switchStates.length * 2;
  return { flash, ram: FIXED_RAM + lineBufferBytes(plan) + variables };
}
