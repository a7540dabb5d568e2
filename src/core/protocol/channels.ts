import { plainDecimal } from '../numbers';
import type { ItemOf } from '../panel/itemSchema';
import { deflectedValue } from './values';

/** How a continuous control uses the link. Its values are lists with one entry for each id. */
export interface Channel {
  key: string;
  ids: string[];
  /** What it sends when let go, or null if it stays where it is. */
  rest: string[] | null;
  /** If set, it sends at this period whether or not its values change. */
  periodMs: number | null;
}

export type ContinuousItem = ItemOf<'slider' | 'joystick' | 'tilt'>;

export function channelOf({ id, type, props }: ContinuousItem): Channel {
  const ids = type === 'slider' ? [props.sendId] : [props.sendIdX, props.sendIdY];
  const returns = type === 'slider' ? props.autoReturn : type === 'tilt' || props.autoCenter;
  const rest = type === 'slider' ? plainDecimal(props.value) : deflectedValue(props, 0);
  return {
    key: [id, ...ids].join(' '),
    ids,
    rest: returns ? ids.map(() => rest) : null,
    periodMs: type === 'tilt' ? 1000 / props.rateHz : null,
  };
}
