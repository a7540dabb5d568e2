import * as fc from 'fast-check';

import { idError } from '../../core/findReadings/confirmReadings';
import { freeCells } from '../../core/findReadings/freeCells';
import { overlaps } from '../../core/panel/geometry';
import { linesOf } from '../../core/panel/plotLines';
import { toBytes } from '../../core/protocol/utf8';
import { finding } from '../cases/line-patterns.json';
import { holds, textOf } from './support/holds';
import { ledFor, Listener, sampleItem } from './support/receiving';
import { printPass, SKETCH_OUTPUTS } from './support/sketchOutputs';

beforeEach(() => jest.useFakeTimers());

const latest = (readings) => readings.map(({ id, values }) => [id, values.at(-1)]);
const offer = ({ receiver }) => receiver.unshownNumbers.state.get();
const hearing = (text, settings) => new Listener(settings).push(text.repeat(4));
const plotsOf = ({ panel }) => panel.items.filter(({ type }) => type === 'plot');

test.each(finding)('$why', ({ once = '', repeats, readings }) => {
  const expected = readings.map(([id, value]) => [
    id ?? expect.stringMatching(/^\w{1,16}$/),
    value,
  ]);
  for (const [times, size] of [
    [4, 1],
    [5, 3],
    [9, 7],
    [200, 50],
    [200, 1e6],
  ]) {
    const chunks = toBytes(once + repeats.repeat(times)).match(new RegExp(`.{1,${size}}`, 'gs'));
    const listener = new Listener().pushBytes(...chunks);
    const found = latest(listener.find().readings);
    expect(found).toEqual(expected);

    expect(listener.confirm()).toEqual({ fed: 0, plotted: readings.length, noRoom: 0 });
    listener.push(repeats.repeat(4));
    expect([...new Map(listener.taken)]).toEqual(found);
    expect([listener.find().readings, offer(listener)]).toEqual([[], 'none']);
  }
});

test.each(Object.entries(SKETCH_OUTPUTS))('a sketch that prints %s is read', (_, template) => {
  const listener = new Listener();
  for (let pass = 0; pass < 12; pass += 1) listener.push(printPass(template, pass).text);
  expect(latest(listener.find().readings)).toEqual(printPass(template, 11).readings);
  listener.confirm();
  const later = [12, 13, 14].map((pass) => printPass(template, pass));
  later.forEach(({ text }) => listener.push(text));
  const withoutSpareIds = listener.taken.filter(([id]) => !id.startsWith('_'));
  expect(withoutSpareIds).toEqual(later.flatMap(({ readings }) => readings));
  expect([listener.find().readings, offer(listener)]).toEqual([[], 'none']);
});

test('whatever is printed, a confirmed reading gets the value that was listed for it', () => {
  const pieces = [...',,;:= \t-."{}*!°é()', '7', '42', '0.5', '1e3', 'T', 'Gap', 'cm', 'ON', 'nan'];
  holds(3000, textOf(pieces, 9), (line) => {
    const listener = hearing(`${line}\n`);
    const found = latest(listener.find().readings);
    listener.confirm();
    expect(listener.push(`${line}\n`).taken).toEqual(expect.arrayContaining(found));
  });
});

describe('what is offered', () => {
  test('a banner or a reply is listed but not ticked, and puts no mark on the chip', () => {
    const listener = new Listener().push('Ready at 9600 baud\n');
    expect(offer(listener)).toBe('once');
    listener.push('Gain set to 4\nT=1\nT=2\nGain set to 5\nT=3\nT=4\n');
    expect(listener.find().readings.map(({ recurs }) => recurs)).toEqual([false, false, true]);
    expect(offer(listener)).toBe('recurring');
  });

  test('a slow sketch’s reading stays ticked while another is one line ahead', () => {
    const { readings } = new Listener().push('T=1\nH=1\nT=2\nH=2\nT=3\n').find();
    expect(readings.map(({ recurs }) => recurs)).toEqual([true, true]);
  });

  test.each([
    't 21\n',
    '1) Start\n2) Stop\n',
    'DHT11 failed\n',
    'Water: 18,25 C\n',
    '\xf8\x80\x001\x01\n',
  ])('nothing is offered for %j', (bytes) => {
    const listener = new Listener({ items: [ledFor('t')] }).pushBytes(bytes.repeat(4));
    expect([listener.find().readings, offer(listener)]).toEqual([[], 'none']);
  });

  test('numbers with no line ending are offered once the ending is overdue', () => {
    const listener = new Listener();
    listener.receiver.push('7.2,140;'.repeat(4), performance.now());
    expect(offer(listener)).toBe('none');
    jest.advanceTimersByTime(2000);
    expect(offer(listener)).toBe('recurring');
  });

  test.each(['Cell #: 3.7 V', 'c# 3.7'])('each of 24 lines like "%s" is a reading', (line) => {
    const cells = Array.from({ length: 24 }, (_, n) => `${line.replace('#', n + 1)}\n`);
    const { readings } = hearing(cells.join('')).find();
    expect(readings.map(({ values, recurs }) => [values.at(-1), recurs])).toEqual(
      Array(24).fill([3.7, true]),
    );
  });

  test('a slow reading outlasts a flood of lines that are all different', () => {
    const listener = hearing('Tank: 40 L\n');
    for (let n = 0; n < 5000; n += 1)
      listener.push(`${n.toString(26).replace(/\d/g, (digit) => 'QRSTUVWXYZ'[digit])}\n`);
    expect(listener.receiver.recent.shapes()).toHaveLength(65);
    expect(latest(listener.find().readings)).toEqual([['Tank', 40]]);
  });

  test.each([
    ['Влажность: 48 %', 'Влажность', '%'],
    ['Temp = 21 *C', 'Temp', '°C'],
    ['Speed (km/h): 12', 'Speed', 'km/h'],
    ['Push 9.8 m/s^2', 'Push', 'm/s^2'],
  ])('%s has a name and a unit', (line, name, unit) => {
    expect(hearing(`${line}\n`).find().readings).toMatchObject([{ name, unit }]);
  });

  test.each([
    ['温度：23.3℃，湿度：43%', ['温度', '℃', '湿度', '%']],
    ['温度:23度 湿度:43%', ['温度', '度', '湿度', '%']],
    ['Сеть: 12.3 В Ток: 4 мА', ['Сеть', 'В', 'Ток', 'мА']],
    ['T: 9 C (shed)\nT: 21 C (hall)', ['T shed', 'C', 'T hall', 'C']],
    ['Gap 5 cm Angle: 90', ['Gap', 'cm', 'Angle', '']],
  ])('%s has two names and their units', (line, expected) => {
    const { readings } = hearing(`${line}\n`).find();
    expect(readings.flatMap(({ name, unit }) => [name, unit])).toEqual(expected);
  });
});

describe('Confirm', () => {
  test('feeds an item that waits for the id, capitals aside, and plots the rest', () => {
    const listener = hearing('Temp: 23.4 C Hum: 40 %\n', { items: [ledFor('temp')] });
    expect(listener.confirm()).toEqual({ fed: 1, plotted: 1, noRoom: 0 });
    expect(listener.panel.linePatterns).toEqual(['Temp: {temp} C Hum: {Hum} %']);
    expect(plotsOf(listener).map(({ props }) => props.listenIds)).toEqual([['Hum']]);
  });

  test('does not hand a measured value to a slider that has the same id', () => {
    const slider = sampleItem('slider', { sendId: 'speed', autoReturn: false, followDevice: true });
    const listener = hearing('speed=87\n', { items: [slider] });
    expect(listener.confirm()).toEqual({ fed: 0, plotted: 1, noRoom: 0 });
    expect(listener.panel.linePatterns).toEqual(['speed={speed2}']);
  });

  test('proposes the same ids again after it is undone', () => {
    const listener = hearing('Temp: 21\n');
    const before = listener.panel;
    listener.confirm();
    listener.push('Temp: 22\n').configure(before);
    expect(latest(listener.find().readings)).toEqual([['Temp', 22]]);
  });

  test('adds no pattern for an id and a number, unless the id is changed', () => {
    const listener = hearing('volts 7.4\namps 0.3\n');
    listener.confirm(([volts, amps]) => [volts, { ...amps, id: 'current' }]);
    expect(listener.panel.linePatterns).toEqual(['amps {current}']);
  });

  test('lets an unticked number feed no item, and finds it again later', () => {
    const listener = hearing('a=1,b=2\n', { items: [ledFor('b')] });
    listener.confirm(([a]) => [a]);
    expect(listener.push('a=3,b=4\n').taken.flat()).toEqual(['a', 3, 'b2', 4]);
    listener.confirm(([b]) => [{ ...b, id: 'b' }]);
    expect(
      listener
        .push('a=5,b=6\n')
        .taken.filter(([id]) => id !== 'b2')
        .flat(),
    ).toEqual(['a', 5, 'b', 6]);
  });

  test('saves no pattern that would take an item’s lines, or an error message', () => {
    const listener = hearing('12:00:01 23.4\nt 21\n', { items: [ledFor('t')] });
    listener.confirm();
    const taken = listener.push('t 22\nError 5\n13:10:00 23.5\n').taken;
    expect(taken.filter(([id]) => id[0] !== '_').flat()).toEqual([
      't',
      22,
      'Error',
      5,
      'value',
      23.5,
    ]);
  });

  test.each([
    ['Gas: 80 ppm Status: Safe', 'Gas: 900 ppm Status: LEAK!'],
    ['Soil: 8 % Dry', 'Soil: 900 % Very wet'],
    ['08.01.2027 23:59:59 80', '09.01.2027 00:00:01 900'],
    ['11:59:59 AM 80', '12:00:01 PM 900'],
  ])('keeps reading when "%s" becomes "%s"', (seen, later) => {
    const listener = hearing(`${seen}\n`);
    listener.confirm();
    expect(listener.push(`${later}\n`).taken.at(-1)).toEqual([expect.any(String), 900]);
  });

  test('tells the dash after a label from a minus sign', () => {
    const listener = hearing('X--0.5 Z-9.8\n');
    listener.confirm();
    expect(listener.push('X-0.25 Z--9.7\n').taken.flat()).toEqual(['X', 0.25, 'Z', -9.7]);
    listener.receiver.linkOpened(0);
    expect(listener.push('X-1 Z-2\n'.repeat(4)).find().readings).toEqual([]);
  });

  test('does not hand a reading with no Latin name to the plot of another', () => {
    const listener = hearing('Температура: 21\n');
    listener.confirm();
    listener.receiver.linkOpened(0);
    listener.push('Влажность: 48\n'.repeat(4));
    expect(listener.confirm()).toMatchObject({ fed: 0 });
    expect(listener.panel.linePatterns).toEqual(['Температура: {value}', 'Влажность: {value2}']);
  });

  test('never reads the tail of a message that was under way', () => {
    const listener = new Listener().push(`${'712,140;'.repeat(200)}71`);
    listener.confirm();
    expect(listener.push('3,150;').taken.map(([, value]) => value)).toEqual([713, 150]);
  });

  test('gives lines their names, units and colours, and a second axis where scales differ', () => {
    const listener = hearing('In: 21 °C, Out: 9 °C, Fan: 4500 rpm\n');
    listener.confirm();
    const [plot, ...others] = plotsOf(listener);
    expect([plot, others]).toMatchObject([
      { x: 8, y: 8, w: 384, h: 784, label: 'In, Out, Fan' },
      [],
    ]);
    expect(linesOf(plot.props)).toEqual([
      { id: 'In', name: 'In', labelExpr: '{v} °C', axis: 'left', colour: '#000001' },
      { id: 'Out', name: 'Out', labelExpr: '{v} °C', axis: 'left', colour: '#000002' },
      { id: 'Fan', name: 'Fan', labelExpr: '{v} rpm', axis: 'right', colour: '#000003' },
    ]);
  });

  test('keeps the axes of one sensor together', () => {
    const listener = hearing('ax:0.01,ay:0.02,az:9.8,gx:0,gy:250,gz:1\n');
    listener.confirm();
    const lines = plotsOf(listener).map(({ props }) =>
      linesOf(props).map(({ id, axis }) => `${id} ${axis}`),
    );
    expect(lines).toEqual([
      ['ax left', 'ay left', 'az left'],
      ['gx left', 'gy left', 'gz left'],
    ]);
  });

  test('saves the pattern and says so when there is no room', () => {
    const items = [sampleItem('joystick', {}, { x: 0, y: 0, w: 400, h: 760 })];
    const listener = hearing('T=1\n', { items });
    expect(listener.confirm()).toEqual({ fed: 0, plotted: 0, noRoom: 1 });
    expect(listener.panel).toMatchObject({
      items: [{ type: 'joystick' }],
      linePatterns: ['T={T}'],
    });
    expect(offer(listener)).toBe('recurring');
  });

  test('refuses an invalid id, and one that would mix two readings', () => {
    const findings = hearing('a=1,b=2\nt 3\nc 4\n', { items: [ledFor('t')] }).find();
    const [a, b] = findings.readings;
    const errorOf = (id) => idError({ ...a, id }, [{ ...a, id }, b], findings);
    expect(errorOf('x')).toBeUndefined();
    expect(errorOf('a b')).toMatch(/1 to 16 letters/);
    for (const id of ['b', 'c', 't']) expect(errorOf(id)).toMatch(/must differ/);
  });

  test('places plots inside the canvas, clear of every item and each other', () => {
    const side = (max) => fc.integer({ min: 8, max });
    const rects = fc.array(fc.record({ x: side(400), y: side(700), w: side(200), h: side(200) }));
    holds(300, side(20), rects, (count, taken) => {
      const cells = freeCells(count - 7, taken, { w: 412, h: 859 });
      expect(cells.length).toBeLessThanOrEqual(count - 7);
      for (const cell of cells) {
        expect([...taken, ...cells].filter((other) => overlaps(cell, other))).toEqual([cell]);
        expect([
          cell.x + cell.w <= 412,
          cell.y + cell.h <= 859,
          cell.w >= 152,
          cell.h >= 104,
        ]).not.toContain(false);
      }
    });
  });
});
