import * as fc from 'fast-check';

import { coverageOf, csvOf } from '../../core/plot/csv';
import { coverageLabel } from '../../core/plot/figures';
import { holds } from '../core/support/holds';
import { Recording } from './support/Recording';

const IDS = ['a', 'b'];
const noteOf = ({ store }) => coverageLabel(coverageOf(store, IDS));

function columnOf({ store }, column) {
  const rows = csvOf(store, IDS).split('\r\n').slice(1, -1);
  return rows.flatMap((row) => row.split(',')[column] || []).map(Number);
}

test('samples of one moment share a row, and a failed reading leaves its cell empty', () => {
  const recording = new Recording()
    .chunk(0, { a: [1.5], b: [-2] })
    .chunk(250, { a: [NaN], b: [4e9] })
    .chunk(1250, { a: [0.0001] });
  expect(csvOf(recording.store, IDS)).toBe(
    'Time (s),a (raw),b (raw)\r\n0.0000,1.5,-2\r\n0.2500,,4000000000\r\n1.5000,0.0001,\r\n',
  );
  expect(noteOf(recording)).toBe('CSV covers 1.5 s · 4 samples');
});

test('every good sample comes out exactly and in order, however it arrived', () => {
  const values = fc.array(fc.oneof(fc.double({ min: 1e-30, max: 1e30 }), fc.constant(NaN)));
  const chunks = fc.array(fc.tuple(fc.nat(700), fc.record({ a: values, b: values })));
  holds(100, chunks, (arrivals) => {
    const recording = new Recording();
    arrivals.forEach((arrival) => recording.chunk(...arrival));
    IDS.forEach((id, index) => {
      const sent = arrivals.flatMap(([, chunk]) => chunk[id]).filter(Number.isFinite);
      expect(columnOf(recording, index + 1)).toEqual(sent);
    });
    const times = columnOf(recording, 0);
    expect(times).toEqual([...times].sort((a, b) => a - b));
  });
});

test('a fast line gives its newest 2,000 samples, and the note says how long that is', () => {
  const recording = new Recording();
  expect(noteOf(recording)).toBe('No samples to export yet');
  recording.chunk(0, { b: [1] }).stream(6000, 5, (index) => index);
  expect(columnOf(recording, 1)).toEqual(Array.from({ length: 2000 }, (_, index) => 4000 + index));
  expect(noteOf(recording)).toBe('CSV covers 10 s to 30 s, by line · 2,001 samples');
});
