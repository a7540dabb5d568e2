import {
  CONNECT_TIMEOUT_MS,
  type PairedDevice,
  type SerialLink,
} from '../src/core/device/SerialLink';
import { Emitter, type Unsubscribe } from '../src/core/Emitter';
import { FakeBluetooth } from './FakeBluetooth';

export const DEMO_ROVER: PairedDevice = { name: 'Demo rover', address: '98:D3:31:F5:2A:07' };
export const LOOPBACK: PairedDevice = { name: 'Loopback', address: '98:D3:31:F5:2A:08' };
export const WEATHER_STATION: PairedDevice = {
  name: 'Demo weather station',
  address: '98:D3:31:F5:2A:09',
};

export type ConnectMode = 'accept' | 'refuse' | 'hang';
export type WriteMode = 'deliver' | 'stall' | 'vanish' | 'reject';

/** What is wired to the far side of a module. */
export interface Peripheral {
  receive(text: string): void;
  onOutput(listener: (chunk: string) => void): Unsubscribe;
}

interface Write {
  text: string;
  resolve: () => void;
  reject: (error: Error) => void;
}

const LOG_LIMIT = 20_000;

function record<Entry>(log: Entry[], entry: Entry) {
  if (log.push(entry) > LOG_LIMIT) log.splice(0, LOG_LIMIT / 2);
}

/** A serial link whose far end, and whose faults, are in the hands of a test or the sidebar. */
export class FakeSerialLink implements SerialLink {
  paired = [DEMO_ROVER, LOOPBACK];
  connectMode: ConnectMode = 'accept';
  /** How long a module takes to accept or refuse. */
  connectMs = 100;
  connectAttempts: number[] = [];
  /** What reached the module. */
  writes: { at: number; text: string }[] = [];

  private mode: WriteMode = 'deliver';
  private socket: { peripheral?: Peripheral; detach?: Unsubscribe } | null = null;
  private abandonAttempt: (() => void) | null = null;
  private readonly peripherals = new Map<string, Peripheral>();
  private readonly stalled: Write[] = [];
  private readonly data = new Emitter<string>();
  private readonly loss = new Emitter<string>();

  readonly onData = this.data.subscribe;
  readonly onDisconnect = this.loss.subscribe;

  /** `rover` answers as "Demo rover". "Loopback" says only what is pushed. */
  constructor(
    rover?: Peripheral,
    private readonly bluetooth = new FakeBluetooth(),
  ) {
    if (rover) this.peripherals.set(DEMO_ROVER.address, rover);
    bluetooth.onPowerChange((enabled) => {
      if (!enabled) this.drop('Bluetooth was turned off.');
    });
  }

  get connected(): boolean {
    return this.socket !== null;
  }

  get listenerCount(): number {
    return this.data.listenerCount + this.loss.listenerCount;
  }

  get writeMode(): WriteMode {
    return this.mode;
  }

  /** Writes that were stalled meet the new mode. */
  set writeMode(mode: WriteMode) {
    this.mode = mode;
    this.stalled.splice(0).forEach((write) => this.carry(write));
  }

  /** Adds a paired device, with `peripheral` wired to it. */
  pair(device: PairedDevice, peripheral: Peripheral): void {
    this.paired.push(device);
    this.peripherals.set(device.address, peripheral);
  }

  listPaired(): Promise<PairedDevice[]> {
    return Promise.resolve([...this.paired]);
  }

  connect(address: string): Promise<void> {
    this.close();
    record(this.connectAttempts, performance.now());
    const mode = this.connectMode;
    const { enabled, permission } = this.bluetooth;
    return new Promise((resolve, reject) => {
      if (permission === 'denied') return reject(new Error('The app may not use Bluetooth.'));
      if (!enabled) return reject(new Error('Bluetooth is off.'));
      const answer = () => {
        this.abandonAttempt = null;
        if (mode === 'hang') return reject(new Error('The module did not answer within 10 s.'));
        if (mode === 'refuse') return reject(new Error('The module refused the connection.'));
        const peripheral = this.peripherals.get(address);
        this.socket = { peripheral, detach: peripheral?.onOutput((chunk) => this.push(chunk)) };
        resolve();
      };
      const timer = setTimeout(answer, mode === 'hang' ? CONNECT_TIMEOUT_MS : this.connectMs);
      this.abandonAttempt = () => {
        clearTimeout(timer);
        reject(new Error('Connecting was cancelled.'));
      };
    });
  }

  write(text: string): Promise<void> {
    return new Promise((resolve, reject) => this.carry({ text, resolve, reject }));
  }

  disconnect(): Promise<void> {
    this.close();
    return Promise.resolve();
  }

  /** The module sends `chunk`. With no open socket, nobody hears it. */
  push(chunk: string): void {
    if (this.socket) this.data.emit(chunk);
  }

  /** The open link is lost. */
  drop(reason = 'The connection was lost.'): void {
    if (!this.socket) return;
    this.close();
    this.loss.emit(reason);
  }

  private carry({ text, resolve, reject }: Write): void {
    if (!this.socket) return reject(new Error('Not connected.'));
    if (this.mode === 'reject') return reject(new Error('The message could not be sent.'));
    if (this.mode === 'stall') return void this.stalled.push({ text, resolve, reject });
    if (this.mode === 'deliver') {
      record(this.writes, { at: performance.now(), text });
      this.socket.peripheral?.receive(text);
    }
    resolve();
  }

  private close(): void {
    this.abandonAttempt?.();
    this.abandonAttempt = null;
    this.socket?.detach?.();
    this.socket = null;
    for (const { reject } of this.stalled.splice(0)) reject(new Error('The socket was closed.'));
  }
}
