import * as fc from 'fast-check';

import { LineFramer } from '../../core/protocol/LineFramer';
import { lineEndFromText, lineEndText, logTextOf, remarkOn } from '../../core/protocol/trafficText';
import { toBytes } from '../../core/protocol/utf8';
import { cases } from '../cases/incoming.json';
import { holds, textOf } from './support/holds';
import { ledFor, Listener, sampleItem } from './support/receiving';

beforeEach(() => jest.useFakeTimers());

const listening = (settings) => new Listener({ items: [ledFor('t')], ...settings });

function receive(...chunks) {
  const { receiver, traffic, taken } = listening().pushBytes(...chunks);
  return { receiver, traffic, taken, readings: taken.filter(([, value]) => !Number.isNaN(value)) };
}

const everySplitOf = (bytes) => [
  [...bytes],
  ...[...bytes].map((_, at) => [bytes.slice(0, at), bytes.slice(at)]),
];

const logOf = ({ traffic }, filter) => traffic.lines(filter).map(logTextOf);

test.each(cases)('$why, however it is split', ({ chunks, readings, ignored }) => {
  const text = chunks.join('');
  for (const split of [chunks, ...everySplitOf(text)]) {
    const result = receive(...split);
    expect([result.readings, result.traffic.ignored]).toEqual([readings, ignored]);
    expect(result.traffic.bytesIn).toBe(text.length);
  }
});

test.each(['', ';', '<>'])(
  'the framer agrees with splitting the whole stream at "%s"',
  (lineEnd) => {
    const pieces = [...'\r\na \0;<>', '<>', 'b'.repeat(127), 'c'.repeat(128)];
    holds(500, fc.array(textOf(pieces, 6)), (chunks) => {
      const framer = new LineFramer();
      framer.setLineEnd(lineEnd);
      const seen = [...chunks, '\n'].flatMap((chunk) => framer.push(chunk));
      const whole = lineEnd ? chunks.join('').replaceAll(lineEnd, '\n') : chunks.join('');
      const lines = whole.match(/[^\r\n\0][^\r\n]*/g) ?? [];
      const unlessOverlong = (line) => (line.length > 256 ? null : line);
      expect(seen.filter(Boolean).map(unlessOverlong)).toEqual(lines.map(unlessOverlong));
    });
  },
);

test('the framer keeps only the end of a line that never ends', () => {
  const framer = new LineFramer();
  for (let count = 0; count < 100; count += 1) framer.push('x'.repeat(1000));
  expect(framer.pending).toHaveLength(1024);
});

test('any id and number are read back, however they are padded', () => {
  const id = fc.stringMatching(/^\w{1,16}$/);
  const number = fc.double({ noNaN: true, noDefaultInfinity: true });
  const pad = textOf([' ', '\t', '\0'], 3);
  holds(300, id, number, pad, pad, pad, (id, number, before, between, after) => {
    const { readings } = receive(`${before}${id}${between || ' '}${number}${after}\r\n`);
    expect(readings).toEqual([[id, number + 0]]);
  });
});

test('any other line gives no reading, and is counted', () => {
  holds(2000, textOf([...'tt  \t0123.+-eEx,\xa0\xff'], 6), fc.boolean(), (tail, named) => {
    const line = named ? `t ${tail}` : tail;
    const [id, value = '', ...more] = line.split(/[ \t]+/).filter(Boolean);
    const isNumber = /^[\d.+eE-]+$/.test(value) && Number.isFinite(Number(value));
    const valid = isNumber && /^\w+$/.test(id) && more.length === 0;
    const { readings, traffic } = receive(`${line}\n`);
    expect(readings).toEqual(valid ? [[id, Number(value) + 0]] : []);
    expect(traffic.ignored).toBe(id && !valid ? 1 : 0);
  });
});

test.each(['nan', 'NaN', '-nan', 'inf', '-INF', 'ovf', '?'])('%s is a failed reading', (word) => {
  const { taken, traffic } = receive(`Temp ${word}\n`);
  expect([taken, traffic.ignored]).toEqual([[['Temp', NaN]], 1]);
});

test.each([16, 512])('a sketch that writes its whole buffer of %i bytes is read', (size) => {
  const bytes = ['t 21\n', 't 22\n'].map((line) => line.padEnd(size, '\0')).join('');
  for (const split of everySplitOf(bytes)) {
    const { readings, traffic } = receive(...split);
    expect([readings.flat(), traffic.ignored]).toEqual([['t', 21, 't', 22], 0]);
  }
});

test('a line also ends at the interface’s line end, wherever its bytes are cut', () => {
  for (const split of everySplitOf(toBytes('t 1°Ct 2\r\nt 3°Ct 4'))) {
    const { taken } = listening({ lineEnd: '°C' }).pushBytes(...split);
    expect(taken.flat()).toEqual(['t', 1, 't', 2, 't', 3]);
  }
});

test('a half line is forgotten when the link ends', () => {
  const listener = listening().push('t 3');
  listener.receiver.linkEnded();
  listener.receiver.linkOpened(0);
  expect(listener.push('1\nt 5\n').taken).toEqual([['t', 5]]);
});

describe('a link’s first line', () => {
  const items = [ledFor('d'), ledFor('speed')];
  test.each([
    ['d 870', [], 100, false],
    ['d 870', [], 101, true],
    ['speed 870', [], 0, true],
    ['31,5', ['{a},{b}'], 0, false],
    ['31,5', ['{a},{b}'], 101, true],
    ['50 ms', ['{*} {n} ms'], 0, false],
    ['Temp: 9', ['Temp: {t}'], 0, true],
    ['Temp: 9', ['Temp: {t}', 'Max Temp: {max}'], 0, false],
    ['h=9', ['h={height}', 't={t} h={humidity}'], 0, false],
  ])('%s, with patterns %j and begun after %i ms, is read: %s', (line, linePatterns, at, read) => {
    const listener = new Listener({ items, linePatterns });
    listener.receiver.push(line[0], at);
    listener.push(`${line.slice(1)}\n`);
    expect([listener.taken.length > 0, listener.traffic.ignored]).toEqual([read, 0]);
    expect(listener.push(`${line}\n`).traffic.lines().at(-1).kind).not.toBe('skipped');
  });

  test('is whole if a line ending came before it', () => {
    const listener = new Listener({ items });
    listener.receiver.push('\nd 870\n', 0);
    expect(listener.taken).toEqual([['d', 870]]);
  });
});

test('each complete line is given to listeners as text, with its readings', () => {
  const listener = listening();
  const lines = [];
  listener.receiver.onLine(({ text, readings }) => lines.push([text, readings]));
  listener.push(' Свет вкл\0\r\n\r\nsp 40\r\nhalf');
  expect(lines).toEqual([
    ['Свет вкл', []],
    ['sp 40', [{ id: 'sp', value: 40 }]],
  ]);
});

test('a report of a control that stays where it is put is neither ignored nor offered', () => {
  const items = [
    sampleItem('slider', { sendId: 'kp', autoReturn: false, followDevice: true }),
    sampleItem('slider', { sendId: 'ki', autoReturn: false, followDevice: false }),
    sampleItem('button', { mode: 'switch', pressMsg: 'pump 1', releaseMsg: 'pump 0' }),
    sampleItem('button', { mode: 'switch', pressMsg: 'LED1ON', releaseMsg: 'w' }),
  ];
  const { traffic, receiver } = new Listener({ items }).push('kp 1\nki 2\npump 1\nLED1ON\nw\n');
  expect([traffic.unusedIds.size, traffic.ignored]).toEqual([0, 0]);
  expect(receiver.unshownNumbers.state.get()).toBe('none');
});

describe('the traffic log', () => {
  test.each([
    ['t 1', null],
    ['other 1', 'No item listens for this id'],
    ['t nan', 'The sensor’s reading failed'],
    ['Ready', null],
    ['2) Go back', null],
    ['temp = 21', 'Needs a line pattern'],
    ['Температура 21.5', 'Needs a line pattern'],
    ['温度 21.5', 'Needs a line pattern'],
    ['t 21 °C', 'Needs a line pattern'],
    ['t 23,5', 'Ignored: needs a decimal point or a line pattern'],
    ['t 1e999', 'Ignored: the number is too large'],
  ])('shows and explains %s', (line, remark) => {
    const listener = listening().push(`${line}\n`);
    expect(logOf(listener)).toEqual([line]);
    expect(listener.traffic.lines().map(remarkOn)).toEqual([remark]);
    expect(listener.receiver.hint(5000)).toBeNull();
  });

  test.each([
    ['\xf8\x80\0\xf8', 'F8 80 00 F8', 'Ignored: not text'],
    ['Temp 21 \xdfC', 'Temp 21 \\xdfC', 'Needs a line pattern'],
    ['t'.repeat(257), 't'.repeat(48), 'Ignored: longer than 256 bytes'],
  ])('shows and explains the bytes of line %#', (bytes, text, remark) => {
    const result = receive(`${bytes}\n`);
    expect([logOf(result), result.traffic.lines().map(remarkOn)]).toEqual([[text], [remark]]);
  });

  test('keeps the last 200 lines of both directions, and only a few unused ids', () => {
    const result = receive(...Array.from({ length: 500 }, (_, n) => `other${n} 1\n`));
    result.traffic.recordWrite('\nx 0\ny 0\n', 1000);
    const texts = logOf(result);
    expect(texts).toHaveLength(200);
    expect([texts[0], ...texts.slice(-3)]).toEqual(['other302 1', 'other499 1', 'x 0', 'y 0']);
    expect(result.traffic.unusedIds.size).toBe(12);
    expect(result.traffic).toMatchObject({ ignored: 0, bytesOut: 9 });
  });

  test.each([
    ['\xf1\x0a\x00', 'F1 0A 00'],
    ['\xf1\x0a', 'F1 0A'],
    ['S\x00', '53 00'],
    ['\x00', '00'],
  ])('shows every byte of raw message %#', (bytes, text) => {
    const listener = listening();
    listener.traffic.recordWrite(bytes, 0);
    expect(logOf(listener)).toEqual([text]);
  });

  test('leaves out the stops of the interface that was open before', () => {
    const listener = listening().push('t 1\n');
    listener.receiver.reset();
    listener.traffic.recordWrite('\nth 0\n', 0);
    expect([logOf(listener), listener.traffic.bytesOut]).toEqual([[], 0]);
  });

  test('keeps a menu and a typed command under Text while readings and moves flood it', () => {
    const listener = listening();
    listener.traffic.recordTyped('help', 0);
    listener.push('1) Calibrate\nError 5\n');
    for (let n = 0; n < 2000; n += 1) {
      listener.push(`t ${n}\nunlisted ${n}\nx=${n},y=2\nSensor failed\n`);
      listener.traffic.recordWrite(`sp ${n}\n`, 0);
    }
    expect(logOf(listener, 'text')).toEqual([
      'help',
      '1) Calibrate',
      'Error 5',
      'x=0,y=2',
      'Sensor failed',
    ]);
  });

  test('shows a prompt that has no line ending, but not a line that is on its way', () => {
    const { receiver } = listening().push('t 1\nChoose> ');
    expect(receiver.unfinishedLine(1020)).toBeNull();
    expect(receiver.unfinishedLine(1200).bytes).toBe('Choose>');
  });

  test('puts a prompt before the command that answers it', () => {
    const listener = listening().push('Choose>');
    listener.traffic.recordWrite('1\n', 2000);
    listener.receiver.push('\nDone\n', 2050);
    expect(logOf(listener)).toEqual(['Choose>', '1', 'Done']);
  });

  test('takes lines out of Text once a pattern reads them', () => {
    const listener = listening().push('Ready\nT=1\nT=2\n');
    listener.confirm();
    expect(logOf(listener.push('T=3\n'), 'text')).toEqual(['Ready']);
  });

  test('remembers the last ten commands, each once', () => {
    const { traffic } = listening();
    [...'abcdefghijkc'].forEach((command) => traffic.recordTyped(command, 0));
    expect(traffic.recentCommands.join('')).toBe('ckjihgfedb');
  });
});

test.each([
  ['nothing', '', 5000, null],
  ['good lines', 't 1\r\n', 5000, null],
  ['a line on its way', 't 1\r\n1,2,3,', 1999, null],
  ['a prompt', 'Choose 1-3> ', 5000, null],
  ['a line that never ends', 't 31t 32t 33', 2000, 'line-ending'],
  ['numbers with nothing between them', '731728730729', 2000, 'line-ending'],
  ['a flood with no ending', 't 1'.repeat(100), 0, 'line-ending'],
  ['junk', '\xf8\x80\0', 0, 'baud-rate'],
  ['a flood of junk', '\xf8\x80\0'.repeat(100), 5000, 'baud-rate'],
  ['junk at power-on only', '\xf8\x80\0\nt 1\nt 2\nt 3\n', 0, null],
])('the wiring hint after %s', (_, bytes, wait, hint) => {
  expect(receive(bytes).receiver.hint(1000 + wait)).toBe(hint);
});

test.each([
  [';', ';'],
  ['\0', '\\x00'],
  [' °C', '\\x20°C'],
])('the line end %j is typed as %s', (lineEnd, text) => {
  expect([lineEndText(lineEnd), lineEndFromText(text)]).toEqual([text, lineEnd]);
});
