import * as fc from 'fast-check';

import { receiveSettings } from '../../core/panel/receiveSettings';
import { LinePattern, patternError } from '../../core/protocol/linePattern';
import { parseLine } from '../../core/protocol/parseLine';
import { toBytes } from '../../core/protocol/utf8';
import { matching } from '../cases/line-patterns.json';
import { holds, textOf } from './support/holds';
import { Listener } from './support/receiving';

beforeEach(() => jest.useFakeTimers());

const asObject = (pairs) =>
  Object.fromEntries(pairs.map(([id, value]) => [id, Number.isNaN(value) ? 'failed' : value]));

const read = (line, ...patterns) =>
  parseLine(
    line,
    patterns.map((source) => new LinePattern(source)),
  ).readings.map(({ id, value }) => [id, value]);

test.each(matching.filter(({ invalid }) => !invalid))(
  '$pattern reads "$line", wherever it is cut',
  ({ pattern, line, readings }) => {
    const bytes = toBytes(`${line}\r\n`);
    for (let at = 0; at < bytes.length; at += 1) {
      const listener = new Listener({ linePatterns: [pattern] });
      expect(asObject(listener.pushBytes(bytes.slice(0, at), bytes.slice(at)).taken)).toEqual(
        readings,
      );
    }
  },
);

test.each(matching.filter(({ invalid }) => invalid))('$pattern is refused', ({ pattern }) => {
  expect(receiveSettings.linePatterns.safeParse([pattern]).success).toBe(false);
});

test.each([
  ['', 'needs an id in braces where the number is, such as {temp}'],
  ['T: {air temp}', 'has {air temp}, but an id is 1 to 16 letters, digits or _'],
  ['{a},{a}', 'has {a} twice'],
  ['{a}{b}', 'needs a space or other text between the ids in {a}{b}'],
  ['T:\n\n{t}', 'must be one or two lines, neither empty'],
])('the error for %j names its cause', (pattern, error) => {
  expect(patternError(pattern)).toBe(error);
});

test('an interface holds at most 50 patterns, and a line end of at most 8 characters', () => {
  const { linePatterns, lineEnd } = receiveSettings;
  const accepts = (schema) => (value) => schema.safeParse(value).success;
  expect([50, 51].map((count) => Array(count).fill('{a}')).map(accepts(linePatterns))).toEqual([
    true,
    false,
  ]);
  expect(['<ending>', '<endings>', '', '\n', '.'].filter(accepts(lineEnd))).toEqual(['<ending>']);
});

test.each([
  ['A1 {v}', 'A15', {}],
  ['A1 {v}', 'A1.5', {}],
  ['A1{v}', 'A1  5', { v: 5 }],
  ['{v}5', '15', {}],
  ['{v}.5', '1.5', {}],
  ['{v}e3', '1e3', {}],
  ['{*}{n} ms', 'took -12.5e1 ms', { n: -125 }],
  ['{*}{n}', 'version 1.2.3', {}],
  ['{*}1: {v}', 'ch11: 5', {}],
  ['{*}.{v}', 'x=1.5', {}],
  ['{*}{n}{*}', 'info: 5 volts', { n: 5 }],
  ['T={t}{*}', 'T=0x1F', {}],
  ['T={t}C', 'T=nanC', { t: 'failed' }],
  ['T={t}', 'T=1e999', {}],
  ['It is {d}.', 'It is 25.', { d: 25 }],
  ['Wait...{n}', 'Wait...25', { n: 25 }],
  ['{{x},{y}}', '{512,-3}', { x: 512, y: -3 }],
  ['温度{t}℃', '温度 21.5 ℃', { t: 21.5 }],
])('%s takes whole numbers from "%s"', (pattern, line, readings) => {
  expect(asObject(read(line, pattern))).toEqual(readings);
});

test('each matching pattern gives its readings, and only an unmatched line is an id and a number', () => {
  const patterns = ['a={a}{*}', '{*}b={b}', 'a={a} b={c}', 'volts {v}'];
  expect(read('a=1 b=2', ...patterns).flat()).toEqual(['a', 1, 'b', 2, 'c', 2]);
  expect(read('volts 7', ...patterns)).toEqual([['v', 7]]);
  expect(read('amps 2', ...patterns)).toEqual([['amps', 2]]);
});

test('a pattern of two lines reads a value that is printed under its label', () => {
  const listener = new Listener({ linePatterns: ['Temp: \n{t}', 'Hum:\n{h}'] });
  expect(listener.push('Temp:\r\n21\r\nHum: \r\n40\r\n55\r\n').taken.flat()).toEqual([
    't',
    21,
    'h',
    40,
  ]);
});

test('a line that is printed from a pattern gives its numbers back', () => {
  const field = fc.tuple(
    fc.stringMatching(/^[A-DF-Z]{0,3}[,:=|(*[$^\\] ?$/),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );
  holds(500, fc.array(field, { minLength: 1, maxLength: 6 }), (fields) => {
    const pattern = fields.map(([text], index) => `${text}{v${index}}`).join('');
    const line = fields.map(([text, value]) => text + value).join('');
    expect(read(line, pattern)).toEqual(fields.map(([, value], index) => [`v${index}`, value + 0]));
  });
});

test('no pattern throws, or reads a part of a number', () => {
  const pattern = textOf([...'1, \\[({}\n', '{*}', '{*}', '{a}', '{b}'], 5);
  holds(10_000, pattern, textOf([...'1123, (\\'], 6), (source, line) => {
    if (patternError(source)) return;
    const numbers = (line.match(/\d+/g) ?? []).map(Number);
    for (const [, value] of read(line, source)) expect(numbers).toContain(value);
  });
});

// A matcher that backtracks across wildcards or numbers would not finish any of these.
test.each([
  [(n) => `{*}{v${n}}`, '1 '],
  [(n) => `{*}1{*} {v${n}}`, '1 '],
  [(n) => `{v${n}} `, '111 '],
  [(n) => `{v${n}}.`, '1..'],
  [(n) => `{v${n}}e`, '1e1e'],
  [(n) => `{v${n}} `, '1'],
])('the repetitive pattern %# fails on a long line', (part, piece) => {
  const pattern = `{*}${Array.from({ length: 60 }, (_, n) => part(n)).join('')}!`;
  expect(read(`!${piece.repeat(256)}`.slice(0, 256), pattern)).toEqual([]);
});
