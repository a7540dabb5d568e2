import type { BluetoothStatus } from '../../core/device/Bluetooth';
import { CONNECT_TIMEOUT_MS } from '../../core/device/SerialLink';

export const OBSTACLES: Record<Exclude<BluetoothStatus, 'ready'>, string> = {
  unsupported: 'Bluetooth serial is not supported on this device.',
  'no-adapter': 'This device has no Bluetooth.',
  denied: 'Tillerpad needs the Nearby devices permission.',
  off: 'Bluetooth is off.',
};

export const REASONS = {
  unlisted: "The paired devices couldn't be listed.",
  refused: "Couldn't connect. Check that the module is on, in range and not in use.",
  timedOut: `The module didn't answer in ${CONNECT_TIMEOUT_MS / 1000} seconds. Is it on and in range?`,
  cancelled: 'Connecting was cancelled.',
  lost: 'The link was lost. The module may be off or out of range.',
  notConnected: 'Not connected.',
};

/** What to tell the user of a rejection from the library, whose own messages are Java's. */
export function reasonFor(error: unknown, otherwise: string): string {
  const isOff = error instanceof Error && 'code' in error && error.code === 'BLUETOOTH_NOT_ENABLED';
  return isOff ? OBSTACLES.off : otherwise;
}
