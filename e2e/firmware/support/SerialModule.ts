import type { Peripheral } from '../../../dev/FakeSerialLink';
import { Emitter } from '../../../src/core/Emitter';
import type { Uno } from './Uno';

/** A start bit, eight data bits and a stop bit. */
const FRAME_BITS = 10;
const SOFTWARE_RX_PIN = 10;
const SOFTWARE_TX_PIN = 11;

/**
 * An HC-05. The radio takes a write at once, however far behind the wire is, and the bytes wait
 * here for the wire. The radio's own delay is left out. The module is on the UART if the sketch
 * starts that, and otherwise on pins 10 and 11, bit by bit.
 */
export class SerialModule implements Peripheral {
  /** The bytes that wait now, and the most that ever waited. */
  backlog = 0;
  longestBacklog = 0;

  private wireFreeAt = 0;
  private toPhone = '';
  private readingByte = false;
  private readonly bitMs: number;
  private readonly output = new Emitter<string>();
  readonly onOutput = this.output.subscribe;

  constructor(
    private readonly uno: Uno,
    private readonly baudRate = 9600,
  ) {
    this.bitMs = 1000 / baudRate;
    uno.uart.onByteTransmit = (byte) => (this.toPhone += String.fromCharCode(byte));
    uno.setInput(SOFTWARE_RX_PIN, true);
    uno.onPinChange((pin) => pin === SOFTWARE_TX_PIN && !uno.isHigh(pin) && this.readBits());
  }

  receive(text: string) {
    const { uart, now } = this.uno;
    if (uart.rxEnable && Math.abs(uart.baudRate / this.baudRate - 1) > 0.03) {
      throw new Error(`The sketch runs at ${uart.baudRate} baud, not ${this.baudRate}.`);
    }
    for (const byte of Buffer.from(text, 'latin1')) {
      const start = Math.max(this.wireFreeAt, now);
      this.backlog += 1;
      this.wireFreeAt = start + FRAME_BITS * this.bitMs;
      if (!uart.rxEnable) this.writeBits(byte, start);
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

  private writeBits(byte: number, start: number) {
    const frame = (byte | 0x100) << 1;
    for (let bit = 0; bit < FRAME_BITS; bit += 1) {
      const high = ((frame >> bit) & 1) === 1;
      this.uno.at(start + bit * this.bitMs, () => this.uno.setInput(SOFTWARE_RX_PIN, high));
    }
  }

  /** Samples the middle of each bit. A byte with a bad stop bit is passed on like any other. */
  private readBits() {
    if (this.readingByte) return;
    this.readingByte = true;
    const { uno, bitMs } = this;
    let byte = 0;
    for (let bit = 0; bit < 8; bit += 1) {
      uno.at(uno.now + (bit + 1.5) * bitMs, () => {
        byte |= Number(uno.isHigh(SOFTWARE_TX_PIN)) << bit;
      });
    }
    uno.at(uno.now + 9.5 * bitMs, () => {
      this.toPhone += String.fromCharCode(byte);
      this.readingByte = false;
    });
  }
}
