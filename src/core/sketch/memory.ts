import { toBytes } from '../protocol/utf8';
import type { SketchPlan } from './plan';
import { lineBufferBytes } from './readerCode';

// These sizes are in bytes. The firmware tests check that avr-gcc's results stay below them.
const CORE_FLASH = 7500;
const FLASH_PER_CALL = 30;
const CORE_RAM = 250;
const STACK_RAM = 200;

/** A little more than the memory that a sketch takes on an Uno or Nano. */
export function estimateMemory(plan: SketchPlan, source: string) {
  const code = source.replace(/(^| ) *\/\/ .*/gm, '');
  const texts = source.match(/F\("(?:[^"\\]|\\.)*"\)/g) ?? [];
  const calls = (code.match(/\w\(| = /g) ?? []).length - texts.length;
  const variables = plan.variables.size * 4 + plan.switchStates.length * 2;
  return {
    flash: CORE_FLASH + calls * FLASH_PER_CALL + toBytes(texts.join('')).length - texts.length * 4,
    ram: CORE_RAM + STACK_RAM + lineBufferBytes(plan) + variables,
  };
}
