import { SerialModule } from './SerialModule';
import { Uno } from './Uno';

/** A sketch in a simulated Uno with no app attached, for sending it exact bytes at exact times. */
export class Terminal {
  readonly uno: Uno;
  /** All that the sketch has printed. */
  text = '';

  private readonly module: SerialModule;

  constructor(image: Uint8Array, baudRate?: number) {
    this.uno = new Uno(image);
    this.module = new SerialModule(this.uno, baudRate);
    this.module.onOutput((chunk) => (this.text += chunk));
    this.run(10);
  }

  /** The whole lines that the sketch has printed. */
  get lines() {
    return this.text.split(/[\r\n]+/).slice(0, -1);
  }

  run(ms: number) {
    this.uno.runUntil(this.uno.now + ms);
    this.module.transmit();
  }

  send(bytes: string, thenMs = bytes.length * 1.05 + 5) {
    this.module.receive(bytes);
    this.run(thenMs);
  }
}
