import { type Command, stopsLeftAfter, valuesIn, type WireLine } from './commands';

/** A lost link is noticed late, so anything written this long before its end may not have arrived. */
export const UNCERTAIN_MS = 30_000;
/** How long after Back or Disconnect the next link still starts with the last stops. */
const RESEND_AFTER_CLOSE_MS = 60_000;

/** One interface driving one device. */
export interface Target {
  panelId: string;
  address: string;
}

interface PendingStop extends Target {
  lines: WireLine[];
  madeAt: number;
}

const keyOf = ({ panelId, address }: Target) => `${address} ${panelId}`;
const belongsTo = (target: Target) => (stop: PendingStop) =>
  stop.address === target.address && stop.panelId === target.panelId;

/** Two interfaces mean the same by an id only if they write it in the same format. */
function leftAfterOtherPanel(stop: WireLine, { lines, endedBy }: Command): WireLine[] {
  const sets = valuesIn(lines.filter(({ format }) => format?.key === stop.format?.key));
  return stopsLeftAfter([stop], { lines: [], sets, endedBy });
}

/** The stops that may not have arrived. The next link of their interface and device starts with them. */
export class PendingStops {
  /** Oldest first. */
  private stops: PendingStop[] = [];
  /** For each target whose link has ended, the time until which its stops are sent again. */
  private readonly resendUntil = new Map<string, number>();

  /**
   * Records the stops in a command. Call the result once the command is written: only then does the
   * rest of the command cancel older stops, those of other interfaces for this device included.
   */
  add(target: Target, command: Command): () => void {
    const lines = command.lines.filter(({ stop }) => stop);
    const own = this.stops.filter(belongsTo(target));
    const others = this.stops.filter(
      (stop) => stop.address === target.address && !own.includes(stop),
    );
    if (lines.length > 0) {
      const stops = { lines, sets: valuesIn(lines), endedBy: new Set<string>() };
      this.update(own, (old) => stopsLeftAfter(old, stops));
      this.stops.push({ ...target, lines, madeAt: performance.now() });
    }
    return () => {
      this.update(own, (old) => stopsLeftAfter(old, { ...command, lines: [] }));
      this.update(others, (old) => old.flatMap((stop) => leftAfterOtherPanel(stop, command)));
    };
  }

  /** After an edit, `current` gives each stop as the interface now sends it, or nothing. */
  revise(panelId: string, current: (stop: WireLine) => WireLine | undefined): void {
    this.update(
      this.stops.filter((stop) => stop.panelId === panelId),
      (lines) => lines.flatMap((line) => current(line) ?? []),
    );
  }

  linkEnded(target: Target, how: 'lost' | 'closed'): void {
    const now = performance.now();
    this.resendUntil.set(keyOf(target), how === 'lost' ? Infinity : now + RESEND_AFTER_CLOSE_MS);
    this.stops = this.stops.filter(
      (stop) => !belongsTo(target)(stop) || now - stop.madeAt <= UNCERTAIN_MS,
    );
  }

  /** The writes that would start a link now, in order. */
  due(target: Target): WireLine[][] {
    if (performance.now() > (this.resendUntil.get(keyOf(target)) ?? -Infinity)) return [];
    return this.stops.filter(belongsTo(target)).map(({ lines }) => lines);
  }

  /** Gives what is due and forgets the target's stops. Sending them records them anew. */
  take(target: Target): WireLine[][] {
    const due = this.due(target);
    this.stops = this.stops.filter((stop) => !belongsTo(target)(stop));
    return due;
  }

  private update(stops: PendingStop[], change: (lines: WireLine[]) => WireLine[]): void {
    stops.forEach((stop) => (stop.lines = change(stop.lines)));
    this.stops = this.stops.filter(({ lines }) => lines.length > 0);
  }
}
