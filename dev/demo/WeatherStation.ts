import type { Unsubscribe } from '../../src/core/Emitter';
import { toBytes } from '../../src/core/protocol/utf8';
import type { Peripheral } from '../FakeSerialLink';
import { seededNoise, seededRandom } from '../random';

const STEP_MS = 20;
const REPORT_MS = 200;
/** Twice what 9600 baud carries in a step. */
const LARGEST_CHUNK = 38;

const BANNER = 'Garden weather station v1.4\r\nType help for the menu.\r\n';
const MENU = '1) Show the battery\r\n2) Go back to the readings\r\nChoose> ';

/** A sketch that wasn't written for this app. It prints labels and units, and has a text menu. */
export class WeatherStation implements Peripheral {
  /** A link to it is open. */
  connected = false;
  /** It prints no readings while its menu waits for a choice. */
  inMenu = false;

  private unsent = '';
  private readonly random = seededRandom(5);
  private readonly noise = seededNoise(6);

  /** The weather, which changes in seconds in place of hours. */
  get weather() {
    const wave = (periodSec: number) =>
      Math.sin((2 * Math.PI * performance.now()) / (periodSec * 1000));
    return {
      temperature: 19 + 3 * wave(23) + 0.5 * wave(5.3),
      humidity: 58 - 11 * wave(23) + 4 * wave(8.9),
      pressure: 1012 + 2.5 * wave(41),
      wind: 4.2 + 2.2 * wave(7.1) + 1.1 * wave(2.3),
    };
  }

  receive(text: string): void {
    for (const [command] of text.matchAll(/[^\r\n]+/g)) this.print(this.answer(command.trim()));
  }

  /** Its lines are cut anywhere, as a module delivers them. */
  onOutput(listener: (chunk: string) => void): Unsubscribe {
    this.connected = true;
    this.inMenu = false;
    this.unsent = '';
    this.print(BANNER);
    const reports = setInterval(() => this.report(), REPORT_MS);
    const chunks = setInterval(() => {
      const chunk = this.unsent.slice(0, Math.round(this.random() * LARGEST_CHUNK));
      this.unsent = this.unsent.slice(chunk.length);
      if (chunk) listener(chunk);
    }, STEP_MS);
    return () => {
      this.connected = false;
      clearInterval(reports);
      clearInterval(chunks);
    };
  }

  private answer(command: string): string {
    if (!this.inMenu) {
      this.inMenu = command.toLowerCase() === 'help';
      return this.inMenu ? MENU : 'Unknown command. Type help for the menu.\r\n';
    }
    this.inMenu = command !== '2';
    if (command === '2') return '\r\n';
    return `\r\n${command === '1' ? 'Battery: 3.9 V' : 'That is not a choice.'}\r\n${MENU}`;
  }

  private report(): void {
    if (this.inMenu || this.unsent.length > LARGEST_CHUNK) return;
    const { temperature, humidity, pressure, wind } = this.weather;
    const measured = (value: number, noise: number) => (value + this.noise(noise)).toFixed(1);
    this.print(
      `Temp: ${measured(temperature, 0.1)} °C, Humidity: ${measured(humidity, 0.4)} %\r\n`,
    );
    this.print(`Pressure = ${measured(pressure, 0.1)} hPa\r\n`);
    this.print(`Wind = ${measured(wind, 0.3)} m/s\r\n`);
  }

  private print(text: string): void {
    this.unsent += toBytes(text);
  }
}
