import { Circle, G, Path } from 'react-native-svg';

import type { Rect } from '../../../core/panel/geometry';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { deflectedValue } from '../../../core/protocol/values';
import { Drawing } from './Drawing';
import { layOutCaption, squareIn, widest } from './layout';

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
  const middle = rect.w / 2;
  const radius = Math.max(0, middle - 1);
  return (
    <Drawing rect={rect}>
      <G stroke={color} strokeOpacity={0.28} fill="none">
        <Circle cx={middle} cy={middle} r={radius} fill={color} fillOpacity={0.1} />
        <Circle cx={middle} cy={middle} r={radius * 0.66} />
        <Path d={`M1 ${middle}h${radius * 2}M${middle} 1v${radius * 2}`} />
      </G>
    </Drawing>
  );
}
