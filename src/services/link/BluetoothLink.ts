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
import { hangUp, Socket } from './Socket';

/**
 * Every byte as it comes, one character each. The default strips line feeds and withholds the
 * rest, and the 'binary' type drops the link past 1,024 unread bytes.
 */
const RAW_BYTES = { connectionType: 'delimited', delimiter: '', charset: 'ISO-8859-1' };

/** What one `connect` asked for. It lasts until it fails, is lost or is disconnected. */
interface Call {
  readonly address: string;
  readonly timeout: ReturnType<typeof setTimeout>;
  readonly resolve: () => void;
  readonly reject: (error: Error) => void;
  socket?: Socket;
}

export class BluetoothLink implements SerialLink {
  private readonly data = new Emitter<string>();
  private readonly loss = new Emitter<string>();
  private call: Call | null = null;
  /** Addresses with a native attempt under way. One can't be cancelled, and can outlive its call. */
  private readonly dialling = new Set<string>();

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
      // This timer freezes in the background, where the native attempt's own result ends the wait.
      const timeout = setTimeout(() => this.end(REASONS.timedOut), CONNECT_TIMEOUT_MS);
      const call = (this.call = { address, timeout, resolve, reject });
      this.requireReady().then(
        () => this.call === call && this.dial(address),
        (error) => this.call === call && this.end(messageOf(error)),
      );
    });
  }

  /** Reaches the library before it returns, so that a stop leaves inside the event that caused it. */
  write(text: string): Promise<void> {
    const socket = this.call?.socket;
    return socket?.isOpen ? socket.write(text) : Promise.reject(new Error(REASONS.notConnected));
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
   * Starts a native attempt, unless one is under way or has just succeeded: the library refuses a
   * second. The result goes to whichever call wants that address by then.
   */
  private dial(address: string): void {
    if (this.dialling.has(address) || this.call?.socket) return;
    this.dialling.add(address);
    Classic.connectToDevice(address, RAW_BYTES).then(
      () => {
        this.dialling.delete(address);
        if (this.call?.address === address) this.answer(this.call);
        else hangUp(address);
      },
      (error) => {
        this.dialling.delete(address);
        if (this.call?.address === address) this.end(reasonFor(error, REASONS.refused));
      },
    );
  }

  private answer(call: Call): void {
    call.socket = new Socket(call.address, this.lifecycle, {
      onOpen: () => {
        clearTimeout(call.timeout);
        call.resolve();
      },
      onData: (chunk) => this.data.emit(chunk),
      onLoss: (reason) => {
        const wasOpen = call.socket?.isOpen;
        this.end(reason);
        if (wasOpen) this.loss.emit(reason);
      },
    });
  }

  /** Ends the call, if there is one. Its `connect`, if still pending, rejects with `reason`. */
  private end(reason: string): void {
    const { call } = this;
    if (!call) return;
    this.call = null;
    clearTimeout(call.timeout);
    call.socket?.close();
    call.reject(new Error(reason));
  }
}
