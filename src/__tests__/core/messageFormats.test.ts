import * as fc from 'fast-check';

import { bytesToHex } from '../../core/format/hexBytes';
import { MessageFormat } from '../../core/format/MessageFormat';
import { formSchemaOf } from '../../core/panel/formSchema';
import { ioOf } from '../../core/panel/itemIo';
import { itemSchema } from '../../core/panel/itemSchema';
import { wirePreviewOf } from '../../core/panel/wireExamples';
import { cases } from '../cases/message-formats.json';
import { holds, textOf } from './support/holds';
import { button, item, panelWith, slider } from './support/panels';
import { wait } from './support/Phone';
import {
  expectOver,
  expectRepeats,
  expectSent,
  linesOver,
  phone,
  writesOver,
} from './support/transcript';

const errorOf = (control, schema = itemSchema) => schema.safeParse(control).error?.issues[0];

test.each(cases.filter(({ invalid }) => !invalid))(
  '$format writes $values',
  async ({ format, values: { v, x, y, ...others }, sends, bytes }) => {
    const props = { format, terminate: false };
    const own =
      v === undefined
        ? item('joystick', 'own', props)
        : slider('own', 'own', { ...props, max: Math.max(v, 255), step: v < 1 ? 0.001 : 1 });
    await phone.drive({ items: [own, ...Object.keys(others).map((id) => slider(id, id))] });
    Object.entries(others).forEach(([id, value]) => phone.steer(id, value).release());
    await writesOver(2000);
    phone.steer('own', ...(v === undefined ? [x, y] : [v]));
    const [[, written]] = await writesOver(0);
    expect(sends ? written : bytesToHex(written)).toBe(sends ?? bytes);
  },
);

test.each(cases.filter(({ invalid }) => invalid))(
  '$format is refused for $min to $max in steps of $step',
  (props) => expect(errorOf(slider('own', 'own', props)).path).toEqual(['props', 'format']),
);

test.each([
  [{ format: 'go' }, 'must contain {v}'],
  [{ format: '{v:2}' }, 'can’t hold every value from 0 to 255. {v:2} holds only 2 characters'],
  [{ format: '{v:3}', min: -100 }, 'holds only 3 characters'],
  [{ format: '{v:byte}', min: -1 }, 'from 0 to 255 or from −128 to 127'],
  [{ format: '{v:hex}', value: 0.5 }, 'from 0 to 255, with decimals'],
  [{ format: '{v:bytes}' }, 'After the colon, write a width from 1 to 20, hex, byte or word'],
  [{ format: String.raw`\xF{v}` }, 'a byte as \\xF0'],
])('%j is refused with its cause', (props, cause) => {
  expect(errorOf(slider('own', 'own', props)).message).toContain(cause);
});

test.each(['F', 'F1 0', 'go'])('the hex message "%s" is refused', (message) => {
  expect(errorOf(button('raw', '', message, { hex: true }))).toMatchObject({
    path: ['props', 'releaseMsg'],
    message: expect.stringContaining('two hex digits'),
  });
});

test('any format is refused or works, and what it writes it reads back', () => {
  const pieces = [
    '{v}',
    '{v:4}',
    '{v:hex}',
    '{v:byte}',
    '{v:word}',
    '{',
    '}',
    ':',
    '\\',
    'x',
    'F',
    ',',
    '°',
  ];
  holds(1000, textOf(pieces, 6), fc.integer({ min: -128, max: 127 }), (format, value) => {
    const { data } = itemSchema.safeParse(slider('own', 'own', { format, min: -128, max: 127 }));
    const compiled = data && MessageFormat.compile(format, ioOf(data).sends.fields, new Map());
    if (!compiled || 'error' in compiled) return;
    const { bytes } = compiled.write(() => String(value));
    expect([...bytes].every((byte) => byte.charCodeAt(0) < 256)).toBe(true);
    // A number that another value follows directly has no end that could be found.
    if (!format.includes('{v}{')) expect(compiled.read(bytes).get('own')).toBe(String(value));
  });
});

describe('sliders that share a frame', () => {
  const items = [
    slider('red', 'r', { format: '{v},{g}' }),
    slider('green', 'g', { format: '{r},{v}' }),
    button('amber', '255,128'),
  ];

  test('repeat a stop with the newest value of the other', async () => {
    await phone.drive({ items });
    phone.controls.set('red', ['0']);
    await wait(100);
    phone.controls.set('green', ['70']);
    expect(await linesOver(2000)).toEqual(['0,0', '0,70', '0,70', '0,70']);
  });

  test('follow a button that sends such a frame', async () => {
    await phone.drive({ items });
    phone.controls.set('red', ['0']);
    phone.tap('amber');
    phone.controls.set('green', ['9']);
    expect(await linesOver(2000)).toEqual(['0,0', '255,128', '255,9']);
  });

  test('leave the interface valid when one is deleted, and the other then sends nothing', async () => {
    await phone.drive({ items: items.slice(0, 1) });
    const problem = 'has {g}, but no control sends the id g';
    phone.steer('red', 9).release();
    expect(phone.shown('red').problem).toBe(problem);
    expect(errorOf(items[0], formSchemaOf(phone.panel)).message).toBe(problem);
  });
});

test('a byte never wraps round, whatever value a button gave its id', async () => {
  const items = [slider('own', 'own', { format: '{v:byte}{sp:byte}', terminate: false })];
  await phone.drive({ items });
  phone.controls.sendText('sp 300');
  phone.controls.set('own', ['1']);
  await expectSent('sp 300\n', '\x01\xff');
});

test('a slider that sends only when let go sends once, and only a stop if its touch is cut short', async () => {
  const props = { format: '{v}', terminate: false, sendOnRelease: true, value: 90 };
  await phone.drive({ items: [slider('servo', 's', props)] });
  const thumb = phone.steer('servo', 10);
  await expectOver(500);
  thumb.move(90);
  thumb.release();
  await expectOver(2000, [0, '90']);
  phone.steer('servo', 170);
  phone.controls.letGo();
  expect(phone.shown('servo').values).toEqual(['90']);
  phone.steer('servo', 90);
  phone.controls.letGo();
  await expectSent('90');
});

test.each([
  [0, '\n0\n'],
  [90, '90\n'],
])(
  'a bare %d is repeated as %j, since a sketch may read an empty line as 0',
  async (value, repeat) => {
    await phone.drive({ items: [slider('servo', 's', { format: '{v}', value })] });
    phone.controls.set('servo', [String(value)]);
    await expectSent(`${value}\n`);
    await expectRepeats(repeat);
  },
);

test('a joystick that repeats does so while it is held still, and then stops', async () => {
  await phone.drive({ items: [item('joystick', 'stick', { format: 'X{x}Y{y};', repeatMs: 200 })] });
  const thumb = phone.steer('stick', 0, 100);
  await expectOver(450, ...[0, 200, 400].map((ms) => [ms, 'X0Y100;\n']));
  thumb.release();
  await expectSent('X0Y0;\n');
  await expectRepeats('\nX0Y0;\n');
});

test.each([
  [item('joystick', 'own', { min: 0, max: 255 }), 'Sends jx 191,jy 255; When let go jx 128,jy 128'],
  [item('tilt', 'own'), 'Sends tx 75,ty 100; When let go tx 50,ty 50'],
  [slider('own', 's', { autoReturn: true, value: 90 }), 'Sends s 128; When let go s 90'],
  [slider('own', 's', { format: 'A{v}°' }), String.raw`Sends A128°\n; Bytes 41 31 32 38 C2 B0 0A`],
  [slider('own', 's', { format: '{v:word}', terminate: false }), 'Sends 80 00'],
  [button('own', 'ON', 'OFF', { mode: 'switch' }), 'On ON; Off OFF'],
])('the form’s preview shows what control %# writes', (control, text) => {
  const preview = wirePreviewOf(itemSchema.parse(control), panelWith());
  expect(preview.map(({ verb, lines }) => `${verb} ${lines}`).join('; ')).toBe(text);
});
