import { sort } from 'd3-array';

import type { KeyValueStore } from '../device/KeyValueStore';
import { messageOf } from '../errors';
import { Observable } from '../Observable';
import { parsePanel } from '../panel/file';
import type { Panel } from '../panel/schema';

const KEY_PREFIX = 'interface:';

/** A stored record that this release can't open. It is kept until the user deletes it. */
export interface UnreadableRecord {
  id: string;
  cause: string;
  name?: string;
  newer?: boolean;
  /** The record as stored, if the store could give it. */
  text?: string;
}

export type StoredRecord = Panel | UnreadableRecord;

export const isPanel = (record: StoredRecord): record is Panel => 'items' in record;

/** Some changes exist only in memory. */
export interface SaveFailure {
  /** One or two whole sentences for the user. */
  cause: string;
  /** The interfaces whose changes would be lost. It is empty if only a deletion failed. */
  unsavedPanels: Panel[];
}

/** An interface's new content, or null for its deletion. */
type Change = Panel | null;

/** A write that takes longer than this is reported, and later writes no longer wait for it. */
export const WRITE_TIMEOUT_MS = 3000;

export const NOT_ANSWERING = 'The phone’s storage is not answering.';

const describeError = (error: unknown) =>
  /full|quota|no space|out of space/i.test(messageOf(error))
    ? 'Storage is full. Delete an old interface, or free some space on the phone.'
    : 'The phone’s storage reported an error.';

/** Keeps each interface under its own key. Writes go one at a time, so that they keep their order. */
export class PanelStore {
  readonly failure = new Observable<SaveFailure | null>(null);

  /** The newest change of each interface, by its id. */
  private readonly newest = new Map<string, Change>();
  /** The ids whose newest change is not stored yet. */
  private readonly unsaved = new Set<string>();
  private lastFlush = Promise.resolve(true);
  private flushIsQueued = false;

  constructor(private readonly storage: KeyValueStore) {}

  async load(): Promise<StoredRecord[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    // The rows are read one by one, because one unreadable row would fail a whole multiGet.
    return Promise.all(keys.map((key) => this.read(key.slice(KEY_PREFIX.length))));
  }

  save(panel: Panel): void {
    this.change(panel.id, panel);
  }

  remove(id: string): void {
    this.change(id, null);
  }

  /** Stores every change so far, including those that failed before. Gives false if any fails. */
  flush(): Promise<boolean> {
    if (!this.flushIsQueued) {
      this.flushIsQueued = true;
      this.lastFlush = this.lastFlush.then(() => {
        this.flushIsQueued = false;
        return this.writeUnsaved();
      });
    }
    return this.lastFlush;
  }

  private change(id: string, change: Change): void {
    this.newest.set(id, change);
    this.unsaved.add(id);
    this.report(this.failure.get()?.cause);
    void this.flush();
  }

  private report(cause: string | undefined): void {
    const unsavedPanels = [...this.unsaved].flatMap((id) => this.newest.get(id) ?? []);
    this.failure.set(cause === undefined ? null : { cause, unsavedPanels });
  }

  private async read(id: string): Promise<StoredRecord> {
    try {
      const text = (await this.storage.getItem(KEY_PREFIX + id)) ?? '';
      const parsed = parsePanel(text);
      return parsed.ok ? { ...parsed.panel, id } : { ...parsed, id, text };
    } catch (error) {
      return { id, cause: `Storage could not read it: ${messageOf(error)}` };
    }
  }

  private async writeUnsaved(): Promise<boolean> {
    let cause: string | undefined;
    // Deletions go first, because they may make room for the rest.
    for (const id of sort(this.unsaved, (key) => this.newest.get(key) !== null)) {
      cause = (await this.writeInTime(id)) ?? cause;
      if (cause !== undefined) this.report(cause);
    }
    this.report(cause);
    return cause === undefined;
  }

  /** Gives the cause if the write failed or has not ended in time. */
  private writeInTime(id: string): Promise<string | undefined> {
    return new Promise((resolve) => {
      const write = this.write(id).catch(describeError);
      const timer = setTimeout(() => {
        resolve(NOT_ANSWERING);
        // If it succeeds later, this flush ends the failure, or repairs what it has overwritten.
        void write.then((cause) => cause === undefined && this.flush());
      }, WRITE_TIMEOUT_MS);
      void write.then(resolve).finally(() => clearTimeout(timer));
    });
  }

  /** It never stores a record that would not open again, and gives the cause instead. */
  private async write(id: string): Promise<string | undefined> {
    const change = this.newest.get(id);
    if (change) {
      const text = JSON.stringify(change);
      const parsed = parsePanel(text);
      if (!parsed.ok) return `“${change.name}” would not open again. ${parsed.cause}.`;
      await this.storage.setItem(KEY_PREFIX + id, text);
    } else {
      await this.storage.removeItem(KEY_PREFIX + id);
    }
    if (this.newest.get(id) === change) this.unsaved.delete(id);
    else this.unsaved.add(id);
    return undefined;
  }
}
