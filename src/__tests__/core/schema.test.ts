import { parsePanel } from '../../core/panel/file';
import everyItem from '../cases/every-item.rrui.json';
import { item } from './support/panels';

const parse = (change) => parsePanel(JSON.stringify({ ...everyItem, ...change }));
const ID_RULE = 'must be 1 to 16 letters, digits or _, with no spaces';

test('the optional settings have their defaults, and unknown fields are dropped', () => {
  expect(parse({ comment: 'mine' }).panel).not.toHaveProperty('comment');
  expect(parse({}).panel).toMatchObject({
    ...everyItem,
    baudRate: 9600,
    terminateButtons: true,
    heartbeat: null,
  });
});

test('an item that is off the canvas is brought inside it', () => {
  const stray = { ...item('led', 'a'), x: -20, y: 900, w: 500, h: 80 };
  expect(parse({ items: [stray] }).panel.items).toMatchObject([{ x: 0, y: 560, w: 360, h: 80 }]);
});

test.each([
  [{ schemaVersion: undefined }, 'schemaVersion is missing'],
  [{ schemaVersion: '1' }, 'schemaVersion must be 1, but it is the text "1"'],
  [{ schemaVersion: 2 }, 'It needs a newer version of Tillerpad (its schemaVersion is 2)'],
  [{ name: '  ' }, 'name must not be empty'],
  [{ name: 'n'.repeat(41) }, 'name must be at most 40 characters'],
  [{ createdAt: 'today' }, 'createdAt must be a time such as 2027-01-07T09:00:00Z'],
  [{ canvasWidth: 99 }, 'canvasWidth must be a whole number from 100 to 10000'],
  [{ terminator: '\n' }, 'terminator must be one of LF, CR, CRLF'],
  [{ throttleMs: 1001 }, 'throttleMs must be a whole number from 0 to 1000'],
  [{ throttleMs: 0.5 }, 'throttleMs must be a whole number from 0 to 1000'],
  [{ autoReconnect: undefined }, 'autoReconnect is missing'],
  [{ baudRate: 4800 }, 'baudRate must be a whole number from 9600 to 115200'],
  [{ heartbeat: { message: '', everyMs: 100 } }, 'heartbeat message must not be empty'],
  [
    { heartbeat: { message: 'p', everyMs: 99 } },
    'heartbeat everyMs must be a whole number from 100 to 5000',
  ],
  [{ items: Array(101).fill(item('led', 'a')) }, 'items must be a list of 0 to 100 entries'],
  [{ items: [null] }, 'Item 1: must be an object'],
  [
    { items: [{ type: 'dial' }] },
    'Item 1: type must be one of button, slider, joystick, led, level, plot, label, tilt',
  ],
])('refusal %# of an interface names the cause', (change, cause) => {
  expect(parse(change)).toMatchObject({ ok: false, cause });
});

test.each([
  [{ textSize: 7 }, 'textSize must be a whole number from 8 to 48'],
  [{ label: 'l'.repeat(201) }, 'label must be at most 200 characters'],
  [
    { label: `${'('.repeat(20_000)}{v}${')'.repeat(20_000)}` },
    'label must be at most 200 characters',
  ],
  [{ label: '{v}*' }, 'label needs a number or {v} after “*”'],
  [{ labelColor: '#FFF' }, 'labelColor must be a colour such as #D9480F'],
  [{ props: undefined }, 'props is missing'],
])('refusal %# of an item names the cause', (change, cause) => {
  const items = [{ ...item('label', 'a'), ...change }];
  expect(parse({ items }).cause).toBe(`Item 1 (label): ${cause}`);
});

test.each([
  ['button', { repeatMs: 0 }, 'repeatMs must be a whole number from 10 to 60000'],
  ['slider', { min: 255 }, 'min must be less than max'],
  ['slider', { max: 1e13 }, 'max must be within ±1,000,000,000,000'],
  ['slider', { step: 0 }, 'step must be more than 0'],
  ['slider', { step: 1e-10 }, 'step must be at least 0.000000001'],
  ['slider', { step: 256 }, 'step must be at most max − min'],
  ['slider', { value: -1 }, 'value must lie between min and max'],
  ['slider', { sendId: 'a b' }, `sendId ${ID_RULE}`],
  ['slider', { sendId: 'a\n' }, `sendId ${ID_RULE}`],
  ['joystick', { sendIdY: 'jx' }, 'sendIdY must differ from the X id'],
  ['led', { listenId: 'i'.repeat(17) }, `listenId ${ID_RULE}`],
  ['led', { threshold: '30' }, 'threshold must be a number, but it is the text "30"'],
  ['level', { min: 0, max: 1e-10 }, 'min must be at least 0.000000001 below max'],
  ['level', { labelExpr: '{x}' }, 'labelExpr can’t use “{x}”: the only placeholder is {v}'],
  ['plot', { listenIds: [] }, 'listenIds must be a list of 1 to 4 entries'],
  ['plot', { listenIds: ['a', ''] }, `listenIds entry 2 ${ID_RULE}`],
  ['plot', { listenIds: ['a', 'a'] }, 'listenIds entry 2 is already in this plot'],
  ['plot', { listenIds: ['a'] }, 'lineColors must hold one colour for each id'],
  ['plot', { windowSec: 121 }, 'windowSec must be a whole number from 2 to 120'],
  ['plot', { yMin: 1, yMax: 1 }, 'yMin must be less than max'],
  ['tilt', { rangeDeg: 4 }, 'rangeDeg must be a whole number from 5 to 90'],
  ['tilt', { rateHz: 51 }, 'rateHz must be a whole number from 5 to 50'],
])('a %s with %j is refused: %s', (type, props, cause) => {
  const items = [item('led', 'a'), item(type, 'b', props)];
  expect(parse({ items }).cause).toBe(`Item 2 (${type}): ${cause}`);
});
