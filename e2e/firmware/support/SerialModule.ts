import type { Peripheral } from '../../../dev/FakeSerialLink';
import { Emitter } from '../../../src/core/Emitter';
import type { Uno } from './Uno';

const BAUD_RATE = 9600;
/** A start bit, eight data bits and a stop bit. */
const BYTE_MS = 10_000 / BAUD_RATE;

/**
 * An HC-05. The radio takes a write at once, however far behind the wire is, and the bytes wait
 * here for the UART. The radio's own delay is left out.
 */
export class SerialModule implements Peripheral {
  /** The most bytes that ever waited. */
  longestBacklog = 0;

  private backlog = 0;
  private wireFreeAt = 0;
  private toPhone = '';
  private readonly output = new Emitter<string>();
  readonly onOutput = this.output.subscribe;

  constructor(private readonly uno: Uno) {
    uno.uart.onByteTransmit = (byte) => (this.toPhone += String.fromCharCode(byte));
  }

  receive(text: string) {
    const { uart, now } = this.uno;
    if (Math.abs(uart.baudRate / BAUD_RATE - 1) > 0.02) {
      throw new Error(`The sketch runs at ${uart.baudRate} baud, not ${BAUD_RATE}.`);
    }
    for (const byte of Buffer.from(text, 'latin1')) {
      this.backlog += 1;
      this.wireFreeAt = Math.max(this.wireFreeAt, now) + BYTE_MS;
      this.uno.at(this.wireFreeAt, () => {
        this.backlog -= 1;
        uart.writeByte(byte, true);
      });
    }
    this.longestBacklog = Math.max(this.longestBacklog, this.backlog);
  }

  /** Sends the phone what the board has printed, wherever in a line that ends. */
  transmit() {
    if (this.toPhone) this.output.emit(this.toPhone);
    this.toPhone = '';
  }
}
