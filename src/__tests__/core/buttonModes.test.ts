import { messageLinesFor, startLinesOf } from '../../core/controls/messageText';
import { button, slider } from './support/panels';
import { wait } from './support/Phone';
import {
  expectOver,
  expectRepeats,
  expectSent,
  linesOver,
  phone,
  writesOver,
} from './support/transcript';

const toggle = (name, on, off) => button(name, on, off, { mode: 'switch', repeatMs: 100 });
const stop = (message) => button('stop', message, 'unused', { mode: 'stop', repeatMs: 100 });
const isOn = (name) => phone.shown(name).values[0] === '1';

describe('a switch', () => {
  test.each([
    ['ON', 'OFF', ['ON\n', 'OFF\n']],
    ['T', 'T', ['T\n', 'T\n']],
    ['ON', '', ['ON\n']],
  ])('with "%s" and "%s" flips on each tap, and stays when let go', async (on, off, writes) => {
    await phone.drive({ items: [toggle('lamp', on, off)] });
    phone.tap('lamp');
    phone.controls.letGo();
    await wait(1000);
    expect(isOn('lamp')).toBe(true);
    phone.tap('lamp');
    expect(isOn('lamp')).toBe(false);
    await expectSent(...writes);
  });

  test('does not flip if its touch is cancelled', async () => {
    await phone.drive({ items: [toggle('lamp', 'ON', 'OFF')] });
    const finger = phone.press('lamp');
    phone.controls.cancel();
    finger.release();
    expect(isOn('lamp')).toBe(false);
  });

  test('is set by an equal line from elsewhere, and names any other value of its id', async () => {
    const items = [
      toggle('fan', 'f 255', 'f 0'),
      slider('level', 'f'),
      button('scene', 'a 1\nf 255'),
    ];
    await phone.drive({ items });
    phone.tap('scene');
    expect(phone.shown('fan')).toMatchObject({ values: ['1'], otherLines: [] });
    phone.steer('level', 100).release();
    expect(phone.shown('fan')).toMatchObject({ values: ['1'], otherLines: ['f 100'] });
    phone.steer('level', 0).release();
    expect(phone.shown('fan')).toMatchObject({ values: ['0'], otherLines: [] });
    await writesOver(2000);
  });

  test('with one message both ways is never sent again, since that would flip the device', async () => {
    await phone.drive({ items: [toggle('lamp', 'T', 'T')] });
    phone.tap('lamp');
    await expectSent('T\n');
    phone.link.drop();
    await expectOver(3000);
    expect(phone.shown('lamp').unconfirmed).toBe(true);
    phone.controls.sendShownValues(['lamp']);
    phone.controls.sendStartValues(['lamp']);
  });
});

describe('a Stop button', () => {
  test('lets go of everything, sends its message, and leaves alone what stays put', async () => {
    await phone.drive({ items: [stop('STOP'), toggle('lamp', 'ON', 'OFF')] });
    phone.tap('lamp');
    phone.steer('speed', 200).release();
    const fingers = [phone.press('forward'), phone.steer('stick', 9, 9)];
    await phone.switchTiltOn();
    await writesOver(330);
    phone.tap('stop');
    fingers.forEach((finger) => [finger.move(1, 1), finger.release()]);
    await expectSent('S\n', 'x 0\ny 0\n', 'tx 0\nty 0\n', 'STOP\n');
    expect((await linesOver(2000)).filter((line) => line === 'STOP')).toHaveLength(2);
    expect([isOn('lamp'), phone.shown('speed').values, phone.session.tilt.on.get()]).toEqual([
      true,
      ['200'],
      false,
    ]);
  });

  test('with a line for a held slider sends no value of that slider first', async () => {
    await phone.drive({ items: [stop('sp 0')] });
    phone.steer('speed', 100).move(200);
    phone.tap('stop');
    await expectSent('sp 100\n', 'sp 0\n');
    await expectRepeats('\nsp 0\n');
  });

  test('centres a joystick that a button has moved', async () => {
    await phone.drive({ items: [stop(''), button('cruise', 'y 40')] });
    phone.tap('cruise');
    phone.tap('stop');
    await expectSent('y 40\n', 'y 0\n');
    await expectRepeats('\ny 0\n');
  });

  test('is not followed by the repeat of a start value that may be a speed', async () => {
    await phone.drive({ items: [stop('STOP')] });
    phone.controls.set('speed', ['10']);
    phone.tap('stop');
    expect(await linesOver(2000)).toEqual(['sp 10', 'STOP', 'STOP', 'STOP']);
  });

  test('is not repeated once the user drives again', async () => {
    await phone.drive({ items: [stop('STOP')] });
    phone.tap('stop');
    await wait(100);
    phone.steer('speed', 50);
    expect(await linesOver(2000)).toEqual(['STOP', 'sp 50']);
  });
});

test('a message of several lines goes in one write, ends each line, and moves the sliders', async () => {
  const items = [slider('base', 'a'), slider('claw', 'b'), button('pose', 'a 90\r\nb 45\ngo')];
  await phone.drive({ items, terminator: 'CR' });
  phone.tap('pose');
  await expectSent('a 90\rb 45\rgo\r');
  expect([phone.shown('base').values, phone.shown('claw').values]).toEqual([['90'], ['45']]);
});

test('hex messages are bytes with no terminator, in repeats too', async () => {
  await phone.drive({ items: [button('raw', 'F1 00', '0xff,0A', { hex: true, repeatMs: 500 })] });
  phone.tap('raw');
  await expectSent('\xf1\x00', '\xff\n');
  await expectRepeats('\xff\n');
});

test('a single typed letter follows the buttons’ terminator setting, and a line does not', async () => {
  await phone.drive({ terminateButtons: false });
  ['F', 'kp 3'].forEach((text) => phone.controls.sendText(text));
  await expectSent('F', 'kp 3\n');
});

test('the form is offered the sliders’ values and start values in their own formats', () => {
  const items = [
    slider('servo', 'a', { format: 'A{v:3}' }),
    slider('raw', 'r', { format: '{v:byte}', terminate: false, value: 200 }),
  ];
  phone.open({ items });
  phone.steer('servo', 45).release();
  const { controls } = phone;
  expect(messageLinesFor(controls.sliderLines(), false)).toEqual(['sp 10', 'A045']);
  expect(messageLinesFor(controls.sliderLines(), true).slice(1)).toEqual(['41 30 34 35 0A', 'C8']);
  expect(messageLinesFor(startLinesOf(controls.protocol), false)).toEqual(['sp 10', 'A000']);
});

test('plots are told of each press and each slider’s final value', async () => {
  await phone.drive({ items: [slider('servo', 'kp', { format: '<Kp, {v}>' })] });
  const mark = jest.spyOn(phone.session.readings, 'mark');
  phone.steer('servo', 30).release();
  phone.steer('stick', 5, 5).release();
  phone.tap('forward');
  await writesOver(2000);
  expect(mark.mock.calls.map(([text]) => text)).toEqual(['kp 30', 'F']);
});
