export type BluetoothStatus = 'ready' | 'unsupported' | 'no-adapter' | 'denied' | 'off';

/** What must be in place before a `SerialLink` can list or connect. */
export interface Bluetooth {
  /** False on iOS, where classic serial modules can't connect. */
  readonly supported: boolean;
  /** The first obstacle among platform, adapter, permission and power. Shows no prompt. */
  status(): Promise<BluetoothStatus>;
  /** Shows the system's prompt. Resolves on any answer; `status` tells which it was. */
  requestPermission(): Promise<void>;
  /** Shows the system's prompt, one at a time. Resolves on any answer. */
  requestEnable(): Promise<void>;
  openPairingSettings(): Promise<void>;
  openAppSettings(): Promise<void>;
}
