import type { Formula } from './arithmetic';
import { parseTemplate } from './template';
import { PLACEHOLDER } from './tokens';

/** The formula `value × slope + offset`. */
export interface Linear {
  slope: number;
  offset: number;
}

/** What a readout does to a value. For `Air {v}/10 °C`, it divides by 10 and the unit is `°C`. */
export interface Conversion {
  /** The arithmetic alone, which is itself a valid template. */
  source: string;
  formula: Formula;
  computed: boolean;
  /** It is null if the formula isn't a rising or falling straight line. */
  linear: Linear | null;
  /** The unit as it follows a number, with its leading space if it has one. */
  suffix: string;
  unit: string;
}

const SLOPE_PROBE = 2 ** 30;
/** A formula of + − * / that is on a straight line at all of these values is that line. */
const LINEARITY_PROBES = [-7.3e9, -913.7, -0.37, 1.9e-6, 0.61, 47.3, 8.9e5];
/** A unit ends where the text goes on to something else, as in `{v} °C = {v}*9/5+32 °F`. */
const UNIT = /^[^\n=(),;|]*/;

function linearOf(formula: Formula): Linear | null {
  const offset = formula(0);
  const slope = Number(((formula(SLOPE_PROBE) - offset) / SLOPE_PROBE).toPrecision(14));
  const isOnLine = (value: number) =>
    Math.abs(formula(value) - (value * slope + offset)) <=
    (Math.abs(value * slope) + Math.abs(offset)) * 1e-9;
  const sloped = Number.isFinite(slope) && slope !== 0;
  return sloped && LINEARITY_PROBES.every(isOnLine) ? { slope, offset } : null;
}

/** The conversion of a valid template's first number. */
export function conversionOf(template: string): Conversion {
  const parts = parseTemplate(template);
  const number = parts.find((part) => typeof part !== 'string');
  if (!number) return conversionOf(PLACEHOLDER);
  const following = parts
    .slice(parts.indexOf(number) + 1)
    .map((part) => (typeof part === 'string' ? part : '\n'));
  const suffix = (UNIT.exec(following.join(''))?.[0] ?? '').trimEnd();
  return { ...number, linear: linearOf(number.formula), suffix, unit: suffix.trim() };
}
