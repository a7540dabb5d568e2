import { copyPanel, emptyPanel, unusedName } from '../../core/panel/create';
import { withUnusedIds } from '../../core/panel/ids';
import { itemSchema } from '../../core/panel/itemSchema';
import { panelSchema } from '../../core/panel/schema';
import { item, panelWith } from './support/panels';

test('a new interface is valid, and has the default settings', () => {
  expect(panelSchema.parse(emptyPanel('id', 'Car', 'portrait', { w: 360, h: 600 }))).toMatchObject({
    terminator: 'LF',
    throttleMs: 50,
    autoReconnect: true,
    baudRate: 9600,
    terminateButtons: true,
    heartbeat: null,
  });
});

test('a copy has the same items under new ids', () => {
  const original = panelWith();
  let serial = 0;
  const copy = copyPanel(original, 'Copy', () => `new${serial++}`);
  expect(copy).toMatchObject({ id: 'new0', name: 'Copy' });
  expect(copy.items).toEqual(
    original.items.map((item, index) => ({ ...item, id: `new${index + 1}`, interfaceId: 'new0' })),
  );
});

const LONG = 'n'.repeat(35);

test.each([
  ['Car', ['Boat'], 'Car'],
  ['Car', ['Car'], 'Car (2)'],
  ['Car', ['Car', 'Car (2)'], 'Car (3)'],
  ['Car (2)', ['Car', 'Car (2)'], 'Car (3)'],
  [`${LONG}abcde`, [`${LONG}abcde`], `${LONG}a (2)`],
  [`${LONG}🚗🚗`, [`${LONG}🚗🚗`], `${LONG}🚗 (2)`],
])('%j among %j is named %j', (name, taken, unused) => {
  expect(unusedName(name, taken)).toBe(unused);
});

test('a new item takes ids that nothing sends or listens for', () => {
  const others = [
    item('button', 'a', { pressMsg: 'v1 255', releaseMsg: '' }),
    item('joystick', 'b', { sendIdY: 'v2' }),
    item('plot', 'c', { listenIds: ['a', 'v3'] }),
    item('label', 'd', { listenId: null }),
  ].map((other) => itemSchema.parse(other));
  const make = (serial) => item('slider', 'e', { sendId: `v${serial}` });
  expect(withUnusedIds(others, make).props.sendId).toBe('v4');
});
