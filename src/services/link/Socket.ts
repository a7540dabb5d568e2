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
export function closeNativeSocket(address: string): void {
  ignoreFailure(Classic.disconnectFromDevice(address));
}

/** One native socket, from the moment it connects. Once closed, it reports nothing more. */
export class Socket {
  private state: 'opening' | 'open' | 'closed' = 'opening';
  /** What arrives while the backlog is being fetched. */
  private buffered = '';
  private readonly subscriptions: BluetoothEventSubscription[];

  constructor(
    private readonly address: string,
    lifecycle: Lifecycle,
    private readonly events: SocketEvents,
  ) {
    this.subscriptions = [
      Classic.onDeviceRead(address, ({ data }) => this.receive(data)),
      // The socket failed. The library emits this, but has no method that listens for it.
      DeviceEventEmitter.addListener(`DEVICE_DISCONNECTED@${address}`, () => this.onLossEvent()),
      // This fires for any Bluetooth device, headphones included.
      Classic.onDeviceDisconnected(({ device }) => {
        if (device.address === address) this.onLossEvent();
      }),
      Classic.onBluetoothDisabled(() => this.lose(OBSTACLES.off)),
      // Android doesn't send those two events in the background, so the socket is checked on return.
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

  async write(bytes: string): Promise<void> {
    try {
      await Classic.writeToDevice(this.address, bytes, 'latin1');
    } catch (cause) {
      const reason = reasonFor(cause, REASONS.lost);
      this.lose(reason);
      throw new Error(reason, { cause });
    }
  }

  close(): void {
    this.state = 'closed';
    // In this order: removing the data listener of a socket just as it fails throws in Java.
    closeNativeSocket(this.address);
    this.subscriptions.forEach((subscription) => subscription.remove());
  }

  private open(backlog: string): void {
    if (this.state !== 'opening') return;
    this.state = 'open';
    this.events.onOpen();
    // An event empties the library's buffer, so a backlog is older than anything buffered.
    this.receive(backlog + this.buffered);
  }

  private receive(chunk: string): void {
    if (this.state === 'opening') this.buffered += chunk;
    else if (this.isOpen && chunk) this.events.onData(chunk);
  }

  /** Events name only an address, so an event during opening may be about the previous socket. */
  private onLossEvent(): void {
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
