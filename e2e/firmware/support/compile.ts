import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { HARDWARE } from './requireTools';

// All sketches of a test file are built in one folder, so the Arduino core is compiled only once.
const folder = mkdtempSync(path.join(tmpdir(), 'tillerpad-sketch-'));
['sketch', 'build'].forEach((name) => mkdirSync(path.join(folder, name)));
afterAll(() => rmSync(folder, { recursive: true }));

function run(tool: string, args: string[]) {
  const { status, stdout, stderr } = spawnSync(tool, args, { cwd: folder, encoding: 'utf8' });
  if (status !== 0) throw new Error(`${tool} failed:\n${stdout}${stderr}`);
  return stdout + stderr;
}

/** Compiles a sketch's text for an Uno, with all warnings on. */
export function compileSource(source: string) {
  writeFileSync(path.join(folder, 'sketch/sketch.ino'), source);
  const output = run('arduino-builder', [
    '-compile',
    ...HARDWARE.map((hardware) => `-hardware=${hardware}`),
    '-tools=/usr/bin',
    '-fqbn=arduino:avr:uno',
    '-warnings=all',
    `-build-path=${folder}/build`,
    // Debian's avr-gcc leaves this out of float.h for C++, and the core's String needs it.
    '-prefs=compiler.cpp.extra_flags=-DDECIMAL_DIG=__DECIMAL_DIG__',
    `${folder}/sketch/sketch.ino`,
  ]);
  run('avr-objcopy', ['-O', 'binary', '-R', '.eeprom', 'build/sketch.ino.elf', 'flash']);
  return {
    image: readFileSync(path.join(folder, 'flash')),
    ramBytes: Number(/Global variables use (\d+) bytes/.exec(output)[1]),
    /** The sketch's own warnings. The core has some too. */
    warnings: output.match(/^.*sketch\.ino\S* (warning|note).*/gm) ?? [],
  };
}

/** The flash image of an Uno sketch, given by its path in the repository. */
export function compile(sketch: string): Uint8Array {
  const source = readFileSync(path.resolve(__dirname, '../../..', sketch), 'utf8');
  const { image, warnings } = compileSource(source);
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return image;
}
