import { array, assert, constantFrom, integer, property, record } from 'fast-check';

import { ITEM_TYPES, minSizeOf, newItem } from '../../components/items/registry';
import { emptyPanel } from '../../core/panel/create';
import { exportPanel, parsePanel } from '../../core/panel/file';
import { canvasOf, keepInside, overlaps } from '../../core/panel/geometry';
import { moved, resized } from '../../core/panel/grid';
import { idsUsedBy } from '../../core/panel/ids';
import { findPlace, refit } from '../../core/panel/placement';

const SEEDED = { seed: 7, numRuns: 60 };
const side = integer({ min: 240, max: 1300 });
const canvases = record({ w: side, h: side });
const types = array(constantFrom(...ITEM_TYPES), { minLength: 1, maxLength: 30, size: 'max' });
const distance = integer({ min: -1500, max: 1500 });

function built(canvas, typesToAdd) {
  const panel = emptyPanel('panel', 'Car', 'portrait', canvas);
  for (const type of typesToAdd) {
    const item = newItem(type, `item-${panel.items.length}`, panel);
    panel.items.push({ ...item, ...findPlace(item, minSizeOf(item), panel.items, canvas) });
  }
  return panel;
}

const expectToImport = (panel) =>
  expect(parsePanel(exportPanel(panel).text)).toEqual({ ok: true, panel });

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

it('keeps every item on a canvas that is turned', () => {
  assert(
    property(canvases, canvases, types, (from, to, typesToAdd) => {
      const panel = built(from, typesToAdd);
      const items = refit(panel.items, canvasOf(panel), to, minSizeOf);
      expect(items.map(({ id }) => id)).toEqual(panel.items.map(({ id }) => id));
      expectToImport({ ...panel, canvasWidth: to.w, canvasHeight: to.h, items });
    }),
    SEEDED,
  );
});
