import type { Unsubscribe } from '../../src/core/Emitter';
import type { Peripheral } from '../FakeSerialLink';
import { seededRandom } from '../random';
import { Greenhouse } from './Greenhouse';
import type { Machine } from './Machine';
import { Motor } from './Motor';
import { Vehicle } from './Vehicle';

const STEP_MS = 20;
/** Everything has come to rest by then, so a longer wait needs no more steps. */
const LONGEST_CATCH_UP_MS = 5000;
/** Twice what 9600 baud carries in a step. */
const LARGEST_CHUNK = 38;

/** The device that answers the examples. It reports as the machine that was last spoken to. */
export class DemoRover implements Peripheral {
  readonly vehicle = new Vehicle();
  readonly greenhouse = new Greenhouse();
  readonly motor = new Motor();
  active: Machine = this.vehicle;

  private readonly heardAt = new Map<Machine, number>([
    [this.vehicle, 0],
    [this.greenhouse, 0],
    [this.motor, 0],
  ]);
  private time = Math.floor(performance.now());
  private readonly random = seededRandom(4);

  receive(text: string): void {
    this.catchUp();
    for (const [, id = '', value = 0] of text.matchAll(/^(\w+)(?: (-?\d+(?:\.\d+)?))?$/gm)) {
      for (const machine of this.heardAt.keys()) {
        if (!machine.obey(id, Number(value))) continue;
        this.active = machine;
        this.heardAt.set(machine, this.time);
      }
    }
  }

  /** CRLF lines, cut anywhere and at uneven times, as a module delivers them. */
  onOutput(listener: (chunk: string) => void): Unsubscribe {
    this.active = this.vehicle;
    let unsent = '';
    let reportedAt = -Infinity;
    const timer = setInterval(() => {
      this.catchUp();
      // Like the sketches, it skips a report that there is no room for.
      if (this.time - reportedAt >= this.active.reportMs && unsent.length < LARGEST_CHUNK) {
        reportedAt = this.time;
        for (const line of Object.entries(this.active.readings()))
          unsent += `${line.join(' ')}\r\n`;
      }
      const chunk = unsent.slice(0, Math.round(this.random() * LARGEST_CHUNK));
      unsent = unsent.slice(chunk.length);
      if (chunk) listener(chunk);
    }, STEP_MS);
    return () => clearInterval(timer);
  }

  /** Brings the physics up to now. It runs on demand, so an unused rover costs nothing. */
  catchUp(): void {
    const now = Math.floor(performance.now());
    const end = Math.min(now, this.time + LONGEST_CATCH_UP_MS);
    for (; this.time + STEP_MS <= end; this.time += STEP_MS) {
      for (const [machine, heardAt] of this.heardAt) {
        if (this.time - heardAt > machine.silenceMs) machine.halt();
        machine.step(STEP_MS / 1000);
      }
    }
    if (end < now) this.time = now;
  }
}
