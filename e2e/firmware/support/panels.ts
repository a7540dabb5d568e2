import rover from '../../../examples/rover/rover.rrui.json';
import { itemLike, panelWith } from '../../../src/__tests__/support/everyItem';
import { panelSchema } from '../../../src/core/panel/schema';

const [drive] = rover.items;

export const item = (type: string, label: string, props: object) => ({
  ...drive,
  id: label,
  type,
  label,
  props,
});

export const joystick = (label: string, props: object) =>
  item('joystick', label, { ...drive.props, ...props });

export const button = (label: string, props: object) =>
  item('button', label, { repeatMs: null, fillColor: drive.props.color, ...props });

/** A slider from 0 to 255 that stays put, as a new one does. */
export const slider = (label: string, props: object) =>
  item('slider', label, { ...itemLike('slider').props, ...props });

/** An interface with default settings and only these items. */
export const panelOf = (items: object[]) => panelSchema.parse(panelWith(items));

/** The Rover interface with more items, or other settings, as a builder could save it. */
export const roverWith = (items: object[] = [], settings: object = {}) =>
  panelSchema.parse({ ...rover, ...settings, items: [...rover.items, ...items] });
