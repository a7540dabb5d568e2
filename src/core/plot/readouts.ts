import { compileLiveLabel } from '../expression';
import { conversionOf } from '../expression/conversion';
import { textWidth } from '../panel/fitText';
import type { Reading } from '../readings/Readings';
import { RecentMax } from '../RecentMax';

/** Text keeps its room until it has changed this many times without needing it. */
const CHANGES_REMEMBERED = 50;

export interface SizedText {
  text: string;
  /** The most width that it has lately needed, in ems. A layout that uses this doesn't jitter. */
  width: number;
}

/** These read as `Air 25.3 °C`, `25.3 °C` and `25.3`. */
export const WORDINGS = ['full', 'withUnit', 'number'] as const;
export type Wording = (typeof WORDINGS)[number];

/** A reading in words. A card shows the longest wording that it has room for. */
export type Readout = Reading & Record<Wording, SizedText>;

function textSizer(): (text: string) => SizedText {
  const widths = new RecentMax(CHANGES_REMEMBERED);
  return (text) => ({ text, width: widths.next(text, textWidth(text, 1)) });
}

/** Gives a function that words one line's readings, one after another. */
export function compileReadout(template: string): (reading: Reading) => Readout {
  const { source, suffix } = conversionOf(template);
  const [fullLabel, numberLabel] = [compileLiveLabel(template), compileLiveLabel(source)];
  const [full, withUnit, number] = [textSizer(), textSizer(), textSizer()];
  let last: Readout | undefined;
  return ({ value, stale }) => {
    if (last?.value === value && last.stale === stale) return last;
    const digits = numberLabel(value);
    last = {
      value,
      stale,
      full: full(fullLabel(value)),
      withUnit: withUnit(digits + suffix),
      number: number(digits),
    };
    return last;
  };
}
