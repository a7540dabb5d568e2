import type { KeyValueStore } from '../src/core/device/KeyValueStore';

/** As Android's SQLite words them, which AsyncStorage passes on. */
const FAULTS = {
  fail: 'disk I/O error (code 778 SQLITE_IOERR_WRITE)',
  full: 'database or disk is full (code 13 SQLITE_FULL)',
};

/** A real store behind a switch that makes its writes fail, or never end. */
export class FaultyStorage implements KeyValueStore {
  writeMode: 'ok' | 'hang' | keyof typeof FAULTS = 'ok';

  constructor(private readonly store: KeyValueStore) {}

  getAllKeys(): Promise<readonly string[]> {
    return this.store.getAllKeys();
  }

  getItem(key: string): Promise<string | null> {
    return this.store.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeMode === 'hang') return new Promise(() => {});
    if (this.writeMode !== 'ok') throw new Error(FAULTS[this.writeMode]);
    await this.store.setItem(key, value);
  }

  /** A full store can still delete a row. */
  async removeItem(key: string): Promise<void> {
    if (this.writeMode === 'hang') return new Promise(() => {});
    if (this.writeMode === 'fail') throw new Error(FAULTS.fail);
    await this.store.removeItem(key);
  }
}
