import * as avr from 'avr8js';

import { Emitter } from '../../../src/core/Emitter';

const CYCLES_PER_MS = 16_000;
const FLASH_BYTES = 32 * 1024;
const SRAM_BYTES = 2048;
const SLEEP_OPCODE = 0x9588;
/** A sleeping processor skips ahead by this much, so an interrupt wakes it up to 0.1 ms late. */
const DOZE_CYCLES = 1600;

const RXC = 0x80;
const UDRE = 0x20;

/** An Arduino Uno in avr8js, with a probe on each digital pin. */
export class Uno {
  readonly cpu: avr.CPU;
  readonly uart: avr.AVRUSART;
  /** The voltages on A0 to A5. */
  readonly analog: number[];

  private readonly ports: avr.AVRIOPort[];
  private readonly probes = Array.from({ length: 14 }, () => ({
    high: false,
    changedAt: 0,
    highMs: 0,
  }));
  /** The program counter that it dozes at, until an interrupt moves it. */
  private asleepAt = -1;
  private readonly pinChanges = new Emitter<number>();
  readonly onPinChange = this.pinChanges.subscribe;

  constructor(image: Uint8Array) {
    const flash = new Uint8Array(FLASH_BYTES);
    flash.set(image);
    const cpu = new avr.CPU(new Uint16Array(flash.buffer), SRAM_BYTES);
    this.cpu = cpu;
    this.ports = [avr.portDConfig, avr.portBConfig].map((port) => new avr.AVRIOPort(cpu, port));
    this.ports.forEach((port) => port.addListener(() => this.readProbes()));
    [avr.timer0Config, avr.timer1Config].forEach((timer) => new avr.AVRTimer(cpu, timer));
    this.analog = new avr.AVRADC(cpu, avr.adcConfig).channelValues.fill(0);
    this.uart = new avr.AVRUSART(cpu, avr.usart0Config, CYCLES_PER_MS * 1000);
    this.keepReceiveFlag();
  }

  /** Milliseconds since power-on. */
  get now() {
    return this.cpu.cycles / CYCLES_PER_MS;
  }

  runUntil(ms: number) {
    const { cpu } = this;
    const { avrInstruction } = avr;
    const end = ms * CYCLES_PER_MS;
    while (cpu.cycles < end) {
      if (cpu.pc === this.asleepAt) {
        cpu.cycles += DOZE_CYCLES;
        // A tick runs one due event, and the two timers and the UART may each have one.
        cpu.tick();
        cpu.tick();
      } else {
        // avr8js runs SLEEP as a no-op.
        this.asleepAt = cpu.progMem[cpu.pc] === SLEEP_OPCODE ? cpu.pc + 1 : -1;
        avrInstruction(cpu);
      }
      cpu.tick();
    }
  }

  /** Restarts the sketch, as a dip in the supply does. */
  restart() {
    this.cpu.pc = 0;
  }

  at(ms: number, action: () => void) {
    this.cpu.addClockEvent(action, Math.round((ms - this.now) * CYCLES_PER_MS));
  }

  setInput(pin: number, high: boolean) {
    this.ports[pin >> 3].setPin(pin & 7, high);
  }

  isHigh(pin: number) {
    return this.probes[pin].high;
  }

  /** When `pin` was last high, or 0 if it never was. */
  lastHighAt(pin: number) {
    return this.isHigh(pin) ? this.now : this.probes[pin].changedAt;
  }

  /** How long `pin` has been high in all. */
  highMs(pin: number) {
    const { high, changedAt, highMs } = this.probes[pin];
    return highMs + (high ? this.now - changedAt : 0);
  }

  private readProbes() {
    this.probes.forEach((probe, pin) => {
      const high = this.ports[pin >> 3].pinState(pin & 7) === avr.PinState.High;
      if (high === probe.high) return;
      this.probes[pin] = { high, changedAt: this.now, highMs: this.highMs(pin) };
      this.pinChanges.emit(pin);
    });
  }

  /** avr8js clears a pending receive flag when firmware writes UCSR0A or UCSR0B. The chip doesn't. */
  private keepReceiveFlag() {
    const { cpu } = this;
    const { UCSRA, UCSRB, rxCompleteInterrupt } = avr.usart0Config;
    const received = {
      address: rxCompleteInterrupt,
      flagRegister: UCSRA,
      flagMask: RXC,
      enableRegister: UCSRB,
      enableMask: RXC,
    };
    for (const register of [UCSRA, UCSRB]) {
      const write = cpu.writeHooks[register];
      cpu.writeHooks[register] = (...args) => {
        const flags = cpu.data[UCSRA];
        const handled = write(...args);
        cpu.data[UCSRA] |= flags & UDRE;
        if (flags & RXC) cpu.setInterruptFlag(received);
        return handled;
      };
    }
  }
}
