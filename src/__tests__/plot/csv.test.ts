import { range } from 'd3-array';
import * as fc from 'fast-check';

import { seededRandom } from '../../../dev/random';
import { countSamples, coverageLabels, coverageOf } from '../../core/plot/coverage';
import { holds } from '../core/support/holds';
import { Recorder } from './support/Recorder';

const pairsOf = (recorder) => recorder.rows().map(([, a, b]) => `${a},${b}`);
const fullRows = (...span) => range(...span).map((pass) => `${pass},${pass}`);

/** A recorder whose link opened `silentMs` ago. */
function connected(silentMs = 0) {
  const recorder = new Recorder();
  recorder.store.linkOpened(recorder.now - silentMs);
  return recorder;
}

test('a file has raw values, clock times, converted values and marks, and a row for a failure', () => {
  const recorder = new Recorder(0).chunk(0, { a: [253], b: [-2] });
  recorder.store.mark('kp 30.4', 100);
  recorder.chunk(250, { a: [NaN], b: [4e9] }).chunk(250, { a: [NaN] });
  recorder.sleptMs = 3_600_000;
  recorder.chunk(1000, { a: [3] });
  expect(recorder.csv({ labelExpr: '{v}*0.1 °C', lineNames: ['Air'] }).split('\r\n')).toEqual([
    'Time (s),a (raw),b (raw),Clock time,Air (°C),Sent',
    '0.0000,253,-2,2027-01-08 14:00:00.000,25.3,',
    '0.1000,,,2027-01-08 14:00:00.100,,kp 30.4',
    '0.2500,,4000000000,2027-01-08 14:00:00.250,,',
    '0.5000,,,2027-01-08 14:00:00.500,,',
    '1.5000,3,,2027-01-08 15:00:01.500,0.3,',
    '',
  ]);
  expect(recorder.csv()).toMatch(/^Time \(s\),a \(raw\),b \(raw\),Clock time,Sent\r\n/);
  const model = recorder.model();
  expect(coverageLabels(coverageOf(model), countSamples(model)).join(' · ')).toBe(
    'CSV covers 1.5 s · 4 samples',
  );
});

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['-5', "'-5"],
  ['007', "'007"],
  ['@a,"b"', `"'@a,""b"""`],
  ['S\nsp 0\n', '"S; sp 0"'],
])('the text %j stays text', (text, cell) => {
  const recorder = new Recorder().chunk(0, { a: [1] });
  recorder.store.mark(text, recorder.now);
  expect(recorder.csv().endsWith(`,${cell}\r\n`)).toBe(true);
});

test('a line’s name stays text', () => {
  const recorder = new Recorder().chunk(0, { a: [1] });
  expect(recorder.csv({ labelExpr: '{v}*2', lineNames: ['=1,2'] })).toContain(
    `,"'=1,2 (readout)",`,
  );
});

test('a spike 40 s back at 100 Hz is in the file, and a view holds only its own rows', () => {
  const recorder = new Recorder(0).chunk(0, { a: [1] });
  recorder.stream(6000, 10, (index) => (index === 1999 ? 900 : 1));
  expect(recorder.rows()).toHaveLength(6001);
  expect(recorder.rows()[2000].slice(0, 2)).toEqual(['20.0000', '900']);
  const view = recorder.rows({}, { from: 19_990, to: 20_010 });
  expect(view.map(([time, a]) => `${time} ${a}`)).toEqual(['0.0000 1', '0.0100 900', '0.0200 1']);
});

test('every good sample comes out exactly and in order, however it arrived', () => {
  const values = fc.array(fc.oneof(fc.double({ min: 1e-30, max: 1e30 }), fc.constant(NaN)));
  const chunks = fc.array(fc.tuple(fc.nat(700), fc.record({ a: values, b: values })));
  holds(100, chunks, (arrivals) => {
    const recorder = new Recorder();
    arrivals.forEach((arrival) => recorder.chunk(...arrival));
    const column = (index) =>
      recorder
        .rows()
        .flatMap((row) => row[index] || [])
        .map(Number);
    ['a', 'b'].forEach((id, index) => {
      const sent = arrivals.flatMap(([, chunk]) => chunk[id]).filter(Number.isFinite);
      expect(column(index + 1)).toEqual(sent);
    });
    expect(column(0)).toEqual(column(0).sort((a, b) => a - b));
  });
});

describe('readings from one pass of a loop share a row', () => {
  /** Sends 900 passes in chunks, each of which ends where `cutAfter` says. */
  function send(recorder, [first, second], cutAfter, pauseMs) {
    const text = range(900)
      .map((pass) => `${first} ${pass}\n${second} ${pass}\n`)
      .join('');
    for (let at = 0, pending = ''; at < text.length;) {
      const chunk = text.slice(at, (at = cutAfter(text, at) || text.length));
      const lines = (pending + chunk).split('\n');
      pending = lines.pop();
      const readings = lines.map((line) => [line[0], Number(line.slice(2))]);
      recorder.lines(pauseMs(), readings, pending !== '');
    }
    return recorder;
  }

  test.each([
    ['any byte', (text, at) => at + 1],
    ['line ends', (text, at) => text.indexOf('\n', at) + 1],
    ['the middle of passes', (text, at) => text.indexOf('\nb', at) + 1],
  ])('when the radio cuts at %s', (_, nextCut) => {
    const [sizes, gaps] = [fc.constantFrom(8, 40, 300), fc.constantFrom(5, 300)];
    holds(20, fc.nat(), sizes, gaps, fc.constantFrom(0, 1000), (seed, most, gapMs, silentMs) => {
      const random = seededRandom(seed);
      const cutAfter = (text, at) => nextCut(text, at + Math.floor(random() * most));
      const recorder = send(connected(silentMs), 'ab', cutAfter, () => random() * gapMs);
      expect(pairsOf(recorder)).toEqual(fullRows(900));
    });
  });

  test.each(['ab', 'ba'])('when a long pause follows the first line of %s', (ids) => {
    const cutAfter = (text, at) => (at === 0 ? text.indexOf('\n') + 1 : at + 97);
    expect(pairsOf(send(connected(), ids, cutAfter, () => 200))).toEqual(fullRows(900));
  });

  test.each([
    [[1], 10],
    [[1], 200],
    [[3], 30],
    [[1, 2, 3], 50],
    [[25, 24, 7], 250],
  ])('in chunks of %j lines, %d ms apart', (sizes, gapMs) => {
    const lines = range(900).flatMap((pass) => [
      ['a', pass],
      ['b', pass],
    ]);
    const recorder = new Recorder();
    for (let chunk = 0; lines.length > 0; chunk += 1) {
      recorder.lines(gapMs, lines.splice(0, sizes[chunk % sizes.length]));
    }
    expect(pairsOf(recorder)).toEqual(fullRows(900));
  });

  test.each([
    ['ab', 100, 1],
    ['ab', 20, 4],
    ['ba', 100, 4],
    ['ba', 1000, 1],
  ])('when the link opens within %s, printed every %d ms, from pass %d on', (ids, passMs, from) => {
    const [first, second] = ids;
    const recorder = connected().chunk(0, { [second]: [0] });
    range(1, 50).forEach((pass) => recorder.chunk(passMs, { [first]: [pass], [second]: [pass] }));
    expect(pairsOf(recorder).slice(from - 50)).toEqual(fullRows(from, 50));
  });

  test.each(['ab', 'ba'])('when only every fifth pass of %s has b', ([first, second]) => {
    const recorder = connected();
    const passes = range(30).map((pass) => ({ a: [pass], b: pass % 5 === 4 ? [pass] : [] }));
    passes.forEach((pass) => recorder.chunk(50, { [first]: pass[first], [second]: pass[second] }));
    expect(pairsOf(recorder)).toEqual(passes.map(({ a, b }) => `${a},${b}`));
  });

  test('after a line is lost', () => {
    const lines = range(4).flatMap((pass) => [
      ['a', pass],
      ['b', pass],
    ]);
    lines.splice(2, 1);
    expect(pairsOf(new Recorder().lines(0, lines))).toEqual(['0,0', ',1', '2,2', '3,3']);
  });

  test('when a slow sensor is read between them', () => {
    const recorder = new Recorder();
    range(5).forEach((pass) => recorder.chunk(2000, { a: [pass] }).chunk(250, { b: [pass] }));
    expect(pairsOf(recorder)).toEqual(fullRows(5));
  });
});

test('readings that are printed over 500 ms apart keep their own rows', () => {
  const recorder = new Recorder();
  range(3).forEach((pass) => recorder.chunk(600, { a: [pass] }).chunk(600, { b: [pass] }));
  expect(pairsOf(recorder)).toEqual(['0,', ',0', '1,', ',1', '2,', ',2']);
});

test('one line is one row, unless it repeats an id', () => {
  const recorder = new Recorder();
  const line = (...pairs) => pairs.map((pair) => ({ id: pair[0], value: Number(pair[1]) }));
  recorder.store.addChunk([line('b0'), line('a1', 'b1'), line('a2', 'a3')], recorder.now, false);
  expect(pairsOf(recorder)).toEqual([',0', '1,1', '2,', '3,']);
});
