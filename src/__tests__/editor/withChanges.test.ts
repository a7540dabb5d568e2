import { withChanges } from '../../core/withChanges';

it.each([
  ['one field', { a: 1, b: 1 }, { a: NaN, b: 1 }, { a: NaN, b: 2 }, { a: 1, b: 2 }],
  ['one entry', { ids: ['a', 'b'] }, { ids: ['', 'b'] }, { ids: ['', 'c'] }, { ids: ['a', 'c'] }],
  ['a longer list', { ids: ['a'] }, { ids: ['a'] }, { ids: ['a', 'b'] }, { ids: ['a', 'b'] }],
  [
    'an option that is switched on',
    { hb: null },
    { hb: null },
    { hb: { ms: 1 } },
    { hb: { ms: 1 } },
  ],
  ['nothing for an equal copy', { hb: null }, { hb: { ms: 1 } }, { hb: { ms: 1 } }, { hb: null }],
])('carries over %s', (_name, target, before, after, expected) => {
  expect(withChanges(target, before, after)).toEqual(expected);
});
