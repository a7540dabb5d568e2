import { DeviceEventEmitter } from 'react-native';
import Classic, { type BluetoothEventSubscription } from 'react-native-bluetooth-classic';

import type { Lifecycle } from '../../core/device/Lifecycle';
import { ignoreFailure } from '../failures';
import { OBSTACLES, reasonFor, REASONS } from './reasons';

interface SocketEvents {
  onOpen(): void;
  onData(chunk: string): void;
  onLoss(reason: string): void;
}

/**
 * Closes the native socket without waiting. The library's calls run in order on one thread, so this
 * follows every earlier write and precedes any later connect, but a hung write would hold it up.
 * It fails only if the socket is gone already.
 */
export function hangUp(address: string): void {
  ignoreFailure(Classic.disconnectFromDevice(address));
}

/** One native socket, from the moment it connects. Once closed, it reports nothing more. */
export class Socket {
  private state: 'opening' | 'open' | 'closed' = 'opening';
  /** What arrives while the backlog is being fetched. */
  private held = '';
  private readonly subscriptions: BluetoothEventSubscription[];

  constructor(
    private readonly address: string,
    lifecycle: Lifecycle,
    private readonly events: SocketEvents,
  ) {
    this.subscriptions = [
      Classic.onDeviceRead(address, ({ data }) => this.receive(data)),
      // The socket failed. The library emits this, but has no method that listens for it.
      DeviceEventEmitter.addListener(`DEVICE_DISCONNECTED@${address}`, () => this.hearOfLoss()),
      // The radio lost a device, which may as well be the headphones.
      Classic.onDeviceDisconnected(({ device }) => {
        if (device.address === address) this.hearOfLoss();
      }),
      Classic.onBluetoothDisabled(() => this.lose(OBSTACLES.off)),
      // The last two aren't sent in the background.
      { remove: lifecycle.onFrontChange((inFront) => inFront && this.verify()) },
    ];
    // Bytes that came before the subscription would otherwise wait for the next byte.
    Classic.readFromDevice(address).then(
      (backlog) => this.open(backlog),
      (error) => this.lose(reasonFor(error, REASONS.lost)),
    );
  }

  get isOpen(): boolean {
    return this.state === 'open';
  }

  async write(text: string): Promise<void> {
    try {
      await Classic.writeToDevice(this.address, text, 'utf8');
    } catch (cause) {
      const reason = reasonFor(cause, REASONS.lost);
      this.lose(reason);
      throw new Error(reason, { cause });
    }
  }

  close(): void {
    this.state = 'closed';
    // In this order: removing the data listener of a socket just as it fails throws in Java.
    hangUp(this.address);
    this.subscriptions.forEach((subscription) => subscription.remove());
  }

  private open(backlog: string): void {
    if (this.state !== 'opening') return;
    this.state = 'open';
    this.events.onOpen();
    // An event empties the library's buffer, so a backlog is older than anything held.
    this.receive(backlog + this.held);
  }

  private receive(chunk: string): void {
    if (this.state === 'opening') this.held += chunk;
    else if (this.isOpen && chunk) this.events.onData(chunk);
  }

  /** Events name an address, not a socket: one that comes this early may be about the last one. */
  private hearOfLoss(): void {
    if (this.state === 'opening') this.verify();
    else this.lose(REASONS.lost);
  }

  private verify(): void {
    Classic.isDeviceConnected(this.address).then(
      (connected) => connected || this.lose(REASONS.lost),
      (error) => this.lose(reasonFor(error, REASONS.lost)),
    );
  }

  private lose(reason: string): void {
    if (this.state !== 'closed') this.events.onLoss(reason);
  }
}
