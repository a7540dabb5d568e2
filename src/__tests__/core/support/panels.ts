import { panelSchema } from '../../../core/panel/schema';
import everyItem from '../../cases/every-item.rrui.json';

/** An item of `type` whose id is `name`. Props that aren't given are those of the sample file. */
export function item(type, name, props = {}) {
  const sample = everyItem.items.find((candidate) => candidate.type === type);
  return { ...sample, id: name, props: { ...sample.props, ...props } };
}

const axes = (sendIdX, sendIdY) => ({ sendIdX, sendIdY, min: -100, max: 100 });

export const ITEMS = [
  item('button', 'forward', { pressMsg: 'F', releaseMsg: 'S' }),
  item('button', 'horn', { pressMsg: 'horn 1', releaseMsg: 'horn 0' }),
  item('button', 'winch', { pressMsg: 'W', releaseMsg: 'w', repeatMs: 100 }),
  item('slider', 'speed', { sendId: 'sp', min: 0, max: 255, value: 10 }),
  item('slider', 'throttle', { sendId: 'th', min: -100, max: 100, value: 0, autoReturn: true }),
  item('joystick', 'stick', axes('x', 'y')),
  item('tilt', 'tilt', { ...axes('tx', 'ty'), rangeDeg: 30, rateHz: 10 }),
  item('led', 'hot', { listenId: 't' }),
];

/** A valid interface holding `ITEMS`. Each of `items` joins them, or replaces its namesake. */
export function panelWith({ items = [], ...settings } = {}) {
  const kept = ITEMS.filter(({ id }) => !items.some((other) => other.id === id));
  return panelSchema.parse({ ...everyItem, ...settings, items: [...kept, ...items] });
}

export const button = (name, pressMsg, releaseMsg = '', props = {}) =>
  item('button', name, { pressMsg, releaseMsg, ...props });

/** From 0 to 255, starting at 0, unless `props` say otherwise. */
export const slider = (name, sendId, props = {}) => item('slider', name, { sendId, ...props });
