import type { ItemOf } from '../panel/itemSchema';
import { deflectedValue, wireValue } from './values';

/** How a continuous control uses the link. Its values are lists with one entry for each id. */
export interface Channel {
  key: string;
  ids: string[];
  start: string[];
  /** What it sends when let go, or null if it stays where it is. */
  rest: string[] | null;
  /** Its own shortest time between values. The interface's throttle applies if that is longer. */
  periodMs: number;
}

export function channelOf({ id, type, props }: ItemOf<'slider' | 'joystick' | 'tilt'>): Channel {
  const ids = type === 'slider' ? [props.sendId] : [props.sendIdX, props.sendIdY];
  const returns = type === 'slider' ? props.autoReturn : type === 'tilt' || props.autoCenter;
  const value = type === 'slider' ? wireValue(props.value) : deflectedValue(props, 0);
  const start = ids.map(() => value);
  return {
    key: [id, ...ids].join(' '),
    ids,
    start,
    rest: returns ? start : null,
    periodMs: type === 'tilt' ? 1000 / props.rateHz : 0,
  };
}
