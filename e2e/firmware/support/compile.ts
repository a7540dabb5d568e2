import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const HARDWARE = ['/usr/share/arduino/hardware', '/usr/share/arduino-builder'];

/** The flash image of an Uno sketch, given by its path in the repository. */
export function compile(sketch: string): Uint8Array {
  const out = mkdtempSync(path.join(tmpdir(), 'tillerpad-sketch-'));
  const run = (tool: string, args: string[]) =>
    execFileSync(tool, args, { cwd: out, stdio: 'pipe' });
  try {
    run('arduino-builder', [
      '-compile',
      ...HARDWARE.map((folder) => `-hardware=${folder}`),
      '-tools=/usr/bin',
      '-fqbn=arduino:avr:uno',
      `-build-path=${out}`,
      // Debian's avr-gcc leaves this out of float.h for C++, and the core's String needs it.
      '-prefs=compiler.cpp.extra_flags=-DDECIMAL_DIG=__DECIMAL_DIG__',
      path.resolve(__dirname, '../../..', sketch),
    ]);
    run('avr-objcopy', ['-O', 'binary', '-R', '.eeprom', `${path.basename(sketch)}.elf`, 'flash']);
    return readFileSync(path.join(out, 'flash'));
  } finally {
    rmSync(out, { recursive: true });
  }
}
