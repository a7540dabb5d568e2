import { existsSync } from 'node:fs';

import which from 'which';

export const HARDWARE = ['/usr/share/arduino/hardware', '/usr/share/arduino-builder'];

/** Fails the whole run, before any test, if a sketch could not be compiled. */
export default function requireTools() {
  const missing = [
    ...['arduino-builder', 'avr-gcc', 'avr-objcopy'].filter(
      (tool) => !which.sync(tool, { nothrow: true }),
    ),
    ...HARDWARE.filter((folder) => !existsSync(folder)),
  ];
  if (missing.length > 0) {
    throw new Error(
      `The firmware tests need the AVR tools, and these are missing: ${missing.join(', ')}. ` +
        'On Debian or Ubuntu, install gcc-avr, avr-libc, arduino-core-avr and arduino-builder.',
    );
  }
}
