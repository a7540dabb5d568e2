import * as fc from 'fast-check';

import { layOutCard } from '../../core/plot/cardLayout';
import { holds, textOf } from '../core/support/holds';
import { itemLike } from '../support/everyItem';

const between = (min, max) => fc.integer({ min, max });
const overlap = (a, b) =>
  Math.min(a.x + a.w - b.x, b.x + b.w - a.x, a.y + a.h - b.y, b.y + b.h - a.y) > 0.01;

test.each([
  [280, 192, 'pause expand legend timed labelled'],
  [200, 128, 'expand legend labelled'],
  [160, 96, 'expand labelled'],
  [96, 64, ''],
])('a card of %d by %d keeps: %s', (w, h, kept) => {
  const { buttons, legend, timed, labelled } = layOutCard(itemLike('plot', { w, h, label: 'Air' }));
  const { pause, expand } = buttons;
  const parts = { pause, expand, legend: legend.length, timed, labelled };
  expect(
    Object.keys(parts)
      .filter((name) => parts[name])
      .join(' '),
  ).toBe(kept);
});

test('the parts of any card stay inside it and apart, and leave room for the lines', () => {
  const ids = fc.array(fc.stringMatching(/^\w{1,16}$/), { minLength: 1, maxLength: 4 });
  const cards = fc.record({
    w: fc.oneof(between(96, 320), between(96, 1200)),
    h: fc.oneof(between(64, 200), between(64, 800)),
    textSize: between(8, 48),
    label: textOf(['Wheel', 'i', ' ', '\n'], 12),
    props: fc.record({ listenIds: ids }),
  });
  holds(400, cards, (card) => {
    const { label, readout, chart, legend } = layOutCard(itemLike('plot', card));
    const entries = legend.flatMap(({ swatch, name, value }) => [swatch, name, value ?? []].flat());
    const parts = [label.rect, readout.rect, chart, ...entries];
    const outside = ({ x, y, w, h }) => Math.min(x, y, w, h, card.w - x - w, card.h - y - h) < 0;
    expect(parts.filter(outside)).toEqual([]);
    expect(parts.filter((a) => parts.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    expect(chart.h).toBeGreaterThan(card.h / 4);
  });
});
