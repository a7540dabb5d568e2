import type { Bluetooth, BluetoothStatus } from '../src/core/device/Bluetooth';
import { Observable } from '../src/core/Observable';

export class FakeBluetooth implements Bluetooth {
  supported = true;
  adapter = true;
  /** With 'ask', the user grants it when prompted. */
  permission: 'ask' | 'granted' | 'denied' = 'ask';
  /** The system settings pages that the app has opened. */
  opened: ('pairing' | 'app')[] = [];

  private readonly power = new Observable(true);
  readonly onPowerChange = this.power.subscribe;

  get enabled(): boolean {
    return this.power.get();
  }

  set enabled(enabled: boolean) {
    this.power.set(enabled);
  }

  status(): Promise<BluetoothStatus> {
    if (!this.supported) return Promise.resolve('unsupported');
    if (!this.adapter) return Promise.resolve('no-adapter');
    if (this.permission !== 'granted') return Promise.resolve('denied');
    return Promise.resolve(this.enabled ? 'ready' : 'off');
  }

  requestPermission(): Promise<void> {
    if (this.permission === 'ask') this.permission = 'granted';
    return Promise.resolve();
  }

  requestEnable(): Promise<void> {
    this.enabled = true;
    return Promise.resolve();
  }

  openPairingSettings(): Promise<void> {
    this.opened.push('pairing');
    return Promise.resolve();
  }

  openAppSettings(): Promise<void> {
    this.opened.push('app');
    return Promise.resolve();
  }
}
