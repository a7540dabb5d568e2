import * as fc from 'fast-check';

import { layOutCaption } from '../../components/items/parts/layout';
import { textWidth } from '../../core/panel/fitText';
import { fitHeading, layOutCard } from '../../core/plot/cardLayout';
import { fitLegend, splitCell } from '../../core/plot/legendLayout';
import { compileReadout } from '../../core/plot/readouts';
import { holds, textOf } from '../core/support/holds';
import { plotItem } from './support/Recorder';

const between = (min, max) => fc.integer({ min, max });
const plotOf = (listenIds, card) =>
  plotItem({ listenIds, lineColors: listenIds.map(() => '#000000') }, card);
const readoutOf = (template, value) => compileReadout(template)({ value, stale: false });
const overlap = (a, b) =>
  Math.min(a.x + a.w - b.x, b.x + b.w - a.x, a.y + a.h - b.y, b.y + b.h - a.y) > 0.01;

test.each([
  [280, 192, 'pause expand legend timed labelled'],
  [200, 128, 'expand legend labelled'],
  [160, 96, 'expand labelled'],
  [96, 64, ''],
])('a card of %d by %d keeps: %s', (w, h, kept) => {
  const { buttons, legend, timed, labelled } = layOutCard(plotItem({}, { w, h, label: 'Air' }));
  const { pause, expand } = buttons;
  const parts = { pause, expand, legend: legend.length, timed, labelled };
  expect(
    Object.keys(parts)
      .filter((name) => parts[name])
      .join(' '),
  ).toBe(kept);
});

test('the parts of any card stay inside it and apart, and leave room for the lines', () => {
  const ids = fc.uniqueArray(fc.stringMatching(/^\w{1,16}$/), { minLength: 1, maxLength: 4 });
  const cards = fc.record({
    w: fc.oneof(between(96, 320), between(96, 1200)),
    h: fc.oneof(between(64, 200), between(64, 800)),
    textSize: between(8, 48),
    label: textOf(['Wheel', 'i', ' ', '\n'], 12),
  });
  holds(400, cards, ids, (card, listenIds) => {
    const { heading, chart, legend } = layOutCard(plotOf(listenIds, card));
    const { label, readout } = heading;
    const entries = legend.flatMap(({ swatch, text }) => [swatch, text]);
    const parts = [label.rect, readout.rect, chart, ...entries];
    const outside = ({ x, y, w, h }) => Math.min(x, y, w, h, card.w - x - w, card.h - y - h) < 0;
    expect(parts.filter(outside)).toEqual([]);
    expect(parts.filter((a) => parts.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    expect(chart.h).toBeGreaterThan(card.h / 4);
  });
});

test.each([
  [96, 'Speed', '{v} rpm', '-1517.25 rpm', false],
  [96, '', 'Left motor speed {v} rpm', '-1517.25 rpm', false],
  [96, 'Speed', '{v} revolutions a minute', '-1517.25', false],
  [280, 'Speed', '{v} rpm', '-1517.25 rpm', true],
])('a card %d wide with the label %j shows %j as %s', (w, label, template, text, keepsLabel) => {
  const readout = readoutOf(template, -1517.25);
  const { heading } = layOutCard(plotOf(['a'], { w, h: 64, label }));
  const widths = {
    full: readout.full.width,
    withUnit: readout.withUnit.width,
    number: readout.number.width,
  };
  const fit = fitHeading(heading, widths);
  expect([readout[fit.wording].text, fit.label !== null]).toEqual([text, keepsLabel]);
  expect(fit.readout.size).toBeGreaterThanOrEqual(12);
  expect(textWidth(text, fit.readout.size)).toBeLessThanOrEqual(fit.readout.rect.w);
});

test.each([
  [280, 160, 'temperature1 temperature2 temperature3 temperature4'],
  [280, 128, 'temperature1 temperature2 temperature3 temperature4'],
  [200, 160, 'left_motor_1 left_motor_2 left_wheel_1 left_wheel_2'],
  [200, 160, 'motor_1_current motor_2_current motor_1_currents'],
])('a card of %d by %d tells %s apart in one size', (w, h, text) => {
  const ids = text.split(' ');
  const { legend } = layOutCard(plotOf(ids, { w, h }));
  const { size, names } = fitLegend(
    ids,
    ids.map(() => readoutOf('', 21.5)),
    legend[0].text.w,
  );
  expect(new Set(names).size).toBe(ids.length);
  names.forEach((name, at) =>
    expect(splitCell(legend[at], name, size).value.w).toBeGreaterThanOrEqual(0),
  );
});

test('a readout takes the whole width of a card that has no room for its label', () => {
  const item = { w: 104, h: 48, label: 'Speed', textSize: 14 };
  const { label, readout, body } = layOutCaption(item, '-1517.25 rpm', 16);
  expect([label.rect.w, readout.rect.w]).toEqual([0, body.w]);
});
