import { z } from 'zod';

import type { KeyValueStore } from '../device/KeyValueStore';
import type { Values } from '../protocol/commands';
import { UNCERTAIN_MS } from '../protocol/PendingStops';
import type { Timer, Timers } from '../Timers';

const KEY_PREFIX = 'values:';
/** A device keeps this many ids. Those that have gone unchanged the longest make room. */
const MAX_IDS = 1000;
/** Moving values are stored no more often than this. */
const SAVE_DELAY_MS = 1000;

const recordSchema = z.array(
  z.object({ id: z.string(), value: z.string().regex(z.regexes.number), doubted: z.boolean() }),
);

export interface SentValue {
  value: string;
  /** The link was lost soon after the value changed, so the device may hold the one before. */
  doubted: boolean;
}

type DeviceValues = Map<string, SentValue & { changedAt?: number }>;

/** For each device, the last value that each id was sent or reported. It outlasts a restart. */
export class SentValues {
  private readonly devices = new Map<string, DeviceValues>();
  private readonly unsaved = new Set<string>();
  private saveTimer?: Timer;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly timers: Timers,
  ) {}

  /** A record that can't be read is passed over, and its controls start at their start values. */
  async load(): Promise<void> {
    const keys = await this.storage.getAllKeys().catch(() => []);
    await Promise.allSettled(keys.filter((key) => key.startsWith(KEY_PREFIX)).map(this.read));
  }

  get(address: string, id: string): SentValue | undefined {
    return this.devices.get(address)?.get(id);
  }

  /** The higher it is, the later the id's value last changed. It is −1 for an id that has none. */
  rankOf(address: string, id: string): number {
    return [...this.deviceAt(address).keys()].indexOf(id);
  }

  record(address: string, values: Values): void {
    const device = this.deviceAt(address);
    for (const [id, value] of values) {
      const before = device.get(id);
      if (before?.value === value && !before.doubted) continue;
      device.delete(id);
      device.set(id, { value, doubted: false, changedAt: before && performance.now() });
      this.unsaved.add(address);
      this.saveTimer ??= this.timers.after(SAVE_DELAY_MS, () => this.save());
    }
  }

  linkLost(address: string): void {
    this.doubtChangesSince(address, performance.now() - UNCERTAIN_MS);
  }

  /** A device that was talking and has gone quiet may be out of range, though no loss was noticed. */
  linkClosed(address: string, heardAt: number): void {
    if (performance.now() - heardAt <= UNCERTAIN_MS) this.doubtChangesSince(address, heardAt);
  }

  private doubtChangesSince(address: string, time: number): void {
    for (const sent of this.deviceAt(address).values()) {
      if ((sent.changedAt ?? -Infinity) < time) continue;
      sent.doubted = true;
      this.unsaved.add(address);
    }
    this.save();
  }

  /** Stores all changes now. One that the storage refuses is tried again with the next. */
  save(): void {
    this.saveTimer?.cancel();
    this.saveTimer = undefined;
    for (const address of this.unsaved) {
      const record: z.output<typeof recordSchema> = [...this.deviceAt(address)]
        .slice(-MAX_IDS)
        .map(([id, { value, doubted }]) => ({ id, value, doubted }));
      this.storage
        .setItem(KEY_PREFIX + address, JSON.stringify(record))
        .catch(() => this.unsaved.add(address));
    }
    this.unsaved.clear();
  }

  private readonly read = async (key: string): Promise<void> => {
    const record = recordSchema.parse(JSON.parse((await this.storage.getItem(key)) ?? ''));
    const address = key.slice(KEY_PREFIX.length);
    const stored = record.map(({ id, ...sent }) => [id, sent] as const);
    this.devices.set(address, new Map([...stored, ...this.deviceAt(address)]));
  };

  private deviceAt(address: string): DeviceValues {
    const device: DeviceValues = this.devices.get(address) ?? new Map<string, SentValue>();
    this.devices.set(address, device);
    return device;
  }
}
