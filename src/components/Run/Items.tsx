import { memo, useDeferredValue } from 'react';

import { useSession } from '../../context/SessionContext';
import type { Item, ItemType } from '../../core/panel/itemSchema';
import { backToFront } from '../../core/panel/stacking';
import { CanvasItem } from '../Canvas/CanvasItem';

const DRAWN_AT_ONCE = 24;
const TOUCH_CONTROLS: ItemType[] = ['button', 'slider', 'joystick'];

const RunItem = memo(CanvasItem);

/**
 * The items on Run. A large interface draws its controls first, and fills in the other cards a
 * moment later. It does that only with no connection, so that the second step can't delay a stop.
 */
export const Items = memo(function Items({ items }: { items: Item[] }) {
  const offline = useSession().connection.state.get().phase === 'disconnected';
  const controlsOnly = useDeferredValue(false, offline && items.length > DRAWN_AT_ONCE);
  return backToFront(items).map((item) => (
    <RunItem
      key={item.id}
      item={item}
      mode="run"
      blank={controlsOnly && !TOUCH_CONTROLS.includes(item.type)}
    />
  ));
});
