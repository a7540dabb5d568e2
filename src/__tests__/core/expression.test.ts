import * as fc from 'fast-check';

import {
  ambiguityError,
  compileLabel,
  compileLiveLabel,
  labelError,
  meaningsOf,
} from '../../core/expression';
import { conversionOf } from '../../core/expression/conversion';
import { cases } from '../cases/label-expressions.json';
import { holds, textOf } from './support/holds';

test.each(cases)('"$expr"', ({ expr, v, shows, invalid }) => {
  expect(labelError(expr) ?? ambiguityError(expr)).toEqual(invalid ? expect.any(String) : null);
  if (!invalid) expect(compileLabel(expr)(v)).toBe(shows);
});

test.each([
  ['{v} V', null, '— V'],
  ['{v}*2 V', null, '— V'],
  ['  ', 7, '7'],
  ['Ready', 7, 'Ready'],
  ['{v}', 1e-7, '0.0000001'],
  ['{v}', 4294967295, '4294967295'],
  ['{v}/3', 1000, '333.333'],
  ['{v}/3', 0.1, '0.0333'],
  ['-{v}', 0, '0'],
  ['{v}*0.1-0.3', 3, '0'],
  ['-0.3+{v}*0.1', 3, '0'],
  ['10-{v}-3', 2, '5'],
  ['100/{v}/5', 2, '10'],
  ['{v}*-2', 3, '-6'],
  ['1/(1/{v})', 0, '—'],
  ['{v}*1e308', 10, '—'],
  ['Motor 1 {v}', 5, 'Motor 1 5'],
  ['{v} (0-100)', 5, '5 (0-100)'],
  ['Load({v}%)', 5, 'Load(5%)'],
  ['({v}, {v}*2)', 5, '(5, 10)'],
  ['Top-up 1/2\n{v}', 5, 'Top-up 1/2\n5'],
  ['Скорость {v} км/ч 🚗', 5, 'Скорость 5 км/ч 🚗'],
])('%j at %p shows %j', (template, value, text) => {
  expect(compileLabel(template)(value)).toBe(text);
});

test.each([
  ['{v}/x', 'needs a number or {v} after “/”'],
  ['x*{v}', 'needs a number or {v} before “*”'],
  ['2{v}', 'needs one of + − * / before “{v}”'],
  ['({v}+1', 'needs a “)” to go with the bracket “(”'],
  ['{v})', 'needs a “(” to go with the bracket “)”'],
  ['sqrt({v})', 'can’t call “sqrt”: only + − * / and brackets work'],
  ['sqrt(2)*{v}', 'can’t call “sqrt”: only + − * / and brackets work'],
  ['pow({v},2)', 'can’t call “pow”: only + − * / and brackets work'],
  ['max(0, {v})', 'can’t call “max”: only + − * / and brackets work'],
  ['map({v}, 0, 1023, 0, 100)', 'can’t call “map”: only + − * / and brackets work'],
  ['{v}*1,5', 'can’t use the comma in “1,5”: write decimals with a point'],
  ['{v}*1.2.3', 'can’t read “1.2.3” as a number'],
  ['{V}', 'can’t use “{V}”: the only placeholder is {v}'],
  ['{v', 'can’t use “{v”: the only placeholder is {v}'],
])('%j %s', (template, message) => {
  expect(labelError(template)).toBe(message);
});

test('any sum of products has the value that its tree has', () => {
  const V = 7;
  const APPLY = {
    '+': (a, b) => a + b,
    '-': (a, b) => a - b,
    '*': (a, b) => a * b,
    '/': (a, b) => (b === 0 ? NaN : a / b),
  };
  const chain = (operand, operators) =>
    fc
      .tuple(operand, fc.array(fc.tuple(fc.constantFrom(...operators), operand), { maxLength: 2 }))
      .map(([first, rest]) =>
        rest.reduce(
          ([left, a], [sign, [right, b]]) => [left + sign + right, APPLY[sign.trim()](a, b)],
          first,
        ),
      );
  const sumOf = (operand) => chain(chain(operand, ['*', ' / ']), [' + ', '-']);
  const atom = fc.constantFrom(['{v}', V], ['-{v}', -V], ['0', 0], ['2', 2], ['.5', 0.5]);
  const bracket = sumOf(atom).map(([text, value]) => [`( ${text})`, value]);
  holds(500, sumOf(fc.oneof(atom, bracket)), ([text, value]) => {
    fc.pre(text.includes('{v}'));
    const [, shown] = /^is (.*) m\/s$/.exec(compileLabel(`is ${text} m/s`)(V));
    if (Number.isNaN(value)) expect(shown).toBe('—');
    else expect(Math.abs(shown - value)).toBeLessThan(0.00051);
  });
});

test('any text is refused with a cause, or shows something readable for any value', () => {
  const pieces = ['{v}', '{v}', ...'{}()()+-−*/ .,10e\n°', 'constructor', '🚗'];
  const value = fc.double({ noNaN: true, noDefaultInfinity: true });
  holds(3000, textOf(pieces, 8), value, (template, value) => {
    const error = labelError(template);
    if (error) expect(error).toMatch(/^(needs|can’t) (?!.*undefined)/s);
    else expect(compileLabel(template)(value)).not.toMatch(/NaN|Infinity|undefined|[{}]/);
  });
});

test.each([
  ['{v}÷10 °C', '25.3 °C'],
  ['{v} × 2', '506'],
  ['{v}× zoom', '253× zoom'],
  ['{v} m^2', '253 m^2'],
])('%s, as a phone’s keyboard offers it, shows %s', (template, shown) => {
  expect(compileLabel(template)(253)).toBe(shown);
});

test.each(['{v}/10^3', '2^{v}'])('%s is refused, and not shown half worked out', (template) => {
  expect(labelError(template)).toContain('“^”');
});

test.each([
  ['Tank 2 - {v} L', ['Tank 2: {v} L', 'Tank (2 - {v}) L']],
  ['PM2.5 - {v}', ['PM2.5: {v}', 'PM (2.5 - {v})']],
  ['Бак #2 / {v}*10', ['Бак #2: {v}*10', 'Бак # (2 / {v}*10)']],
  ['Left: 100 - {v}', []],
  ['Left\n100 - {v}', []],
  ['Power 12*{v} W', []],
  ['Tank 2 - {v} *', []],
])('%j could mean %j', (template, meanings) => {
  expect(meaningsOf(template)).toEqual(meanings);
  expect(meanings.filter((meaning) => labelError(meaning) ?? ambiguityError(meaning))).toEqual([]);
});

test.each([
  ['{v}', [24.9, 25, 25.25, 26], ['24.9', '25.0', '25.25', '26.00']],
  ['{v}/10 °C', [249, 250, null], ['24.9 °C', '25.0 °C', '— °C']],
  ['{v}*5/1023', [1, 512], ['0.00489', '2.50244']],
])('a live %j shows %j as %j', (template, values, texts) => {
  expect(values.map(compileLiveLabel(template))).toEqual(texts);
});

test('a live readout drops decimals that it has not needed for a while', () => {
  const values = [0.125, ...Array.from({ length: 20 }, (_, index) => index)];
  expect(values.map(compileLiveLabel('{v}')).slice(-2)).toEqual(['18.000', '19']);
});

test.each([
  ['', { slope: 1, offset: 0 }, ''],
  ['Ready', { slope: 1, offset: 0 }, ''],
  ['Air {v}/10 °C', { slope: 0.1, offset: 0 }, ' °C'],
  ['(1000-{v})/10%', { slope: -0.1, offset: 100 }, '%'],
  ['{v} °C = {v}*9/5+32 °F', { slope: 1, offset: 0 }, ' °C'],
  ['Speed ({v} m/s)', { slope: 1, offset: 0 }, ' m/s'],
  ['1000/{v} Hz', null, ' Hz'],
  ['{v}+{v}*{v}*1e-12', null, ''],
  ['{v}*0+7', null, ''],
])('%j is the line %j with the unit %j', (template, linear, suffix) => {
  expect(conversionOf(template)).toMatchObject({ linear, suffix });
});
