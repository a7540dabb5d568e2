import type { Unsubscribe } from '../Emitter';

export const CONNECT_TIMEOUT_MS = 10_000;

export interface PairedDevice {
  name: string;
  address: string;
}

/** One socket to a classic Bluetooth serial module. Rejections carry a message fit for users. */
export interface SerialLink {
  listPaired(): Promise<PairedDevice[]>;
  /** Resolves when the socket is open. Rejects on refusal, or after `CONNECT_TIMEOUT_MS`. */
  connect(address: string): Promise<void>;
  /** Sends one byte for each character. Success doesn't prove delivery, and a write can hang. */
  write(bytes: string): Promise<void>;
  /** Raw chunks, one character a byte, split anywhere. The first may precede `connect` resolving. */
  onData(listener: (chunk: string) => void): Unsubscribe;
  /** Fires once when an open link is lost, and never for `disconnect`. */
  onDisconnect(listener: (reason: string) => void): Unsubscribe;
  /** Closes the socket, or abandons a pending `connect`, which then rejects. Never rejects. */
  disconnect(): Promise<void>;
}
