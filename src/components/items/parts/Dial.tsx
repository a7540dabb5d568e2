import type { Point, Rect } from '../../../core/panel/geometry';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { deflectedValue } from '../../../core/protocol/values';
import { Box } from './Box';
import { Disc, faded } from './Disc';
import { barIn, layOutCaption, squareIn, widest } from './layout';

export const CENTRE: Point = { x: 0, y: 0 };

export const describeAxes = ([x, y]: string[]) => `x ${x} · y ${y}`;

/** The layout of a two-axis control: its texts over a round dial. */
export function layOutDial(item: ItemOf<'joystick' | 'tilt'>) {
  const value = widest([-1, -0.77, 0.77, 1].map((lean) => deflectedValue(item.props, lean)));
  const layout = layOutCaption(item, describeAxes([value, value]), Math.min(12, item.textSize));
  return { ...layout, dial: squareIn(layout.body) };
}

interface Props {
  rect: Rect;
  color: string;
}

/** The still face under a joystick's thumb or a tilt control's bubble. */
export function Dial({ rect, color }: Props) {
  const line = faded(color, 0.28);
  const hair = { backgroundColor: line };
  return (
    <>
      <Disc within={rect} fill={faded(color, 0.1)} stroke={line} />
      <Disc within={rect} share={0.66} stroke={line} />
      <Box rect={barIn(rect, false, 1)} style={hair} />
      <Box rect={barIn(rect, true, 1)} style={hair} />
    </>
  );
}
