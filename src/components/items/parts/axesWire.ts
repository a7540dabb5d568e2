import type { PropsOf } from '../../../core/panel/itemSchema';
import { deflectedValue } from '../../../core/protocol/values';

/** The two lines that a joystick or tilt control sends, as an example. */
export const axesWire = (props: PropsOf<'joystick' | 'tilt'>) => ({
  sends: [
    `${props.sendIdX} ${deflectedValue(props, 0.5)}`,
    `${props.sendIdY} ${deflectedValue(props, 1)}`,
  ],
});
