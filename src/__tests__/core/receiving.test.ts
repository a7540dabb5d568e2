import * as fc from 'fast-check';

import { LineFramer } from '../../core/protocol/LineFramer';
import { Receiver } from '../../core/protocol/Receiver';
import { remarkOn, Traffic } from '../../core/protocol/Traffic';
import { cases } from '../cases/incoming.json';
import { holds, textOf } from './support/holds';

/** Every id is listened for, but those that start with "other". */
function receive(...chunks) {
  const taken = [];
  const traffic = new Traffic();
  const add = (id, value) => /^(?!other)\w{1,16}$/.test(id) && taken.push([id, value]) > 0;
  const receiver = new Receiver({ add, commit() {}, breakLines() {} }, traffic);
  chunks.forEach((chunk) => receiver.push(chunk, 0));
  return { receiver, traffic, taken, readings: taken.filter(([, value]) => !Number.isNaN(value)) };
}

test.each(cases)('$why, however it is split', ({ chunks, readings, ignored }) => {
  const text = chunks.join('');
  const halves = [...text].map((_, at) => [text.slice(0, at), text.slice(at)]);
  for (const split of [chunks, [...text], ...halves]) {
    const result = receive(...split);
    expect([result.readings, result.traffic.ignored]).toEqual([readings, ignored]);
    expect(result.traffic.bytesIn).toBe(text.length);
  }
});

test('the framer agrees with splitting the whole stream, and holds at most 256 bytes', () => {
  const pieces = ['\r', '\n', '\r\n', 'a', ' ', '\0', 'b'.repeat(127), 'c'.repeat(128)];
  holds(500, fc.array(textOf(pieces, 6)), (chunks) => {
    const seen = [];
    const framer = new LineFramer();
    for (const chunk of [...chunks, '\n']) {
      seen.push(...framer.push(chunk).filter(Boolean));
      expect(framer.pending.length).toBeLessThanOrEqual(256);
    }
    const lines = chunks.join('').match(/[^\r\n]+/g) ?? [];
    const unlessOverlong = (line) => (line.length > 256 ? null : line);
    expect(seen.map(unlessOverlong)).toEqual(lines.map(unlessOverlong));
  });
});

test('any id and number are read back, however they are padded', () => {
  const id = fc.stringMatching(/^\w{1,16}$/);
  const number = fc.double({ noNaN: true, noDefaultInfinity: true });
  const pad = textOf([' ', '\t'], 3);
  holds(300, id, number, pad, pad, pad, (id, number, before, between, after) => {
    const { readings } = receive(`${before}${id}${between || ' '}${number}${after}\r\n`);
    expect(readings).toEqual([[id, number + 0]]);
  });
});

test('any other line gives no reading, and is counted with a reason', () => {
  holds(2000, textOf([...'tt  \t0123.+-eEx,\xa0\xff'], 6), fc.boolean(), (tail, named) => {
    const line = named ? `t ${tail}` : tail;
    const [id, value = '', ...more] = line.split(/[ \t]+/).filter(Boolean);
    const isNumber = /^[\d.+eE-]+$/.test(value) && Number.isFinite(Number(value));
    const valid = isNumber && /^\w+$/.test(id) && more.length === 0;
    const { readings, traffic } = receive(`${line}\n`);
    expect(readings).toEqual(valid ? [[id, Number(value) + 0]] : []);
    expect(traffic.ignored).toBe(id && !valid ? 1 : 0);
    expect(traffic.lines().filter(remarkOn)).toHaveLength(traffic.ignored);
  });
});

test.each(['nan', 'NaN', '-nan', 'inf', '-INF', 'ovf', '?'])('%s is a failed reading', (word) => {
  const { taken, traffic } = receive(`Temp ${word}\n`);
  expect([taken, traffic.ignored]).toEqual([[['Temp', NaN]], 1]);
});

describe('the traffic log', () => {
  test.each([
    ['t 1', null],
    ['other 1', 'No item listens for this id'],
    ['t nan', 'Ignored: the sensor’s reading failed'],
    ['garbage', 'Ignored: needs an id, a space and a number'],
    ['temp: 21', 'Ignored: an id is 1 to 16 letters, digits or _'],
    ['t 23,5', 'Ignored: needs a decimal point, not a comma'],
    ['t 21 \xc2\xb0C', 'Ignored: more follows the number'],
    ['t 1e999', 'Ignored: the number is too large'],
    ['t 0x1F', 'Ignored: the value is not a number'],
    ['\xf8\x80\0\xf8', 'Ignored: not text'],
    ['t'.repeat(257), 'Ignored: longer than 256 bytes'],
  ])('explains line %#', (line, remark) => {
    expect(receive(`${line}\n`).traffic.lines().map(remarkOn)).toEqual([remark]);
  });

  test('keeps the last 200 lines of both directions, and only a few unheard ids', () => {
    const { traffic } = receive(...Array.from({ length: 500 }, (_, n) => `other${n} 1\n`));
    traffic.recordWrite('\nx 0\ny 0\n', 9, 0);
    const texts = traffic.lines().map(({ text }) => text);
    expect(texts).toHaveLength(200);
    expect([texts[0], ...texts.slice(-3)]).toEqual(['other302 1', 'other499 1', 'x 0', 'y 0']);
    expect(traffic.unheardIds.size).toBe(12);
    expect(traffic).toMatchObject({ ignored: 0, bytesOut: 9 });
  });
});

test.each([
  ['nothing', '', 5000, null],
  ['good lines', 't 1\r\n', 5000, null],
  ['a line on its way', 't 1\r\nt 2', 1999, null],
  ['a line that never ends', 't 1t 2', 2000, 'line-ending'],
  ['a flood with no ending', 't 1'.repeat(100), 0, 'line-ending'],
  ['junk', '\xf8\x80\0', 0, 'baud-rate'],
  ['a flood of junk', '\xf8\x80\0'.repeat(100), 5000, 'baud-rate'],
  ['junk at power-on only', '\xf8\x80\0\nt 1\nt 2\nt 3\n', 0, null],
])('the wiring hint after %s', (_, bytes, now, hint) => {
  expect(receive(bytes).receiver.hint(now)).toBe(hint);
});
