import { panelSchema } from '../../../core/panel/schema';
import { itemLike, panelWith } from '../../support/everyItem';

export const item = (type, label, props = {}) => itemLike(type, { label, props });

export const button = (label, pressMsg, releaseMsg = '', props = {}) =>
  item('button', label, { pressMsg, releaseMsg, repeatMs: null, ...props });

export const toggle = (label, on, off) =>
  button(label, on, off, { mode: 'switch', followDevice: true });

export const slider = (label, sendId, props = {}) =>
  item('slider', label, {
    sendId,
    ...{ min: 0, max: 255, step: 1, value: 0, autoReturn: false, followDevice: true },
    ...props,
  });

export const joystick = (label, sendIdX, sendIdY, props = {}) =>
  item('joystick', label, { sendIdX, sendIdY, min: -100, max: 100, autoCenter: true, ...props });

export const level = (label, listenId, props = {}) =>
  item('level', label, { listenId, min: 0, max: 100, ...props });

export const plot = (label, listenIds) =>
  item('plot', label, {
    listenIds,
    lineColors: listenIds.map(() => '#1C7ED6'),
    yMin: null,
    yMax: null,
  });

export const panelOf = (items, settings = {}) =>
  panelSchema.parse(panelWith(items, { heartbeat: null, ...settings }));

/** Four buttons, a slider and a level, with the messages and ids that the Editor gives them. */
export const car = (settings = {}) =>
  panelOf(
    [
      ...['Forward', 'Back', 'Left', 'Right'].map((label, index) =>
        button(label, `b${index + 1} 1`, `b${index + 1} 0`),
      ),
      slider('Speed', 'sl1'),
      level('Battery', 'lv1'),
    ],
    settings,
  );
