import * as fc from 'fast-check';

import { plainDecimal } from '../../core/numbers';
import { parseTypedNumber } from '../../core/typedNumber';
import { holds, textOf } from './support/holds';

test.each([
  [' 12 ', 12],
  ['+3', 3],
  ['−0.5', -0.5],
  ['-0', 0],
  ['1.', 1],
  [',5', 0.5],
  ['1,5', 1.5],
  ['0,125', 0.125],
  ['1234,567', 1234.567],
  ['1.000', 1],
])('%j is %d', (typed, value) => {
  expect(parseTypedNumber(typed)).toEqual({ value });
});

test.each([
  ['', 'needs a number'],
  ['-', 'needs a number'],
  ['-.', 'needs a number'],
  ['1,000', 'the comma is unclear: write 1000 or 1.000'],
  ['-1,000,000.5', 'the comma is unclear: write -1000000.5'],
  ...['1 000', '1.000,5', '1e3', '0x10', '5-', 'Infinity'].map((typed) => [
    typed,
    'must be a number, such as 12 or -0.5',
  ]),
])('%j %s', (typed, problem) => {
  expect(parseTypedNumber(typed)).toEqual({ value: NaN, problem });
});

test('a number that a field shows reads back the same', () => {
  holds(500, fc.integer({ min: -1e12, max: 1e12 }), fc.nat(9), (digits, decimals) => {
    const value = Number(`${digits}e-${decimals}`);
    expect(parseTypedNumber(plainDecimal(value))).toEqual({ value });
  });
});

test('any text gives a problem, or the number that it spells', () => {
  holds(2000, textOf([...'00159.,-+ e'], 7), (typed) => {
    const { value, problem } = parseTypedNumber(typed);
    expect(value).toBe(problem ? NaN : parseFloat(typed.replace(',', '.')) + 0);
    expect(Number.isNaN(value)).toBe(problem !== undefined);
  });
});
