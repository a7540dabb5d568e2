import * as fc from 'fast-check';

import { safeFileName } from '../../core/fileName';
import { holds, textOf } from './support/holds';

test.each([
  ['Car (2)', 'Car (2).csv'],
  ['Тачка 🚗', 'Тачка 🚗.csv'],
  ['../a/b', 'a b.csv'],
  ['C:\\arm\n"v2"?', 'C arm v2.csv'],
  ['...', 'Untitled.csv'],
  ['aux', 'aux_.csv'],
  ['COM1.old', 'COM1_.old.csv'],
])('%j is saved as %j', (title, name) => {
  expect(safeFileName(title, '.csv')).toBe(name);
});

test('any title gives one visible file, whose name fits in 255 bytes and in a URI', () => {
  const awkward = textOf([...'./\\ :\0\n%a🚗', '\ud83d', '\u202e', 'nul'], 80);
  const title = fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 200, size: 'max' }));
  holds(500, title, (title) => {
    const name = safeFileName(title, '.rrui.json');
    expect(name).toMatch(/^(?![. ]|nul\.)[^/\\:*?"<>|\0-\x1f\u202e]+\.rrui\.json$/);
    expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
    expect(decodeURIComponent(encodeURIComponent(name))).toBe(name);
  });
});
