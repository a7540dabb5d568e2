import type { Timer, Timers } from '../Timers';
import { type Command, stopsLeftAfter, type WireLine } from './commands';

/**
 * A sketch that reads slowly overflows its 64-byte buffer while it is driven, and loses the first
 * stop. These delays find the buffer with some room, and then empty.
 */
const DELAYS_MS = [250, 1500];

/** Whether a later command ends this stop's repeats, though it doesn't cancel the stop. */
function endsRepeats({ kind, lines }: Command, { stop, drives }: WireLine): boolean {
  // A start value that isn't zero may be a speed, and its repeat would undo a Stop button's message.
  if (stop === 'untilStopButton' && lines.some((line) => line.stop === 'untilDriving')) return true;
  const driving = lines.filter((line) => !line.stop);
  if (driving.length === 0) return false;
  if (stop === 'untilPress') return kind === 'message';
  const drivenAgain = (id: string) => driving.some((line) => line.drives.includes(id));
  return stop === 'untilDriving' || drives.every(drivenAgain);
}

/** The stops that are still to be repeated on one link. */
export class StopRepeats {
  private readonly stops = new Map<Command, { lines: WireLine[]; timers: Timer[] }>();

  constructor(
    private readonly send: (lines: WireLine[]) => void,
    private readonly timers: Timers,
  ) {}

  get pending(): boolean {
    return this.stops.size > 0;
  }

  /** Takes each command as it joins the queue, so that no older stop can join the queue behind it. */
  queued(command: Command): void {
    this.update((lines) =>
      stopsLeftAfter(lines, command).filter((line) => !endsRepeats(command, line)),
    );
    const lines = command.lines.filter(({ stop }) => stop && stop !== 'never');
    if (lines.length > 0) this.stops.set(command, { lines, timers: [] });
  }

  /** Starts the delays, which count from a stop's first write. */
  written(command: Command): void {
    const stop = this.stops.get(command);
    if (!stop) return;
    stop.timers = DELAYS_MS.map((delay) =>
      this.timers.after(delay, () => {
        if (delay === DELAYS_MS.at(-1)) this.remove(command);
        this.send(stop.lines);
      }),
    );
  }

  /** Replaces the lines of each stop. A stop that is left with none is not repeated. */
  update(change: (lines: WireLine[]) => WireLine[]): void {
    this.stops.forEach((stop, key) => {
      stop.lines = change(stop.lines);
      if (stop.lines.length === 0) this.remove(key);
    });
  }

  private remove(key: Command): void {
    this.stops.get(key)?.timers.forEach((timer) => timer.cancel());
    this.stops.delete(key);
  }
}
