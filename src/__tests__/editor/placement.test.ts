import { array, assert, constantFrom, integer, property, record } from 'fast-check';

import { ITEM_TEMPLATES, ITEM_TYPES, newItem, newItemFrom } from '../../components/items/registry';
import { emptyPanel } from '../../core/panel/create';
import { exportPanel, parsePanel } from '../../core/panel/file';
import { canvasOf, keepInside, overlaps } from '../../core/panel/geometry';
import { moved, resized } from '../../core/panel/grid';
import { idsUsedBy } from '../../core/panel/ids';
import { rearranged, turned } from '../../core/panel/layout';
import { placeCopy } from '../../core/panel/placement';
import { minSizeOf } from '../../core/panel/sizes';
import { countTinyItems, enlargeTinyItems } from '../../core/panel/tinyItems';

const SEEDED = { seed: 7, numRuns: 60 };
const side = integer({ min: 240, max: 1300 });
const canvases = record({ w: side, h: side });
const types = array(constantFrom(...ITEM_TYPES), { minLength: 1, maxLength: 30, size: 'max' });
const distance = integer({ min: -1500, max: 1500 });

function built(canvas, typesToAdd) {
  const panel = emptyPanel('panel', 'Car', 'portrait', canvas);
  for (const type of typesToAdd) {
    panel.items.push(newItem(type, `item-${panel.items.length}`, panel));
  }
  return panel;
}

const expectToImport = (panel) =>
  expect(parsePanel(exportPanel(panel).text)).toMatchObject({ ok: true, panel });

function hasRoom(size, taken, canvas) {
  for (let y = 8; y + size.h <= canvas.h; y += 8) {
    for (let x = 8; x + size.w <= canvas.w; x += 8) {
      if (!taken.some((rect) => overlaps({ x, y, ...size }, rect, 8))) return true;
    }
  }
  return false;
}

it('puts a new item in free space whenever there is any, under ids of its own', () => {
  assert(
    property(canvases, types, (canvas, typesToAdd) => {
      const panel = built(canvas, typesToAdd);
      const [last, others] = [panel.items.at(-1), panel.items.slice(0, -1)];
      const covers = others.some((other) => overlaps(last, other));
      expect(covers && hasRoom(minSizeOf(last), others, canvas)).toBe(false);
      expect([...idsUsedBy([last])].filter((id) => idsUsedBy(others).has(id))).toEqual([]);
      expectToImport(panel);
    }),
    SEEDED,
  );
});

it('keeps a dragged item on the grid, inside, and no smaller than its minimum', () => {
  assert(
    property(canvases, types, record({ x: distance, y: distance }), (canvas, [type], travel) => {
      const [item] = built(canvas, [type]).items;
      const least = minSizeOf(item);
      for (const rect of [moved(item, travel, canvas), resized(item, travel, canvas, least)]) {
        expect(Object.values(rect).filter((edge) => edge % 8 !== 0)).toEqual([]);
        expect(keepInside(rect, canvas)).toEqual(rect);
        expect(rect.w >= least.w && rect.h >= least.h).toBe(true);
      }
    }),
    SEEDED,
  );
});

const sizeOf = ({ w, h }) => ({ w, h });
const overlapping = (items) => items.filter((a) => items.some((b) => a !== b && overlaps(a, b)));
const arrangementOf = (items) =>
  items.map((item) => ({ ...item, x: item.x - items[0].x, y: item.y - items[0].y }));
const PHONE = { portrait: { w: 412, h: 859 }, landscape: { w: 915, h: 356 } };
const onPhone = (orientation) => PHONE[orientation];

it.each([
  [360, 700],
  [393, 760],
  [412, 859],
])('lines the eight types up in full rows on a canvas of %i×%i', (w, h) => {
  const { items } = built({ w, h }, ITEM_TYPES);
  const plot = items.find(({ type }) => type === 'plot');
  for (const { y } of items) {
    const row = items.filter((item) => item.y === y);
    expect(Math.min(...row.map((item) => item.x))).toBe(plot.x);
    expect(Math.max(...row.map((item) => item.x + item.w))).toBe(plot.x + plot.w);
    expect(new Set(row.map((item) => item.h)).size).toBe(1);
  }
  expect(plot.w).toBeGreaterThan(0.9 * w);
  expect(plot.h).toBeGreaterThanOrEqual(224);
});

it.each([1, 2])('keeps new controls off each other when %i plots fill the canvas', (plots) => {
  const panel = built({ w: 360, h: 584 }, Array(plots).fill('plot'));
  const pitch = 576 / plots;
  panel.items.forEach((plot, row) => Object.assign(plot, { y: 8 + row * pitch, h: pitch - 8 }));
  for (const type of ['button', 'slider', 'joystick', 'button', 'button', 'button']) {
    panel.items.push(newItem(type, `item-${panel.items.length}`, panel));
  }
  expect(overlapping(panel.items.slice(plots))).toEqual([]);
  expectToImport(panel);
});

it('adds any number of ready-made switches and Stop buttons', () => {
  const panel = built(PHONE.portrait, []);
  for (const template of [...ITEM_TEMPLATES.slice(8), ...ITEM_TEMPLATES.slice(8)]) {
    panel.items.push(newItemFrom(template, `item-${panel.items.length}`, panel));
  }
  expect(panel.items.map(({ props }) => props)).toMatchObject([
    { mode: 'switch', pressMsg: 'sw1 1', releaseMsg: 'sw1 0', followDevice: true },
    { mode: 'stop', pressMsg: 'stop' },
    { mode: 'switch', pressMsg: 'sw2 1', releaseMsg: 'sw2 0' },
    { mode: 'stop', pressMsg: 'stop' },
  ]);
});

it('gives a copy the full size of its original, in free space whenever there is any', () => {
  assert(
    property(canvases, types, (canvas, typesToAdd) => {
      const { items } = built(canvas, typesToAdd);
      const copy = placeCopy(items[0], items, canvas);
      expect(sizeOf(copy)).toEqual(sizeOf(items[0]));
      expect(keepInside(copy, canvas)).toEqual(copy);
      const covers = items.some((item) => overlaps(copy, item));
      expect(covers && hasRoom(sizeOf(copy), items, canvas)).toBe(false);
    }),
    SEEDED,
  );
});

it('keeps the arrangement of a canvas that is turned, and turned back', () => {
  assert(
    property(canvases, canvases, types, (portrait, landscape, typesToAdd) => {
      const screenIn = (orientation) => ({ portrait, landscape })[orientation];
      const panel = built(portrait, typesToAdd);
      const once = turned(panel, 'landscape', screenIn);
      for (const layout of [once, turned(once, 'portrait', screenIn)]) {
        expect(arrangementOf(layout.items)).toEqual(arrangementOf(panel.items));
        expectToImport({ ...panel, ...layout });
      }
    }),
    SEEDED,
  );
});

it('rearranges 100 turned items at their own sizes, larger on the screen and with none covered', () => {
  const hundred = Array.from({ length: 100 }, (_, index) => ITEM_TYPES[index % 8]);
  const panel = built({ w: 1236, h: 3600 }, hundred);
  const kept = turned(panel, 'landscape', onPhone);
  const packed = rearranged(kept, PHONE.landscape);
  for (const layout of [kept, packed]) {
    expect(overlapping(layout.items)).toEqual([]);
    expect(layout.items.map(sizeOf)).toEqual(panel.items.map(sizeOf));
    expectToImport({ ...panel, ...layout });
  }
  expect(packed.canvasWidth).toBeLessThan(kept.canvasWidth / 2);
});

it('offers no rearranging when the items already have their full size', () => {
  const kept = turned(built(PHONE.portrait, ['button', 'slider']), 'landscape', onPhone);
  expect(canvasOf(kept)).toEqual(PHONE.landscape);
  expect(rearranged(kept, PHONE.landscape)).toBeNull();
});

it('enlarges tiny items without covering or changing another', () => {
  const panel = built(PHONE.portrait, ['button', 'led', 'joystick', 'plot']);
  panel.items = panel.items.map((item, index) =>
    index === 0 ? item : { ...item, x: 140 + 10 * index, y: 8, w: 8, h: 8 },
  );
  const enlarged = enlargeTinyItems(panel);
  expect([panel, enlarged].map(countTinyItems)).toEqual([3, 0]);
  expect(enlarged.items[0]).toBe(panel.items[0]);
  expect(overlapping(enlarged.items)).toEqual([]);
});
