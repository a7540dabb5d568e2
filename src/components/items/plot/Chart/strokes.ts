import { colorKit } from 'reanimated-color-picker';

import { colours } from '../../../../constants/colours';
import { LINE_THICKNESS } from '../../../../constants/plot';
import type { Line } from '../../../../core/plot/model';

/** A line with less contrast than this would be lost on the card. */
const FAINTEST = 1.25;
const RIM = 0.75;

export interface Stroke {
  /** The index of the line that it draws. */
  line: number;
  colour: string;
  width: number;
}

/** A stroke for each line, and a wider grey one under a line that is almost white. */
export function strokesFor(lines: Line[], scale: number): Stroke[] {
  const width = Math.min(LINE_THICKNESS.most, LINE_THICKNESS.usual * Math.sqrt(scale));
  return lines.flatMap(({ colour }, line) => {
    const stroke = { line, colour, width };
    const rim = { line, colour: colours.faint, width: width + RIM * 2 };
    return colorKit.contrastRatio(colour, colours.card) < FAINTEST ? [rim, stroke] : [stroke];
  });
}
