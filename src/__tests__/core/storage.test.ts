import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FaultyStorage } from '../../../dev/FaultyStorage';
import { isPanel, PanelStore, WRITE_TIMEOUT_MS } from '../../core/storage/PanelStore';
import { panelWith } from './support/panels';
import { settle } from './support/Phone';

const STORED = readFileSync(join(__dirname, '../fixtures/schema-1.record.json'), 'utf8');
const SAMPLE = panelWith();
const panel = (id, name) => ({ ...SAMPLE, id, name });

let rows, storage, store;

/** `delay` decides when each change reaches the rows. A row that is an Error can't be read. */
function install(delay = async () => {}) {
  const own = (rows = new Map());
  storage = new FaultyStorage({
    getAllKeys: async () => [...own.keys()],
    getItem: async (key) =>
      own.get(key) instanceof Error ? Promise.reject(own.get(key)) : (own.get(key) ?? null),
    setItem: (key, value) => delay().then(() => void own.set(key, value)),
    removeItem: (key) => delay().then(() => void own.delete(key)),
  });
  store = new PanelStore(storage);
}

const restart = () => new PanelStore(storage).load();
const namesAfterRestart = async () => (await restart()).map(({ name }) => name).sort();

beforeEach(async () => {
  install();
  store.save(panel('a', 'Car'));
  await settle();
});

test('each interface is saved at once, under a key of its own', async () => {
  rows.set('theme', 'not ours');
  store.save(panel('b', 'Boat'));
  await settle();
  expect([...rows.keys()]).toEqual(['interface:a', 'theme', 'interface:b']);
  expect(await restart()).toEqual([panel('a', 'Car'), panel('b', 'Boat')]);
});

test('a record as version 1.0 stored it opens whole', async () => {
  const stored = JSON.parse(STORED);
  rows.set(`interface:${stored.id}`, STORED);
  expect((await restart()).find(({ id }) => id === stored.id)).toMatchObject(stored);
});

test('deleting the last interface lasts across a restart', async () => {
  store.save(panel('a', 'Car 2'));
  store.remove('a');
  await settle();
  expect(await restart()).toEqual([]);
});

test.each([
  [
    'cut short',
    STORED.slice(0, 199),
    { name: JSON.parse(STORED).name, cause: 'Line 1: the text is cut short. Its end is missing' },
  ],
  ['invalid', '{"schemaVersion":1,"name":"Arm"}', { name: 'Arm', cause: 'id is missing' }],
  ['from a newer version', '{"schemaVersion":2,"name":"Arm"}', { name: 'Arm', newer: true }],
  ['unreadable', new Error('Row too big'), { cause: 'Storage could not read it: Row too big' }],
])('a record that is %s is reported and kept, and the others open', async (_, row, report) => {
  rows.set('interface:b', row);
  const [good, bad] = await store.load();
  expect([isPanel(good), isPanel(bad)]).toEqual([true, false]);
  expect(bad).toMatchObject({ id: 'b', ...report });
  expect(bad.text).toBe(row instanceof Error ? undefined : row);
  store.save(panel('a', 'Car 2'));
  await store.flush();
  expect(rows.get('interface:b')).toBe(row);
});

test.each([
  ['fail', /^The phone’s storage reported an error\.$/],
  ['full', /^Storage is full\. Delete an old interface/],
])('a write to a store set to %s is reported, and a retry stores the newest', async (mode, why) => {
  storage.writeMode = mode;
  store.save(panel('a', 'Car 2'));
  store.save(panel('b', 'Boat'));
  expect(await store.flush()).toBe(false);
  store.save(panel('a', 'Car 3'));
  await settle();
  expect(store.failure.get()).toEqual({
    cause: expect.stringMatching(why),
    unsavedPanels: [panel('a', 'Car 3'), panel('b', 'Boat')],
  });
  expect(await namesAfterRestart()).toEqual(['Car']);

  storage.writeMode = 'ok';
  expect(await store.flush()).toBe(true);
  expect(store.failure.get()).toBeNull();
  expect(await namesAfterRestart()).toEqual(['Boat', 'Car 3']);
});

test('a deletion that makes room lets the waiting save through', async () => {
  Object.defineProperty(storage, 'writeMode', { get: () => (rows.size > 0 ? 'full' : 'ok') });
  store.save(panel('b', 'Boat'));
  expect(await store.flush()).toBe(false);
  store.remove('a');
  await settle();
  expect(store.failure.get()).toBeNull();
  expect(await namesAfterRestart()).toEqual(['Boat']);
});

test('a failed deletion is reported and retried', async () => {
  storage.writeMode = 'fail';
  store.remove('a');
  expect(await store.flush()).toBe(false);
  storage.writeMode = 'ok';
  expect(await store.flush()).toBe(true);
  expect(await restart()).toEqual([]);
});

test('a record that could not be opened again never replaces one that can', async () => {
  store.save({ ...panel('a', 'Car 2'), canvasWidth: NaN });
  expect(await store.flush()).toBe(false);
  expect(store.failure.get().cause).toMatch(/canvasWidth must be a whole number/);
  expect(await namesAfterRestart()).toEqual(['Car']);
  store.save(panel('a', 'Car 3'));
  expect(await store.flush()).toBe(true);
});

describe('a write that does not end', () => {
  let finishers;
  const holdWrites = (count) => {
    finishers = [];
    install(async () => finishers.length < count && new Promise((end) => finishers.push(end)));
  };
  const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('is reported within seconds, however many edits wait behind it', async () => {
    storage.writeMode = 'hang';
    for (let edit = 1; edit <= 20; edit += 1) {
      store.save(panel('a', `Car ${edit}`));
      await wait(WRITE_TIMEOUT_MS / 20);
    }
    expect(store.failure.get()).toEqual({
      cause: 'The phone’s storage is not answering.',
      unsavedPanels: [panel('a', 'Car 20')],
    });
    const flushed = store.flush();
    await wait(2 * WRITE_TIMEOUT_MS);
    expect(await flushed).toBe(false);
  });

  test('does not hold up later saves', async () => {
    holdWrites(1);
    store.save(panel('a', 'Car'));
    await wait(0);
    store.save(panel('b', 'Boat'));
    await wait(WRITE_TIMEOUT_MS);
    expect(await namesAfterRestart()).toEqual(['Boat', 'Car']);
    expect(store.failure.get()).toBeNull();
  });

  test('stops being a failure if it succeeds after all, and is not written again', async () => {
    holdWrites(Infinity);
    store.save(panel('a', 'Car'));
    await wait(WRITE_TIMEOUT_MS);
    finishers[0]();
    await wait(0);
    expect(store.failure.get()).toBeNull();
    expect(finishers).toHaveLength(1);
  });

  test.each([
    ['save', () => store.save(panel('a', 'New')), ['New']],
    ['deletion', () => store.remove('a'), []],
  ])('cannot undo a later %s by ending last', async (_, change, names) => {
    holdWrites(1);
    store.save(panel('a', 'Old'));
    await wait(WRITE_TIMEOUT_MS);
    change();
    await wait(0);
    finishers[0]();
    await wait(0);
    expect(await namesAfterRestart()).toEqual(names);
  });
});

test('in whatever order writes end, a kill finds no edit undone, and the last one wins', () =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.array(fc.constantFrom('a', 'b')), async (clock, edits) => {
      install(() => clock.schedule(Promise.resolve()));
      const [newest, found] = [{}, {}];
      const finishOneWrite = async () => {
        if (clock.count() > 0) await clock.waitNext(1);
        await settle();
        for (const { id, throttleMs } of await restart()) {
          expect(throttleMs).toBeGreaterThanOrEqual(found[id] ?? 0);
          found[id] = throttleMs;
        }
      };
      for (const [serial, id] of edits.entries()) {
        store.save({ ...SAMPLE, id, throttleMs: (newest[id] = serial) });
        await (serial % 3 === 2 ? finishOneWrite() : settle());
      }
      while (clock.count() > 0) await finishOneWrite();
      expect(found).toEqual(newest);
    }),
    { seed: 1, numRuns: 40 },
  ));
