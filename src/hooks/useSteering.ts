import { useEffect, useMemo } from 'react';

import { useSession } from '../context/SessionContext';
import type { ItemOf } from '../core/panel/itemSchema';
import { channelOf } from '../core/protocol/channels';
import { Steering } from '../core/protocol/Steering';
import { ACTION_HOLD_MS } from './useFinger';

/** How a thumb glides to where it belongs once the finger is off. */
export const SETTLE = { duration: 110 };

/** The sending side of a slider or joystick. Unless it is `live`, it stays at its start value. */
export function useSteering(
  item: ItemOf<'slider' | 'joystick'>,
  live: boolean,
  placeThumb: (values: number[]) => void,
) {
  const { controls } = useSession();
  const channel = useMemo(() => channelOf(item), [item]);
  const steering = useMemo(() => new Steering(controls, channel), [controls, channel]);

  useEffect(() => {
    const place = (values: string[]) => placeThumb(values.map(Number));
    place(steering.shown.get());
    return steering.settled.subscribe(place);
  }, [steering, placeThumb]);
  useEffect(() => (live ? steering.follow() : undefined), [steering, live]);

  // Worklets get these plain functions, never the instance.
  const { begin, move, end, shown } = steering;
  /** A whole touch at once, for a screen reader's action. */
  const nudge = (values: string[]) => {
    begin();
    move(values);
    if (channel.rest) setTimeout(end, ACTION_HOLD_MS);
    else end();
  };
  return { begin, move, end, shown, nudge };
}
