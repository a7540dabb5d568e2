import Classic from 'react-native-bluetooth-classic';

import type { Bluetooth } from '../../core/device/Bluetooth';
import type { Lifecycle } from '../../core/device/Lifecycle';
import {
  CONNECT_TIMEOUT_MS,
  type PairedDevice,
  type SerialLink,
} from '../../core/device/SerialLink';
import { Emitter } from '../../core/Emitter';
import { messageOf } from '../../core/errors';
import { orFailWith } from '../failures';
import { OBSTACLES, reasonFor, REASONS } from './reasons';
import { closeNativeSocket, Socket } from './Socket';

/**
 * These options deliver each byte as one character. The default strips line feeds and withholds
 * the rest, and the 'binary' type drops the link past 1,024 unread bytes.
 */
const RAW_BYTES = { connectionType: 'delimited', delimiter: '', charset: 'ISO-8859-1' };

/** One call of `connect`. It lasts until it fails, or until its socket is lost or closed. */
interface Attempt {
  readonly address: string;
  readonly timeout: ReturnType<typeof setTimeout>;
  readonly resolve: () => void;
  readonly reject: (error: Error) => void;
  socket?: Socket;
}

export class BluetoothLink implements SerialLink {
  private readonly data = new Emitter<string>();
  private readonly loss = new Emitter<string>();
  private attempt: Attempt | null = null;
  /** The addresses that the library is connecting to. It can't cancel that when an attempt ends. */
  private readonly opening = new Set<string>();

  readonly onData = this.data.subscribe;
  readonly onDisconnect = this.loss.subscribe;

  constructor(
    private readonly bluetooth: Bluetooth,
    private readonly lifecycle: Lifecycle,
  ) {}

  async listPaired(): Promise<PairedDevice[]> {
    await this.requireReady();
    const devices = await orFailWith(REASONS.unlisted, () => Classic.getBondedDevices());
    // Not `=== 'CLASSIC'`: an ESP32 may be DUAL, and a module not seen lately UNKNOWN.
    return devices
      .filter(({ type }) => type !== 'LOW_ENERGY')
      .map(({ name, address }) => ({ name, address }));
  }

  connect(address: string): Promise<void> {
    this.end(REASONS.cancelled);
    return new Promise((resolve, reject) => {
      // This timer freezes in the background, where the native connect's own result ends the wait.
      const timeout = setTimeout(() => this.end(REASONS.timedOut), CONNECT_TIMEOUT_MS);
      const attempt = (this.attempt = { address, timeout, resolve, reject });
      this.requireReady().then(
        () => this.attempt === attempt && this.open(address),
        (error) => this.attempt === attempt && this.end(messageOf(error)),
      );
    });
  }

  /** Reaches the library before it returns, so that a stop leaves inside the event that caused it. */
  write(bytes: string): Promise<void> {
    const socket = this.attempt?.socket;
    return socket?.isOpen ? socket.write(bytes) : Promise.reject(new Error(REASONS.notConnected));
  }

  disconnect(): Promise<void> {
    this.end(REASONS.cancelled);
    return Promise.resolve();
  }

  private async requireReady(): Promise<void> {
    const status = await this.bluetooth.status();
    if (status !== 'ready') throw new Error(OBSTACLES[status]);
  }

  /**
   * Starts a native connect, unless one is under way or has just succeeded: the library refuses a
   * second. The result goes to whichever attempt wants that address by then.
   */
  private open(address: string): void {
    if (this.opening.has(address) || this.attempt?.socket) return;
    this.opening.add(address);
    Classic.connectToDevice(address, RAW_BYTES).then(
      () => {
        this.opening.delete(address);
        if (this.attempt?.address === address) this.onOpened(this.attempt);
        else closeNativeSocket(address);
      },
      (error) => {
        this.opening.delete(address);
        if (this.attempt?.address === address) this.end(reasonFor(error, REASONS.refused));
      },
    );
  }

  private onOpened(attempt: Attempt): void {
    attempt.socket = new Socket(attempt.address, this.lifecycle, {
      onOpen: () => {
        clearTimeout(attempt.timeout);
        attempt.resolve();
      },
      onData: (chunk) => this.data.emit(chunk),
      onLoss: (reason) => {
        const wasOpen = attempt.socket?.isOpen;
        this.end(reason);
        if (wasOpen) this.loss.emit(reason);
      },
    });
  }

  /** Ends the attempt, if there is one. Its `connect`, if still pending, rejects with `reason`. */
  private end(reason: string): void {
    const { attempt } = this;
    if (!attempt) return;
    this.attempt = null;
    clearTimeout(attempt.timeout);
    attempt.socket?.close();
    attempt.reject(new Error(reason));
  }
}
