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

const describeFailure = (error: unknown) =>
  /full|quota|no space|out of space/i.test(messageOf(error))
    ? 'Storage is full. Delete an interface that you no longer need, or free space on the phone.'
    : `Storage refused the change: ${messageOf(error)}`;

/** Keeps each interface under a key of its own. Writes go one at a time, so none overtakes another. */
export class PanelStore {
  /** Why some change is not stored yet, or null when none has failed. */
  readonly failure = new Observable<string | null>(null);

  /** By id, the newest change that is not stored yet. Null is a deletion. */
  private readonly unsaved = new Map<string, Panel | null>();
  private writing = Promise.resolve(true);

  constructor(private readonly storage: KeyValueStore) {}

  async load(): Promise<StoredRecord[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    // Read singly: one unreadable row would fail a whole multiGet.
    return Promise.all(keys.map((key) => this.read(key.slice(KEY_PREFIX.length))));
  }

  save(panel: Panel): void {
    this.unsaved.set(panel.id, panel);
    void this.flush();
  }

  remove(id: string): void {
    this.unsaved.set(id, null);
    void this.flush();
  }

  /** Stores every change so far, those that failed before included. False if any fails. */
  flush(): Promise<boolean> {
    this.writing = this.writing.then(() => this.writeUnsaved());
    return this.writing;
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
    let failure: string | null = null;
    // Deletions go first, since they may make room for the rest.
    const changes = [...this.unsaved].sort(
      ([, a], [, b]) => Number(b === null) - Number(a === null),
    );
    for (const [id, panel] of changes) {
      const problem = await this.write(id, panel).catch(describeFailure);
      if (problem) failure = problem;
      else if (this.unsaved.get(id) === panel) this.unsaved.delete(id);
    }
    this.failure.set(failure);
    return failure === null;
  }

  /** Never stores a record that would not open again, and resolves to the reason instead. */
  private async write(id: string, panel: Panel | null): Promise<string | void> {
    if (!panel) return this.storage.removeItem(KEY_PREFIX + id);
    const text = JSON.stringify(panel);
    const parsed = parsePanel(text);
    if (!parsed.ok) return `“${panel.name}” would not open again. ${parsed.cause}.`;
    return this.storage.setItem(KEY_PREFIX + id, text);
  }
}
