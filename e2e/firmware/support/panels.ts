import rover from '../../../examples/rover/rover.rrui.json';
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

/** The Rover interface with more items, or other settings, as a builder could save it. */
export const roverWith = (items: object[] = [], settings: object = {}) =>
  panelSchema.parse({ ...rover, ...settings, items: [...rover.items, ...items] });
