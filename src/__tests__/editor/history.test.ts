import { editorReducer, startEditing } from '../../reducers/editorReducer';
import { everyItem } from '../support/everyItem';

const [plot] = everyItem.items;
const UNDO = { type: 'history/undone' };
const REDO = { type: 'history/redone' };
const moveTo = (y) => ({ type: 'item/changed', item: { ...plot, y } });
const after = (...actions) => actions.flat().reduce(editorReducer, startEditing(everyItem));
const yAfter = (...actions) => after(...actions).panel.items[0].y;

it('undoes the last 20 edits, and redoes them', () => {
  const edits = Array.from({ length: 25 }, (_, index) => moveTo(101 + index));
  expect(yAfter(edits, Array(20).fill(UNDO))).toBe(105);
  expect(yAfter(edits, Array(30).fill(UNDO))).toBe(105);
  expect(yAfter(edits, Array(30).fill(UNDO), Array(30).fill(REDO))).toBe(125);
});

it('forgets what was undone once something else is done', () => {
  expect(yAfter(moveTo(16), UNDO, moveTo(24), REDO)).toBe(24);
});

it('spends no step on an edit that changes nothing', () => {
  expect(yAfter(moveTo(16), moveTo(16), UNDO)).toBe(plot.y);
});

it('brings an item to the front, and keeps the order of the rest', () => {
  const { items } = after({ type: 'item/putOnTop', item: plot }).panel;
  expect(items.map(({ type, zIndex }) => `${zIndex} ${type}`).join()).toBe(
    '1 led,2 level,3 label,4 slider,5 joystick,6 tilt,7 button,8 plot',
  );
});

const savedElsewhere = (state, changes) =>
  editorReducer(state, { type: 'panel/savedElsewhere', panel: { ...state.panel, ...changes } });

it('makes a step of a change to the items that another screen saved', () => {
  const state = savedElsewhere(after(moveTo(16)), { items: [] });
  expect(editorReducer(state, UNDO).panel.items[0].y).toBe(16);
});

it('keeps the last device and a sketch’s heartbeat through Undo and Redo', () => {
  const changes = { lastDeviceAddress: '00:11', heartbeat: { message: 'hb', everyMs: 250 } };
  const state = savedElsewhere(after(moveTo(16), moveTo(24), UNDO), changes);
  for (const [action, y] of [
    [UNDO, plot.y],
    [REDO, 24],
  ]) {
    const { panel } = editorReducer(state, action);
    expect(panel).toMatchObject(changes);
    expect(panel.items[0].y).toBe(y);
  }
});
