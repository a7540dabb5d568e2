import { phone } from './doubles/expoModules';

import { range } from 'd3-array';
import { File, Paths } from 'expo-file-system';

import { FileExport } from '../../core/FileExport';
import { csvParts } from '../../core/plot/csv';
import { files } from '../../services/files';
import { Recorder } from '../plot/support/Recorder';

// expo-file-system ships an in-memory double of its native module.
const nativeFile = Object.getPrototypeOf(File.prototype);
const NAME = 'Air 2027-01-08 140000.csv';
const cached = () => new File(`${Paths.cache.uri}${encodeURIComponent(NAME)}`);

afterEach(() => jest.restoreAllMocks());

/** Starts to export `rows` passes of two lines. Each look at the clock then takes 0.2 ms. */
function startExport(rows) {
  const recorder = new Recorder(0);
  for (const first of range(0, rows, 1000)) {
    recorder.lines(
      500,
      range(first, first + 1000).flatMap((pass) => [
        ['a', pass],
        ['b', 1],
      ]),
    );
  }
  const model = recorder.model({ labelExpr: '{v}/10 °C' }, recorder.store.snapshot(['a', 'b']));
  performance.now = () => (recorder.now += 0.2);
  const job = new FileExport();
  return { job, done: job.run(files.draft({ name: NAME, mimeType: 'text/csv' }), csvParts(model)) };
}

test('a million samples are written in small parts, and shared as one whole file', async () => {
  cached().write('an earlier file');
  const write = jest.spyOn(nativeFile, 'write');
  const { job, done } = startExport(500_000);
  const progress = [];
  job.state.subscribe((state) => progress.push(state.progress));
  await done;

  expect(phone.shared).toEqual([{ uri: cached().uri, mimeType: 'text/csv' }]);
  const [header, ...rows] = Buffer.from(await cached().bytes())
    .toString()
    .split('\r\n');
  expect(header).toBe('Time (s),a (raw),b (raw),Clock time,a (°C),Sent');
  expect(rows.pop()).toBe('');
  expect(rows).toHaveLength(500_000);
  expect(rows.findIndex((row, pass) => !row.includes(`,${pass},1,`))).toBe(-1);
  expect(Math.max(...write.mock.calls.map(([text]) => text.length))).toBeLessThan(1_000_000);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.length).toBeGreaterThan(20);
});

test('a cancelled export leaves no file and shares nothing', async () => {
  const { job, done } = startExport(40_000);
  job.state.subscribe(() => job.cancel());
  await done;
  expect([cached().exists, phone.shared, job.state.get().ended]).toEqual([false, [], true]);
});

test('an export that fills the storage says so, and frees what it wrote', async () => {
  const { write } = nativeFile;
  jest.spyOn(nativeFile, 'write').mockImplementation(function (text, options) {
    if (options.append) throw new Error('java.io.IOException: write failed: ENOSPC');
    write.call(this, text, options);
  });
  await expect(startExport(40_000).done).rejects.toThrow("The phone's storage may be full.");
  expect([cached().exists, phone.shared]).toEqual([false, []]);
});
