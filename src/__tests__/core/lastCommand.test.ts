import { button, item, slider } from './support/panels';
import { wait } from './support/Phone';
import { expectOver, expectRepeats, expectSent, linesOver, phone } from './support/transcript';

describe('a slider and a button on one id', () => {
  beforeEach(() => phone.drive({ items: [slider('speed', 'sp'), button('halt', 'sp 0')] }));

  test('the button ends the drag, and the slider shows its value', async () => {
    const thumb = phone.steer('speed', 200);
    phone.tap('halt');
    thumb.move(210);
    thumb.release();
    await expectSent('sp 200\n', 'sp 0\n');
    await expectRepeats('\nsp 0\n');
    expect(phone.shown('speed')).toMatchObject({ values: ['0'], touched: false });
  });

  test('a value that waits for the throttle never follows the button', async () => {
    phone.steer('speed', 100).move(200);
    phone.tap('halt');
    expect(await linesOver(2000)).toEqual(['sp 100', 'sp 0', 'sp 0', 'sp 0']);
  });

  test('a final value that waits behind a slow write is dropped', async () => {
    phone.link.writeMode = 'stall';
    const thumb = phone.steer('speed', 1);
    thumb.move(200);
    thumb.release();
    phone.tap('halt');
    phone.link.writeMode = 'deliver';
    expect(await linesOver(2000)).toEqual(['sp 1', 'sp 0', 'sp 0', 'sp 0']);
  });

  test('a typed line sets the id too, and needs no focus', async () => {
    phone.lifecycle.set(false);
    expect(phone.controls.sendText('sp  42.0')).toBe(true);
    await expectSent('sp  42.0\n');
    expect(phone.shown('speed').values).toEqual(['42']);
  });
});

test('a release that is let go together with a slider is not undone by its final value', async () => {
  await phone.drive({ items: [slider('speed', 'sp'), button('enable', 'go', 'sp 0')] });
  phone.press('enable');
  await wait(100);
  phone.steer('speed', 200);
  phone.lifecycle.set(false);
  expect(await linesOver(2000)).toEqual(['go', 'sp 200', 'sp 0']);
});

describe('a joystick', () => {
  const cruise = button('cruise', 'y 100', 'y 0', { repeatMs: 100 });

  test('is not stopped by the repeat of an older release', async () => {
    await phone.drive({ items: [cruise] });
    phone.tap('cruise');
    await wait(100);
    phone.steer('stick', 0, 100);
    expect(await linesOver(3000)).toEqual(['y 100', 'y 0', 'x 0', 'y 100']);
  });

  test('takes an id from a held button, which then neither repeats nor releases', async () => {
    await phone.drive({ items: [cruise] });
    const finger = phone.press('cruise');
    await wait(50);
    phone.steer('stick', 5, 30);
    finger.release();
    expect(await linesOver(3000)).toEqual(['y 100', 'x 5', 'y 30']);
  });

  test('lets go of its other axis first, when a button takes one', async () => {
    await phone.drive({ items: [button('creep', 'y 40')] });
    phone.steer('stick', 50, 100);
    phone.tap('creep');
    await expectSent('x 50\ny 100\n', 'x 0\n', 'y 40\n');
    await expectRepeats('\nx 0\n');
    expect(phone.shown('stick').values).toEqual(['0', '40']);
  });
});

test.each([
  ['a stick on its ids', () => phone.steer('stick', 0, 100), 'y 100'],
  ['a button on one of its ids', () => phone.tap('halt'), 'y 0'],
])('tilt is switched off by %s', async (_, command, last) => {
  const axes = { sendIdX: 'x', sendIdY: 'y', min: -100, max: 100 };
  await phone.drive({ items: [item('tilt', 'tilt', axes), button('halt', 'y 0')] });
  await phone.switchTiltOn();
  await wait(200);
  phone.sensor.set({ pitch: 15 });
  expect((await linesOver(500)).at(-1)).toBe('y 50');
  command();
  expect(phone.session.tilt.on.get()).toBe(false);
  const forward = (await linesOver(2000)).filter((line) => line.startsWith('y'));
  expect(new Set(forward)).toEqual(new Set([last]));
});

test('a stop button with one message is sent after a write that takes 700 ms', async () => {
  const items = [button('go', 'F'), button('halt', 'S')];
  await phone.drive({ items, heartbeat: { message: 'hb', everyMs: 200 } });
  await expectSent('hb\n');
  phone.link.writeMode = 'stall';
  phone.tap('go');
  phone.tap('halt');
  await wait(700);
  phone.link.writeMode = 'deliver';
  await expectSent('F\n', 'S\n');
  phone.back();
});

describe('buttons with one release message', () => {
  const pad = (props?) => ({
    items: [
      button('forward', 'F', 'S', props),
      button('left', 'L', 'S', props),
      button('halt', 'S'),
    ],
  });

  test('go back to the one that is still held', async () => {
    await phone.drive(pad());
    const forward = phone.press('forward');
    phone.tap('left');
    expect(await linesOver(100)).toEqual(['F', 'L', 'S', 'F']);
    phone.press('left');
    forward.release();
    expect(await linesOver(2000)).toEqual(['L', 'S', 'L']);
  });

  test('repeat only the newest', async () => {
    await phone.drive(pad({ repeatMs: 100 }));
    const forward = phone.press('forward');
    const left = phone.press('left');
    expect((await linesOver(250)).join('')).toBe('FLLL');
    left.release();
    expect((await linesOver(350)).join('')).toBe('SFFFF');
    forward.release();
    expect((await linesOver(2000)).join('')).toBe('SSS');
  });

  test('share an id without ending each other', async () => {
    await phone.drive({ items: [button('up', 'm 1', 'm 0'), button('down', 'm -1', 'm 0')] });
    phone.press('up');
    phone.tap('down');
    expect(await linesOver(2000)).toEqual(['m 1', 'm -1', 'm 0', 'm 1']);
  });

  test.each([
    ['losing focus', () => phone.lifecycle.set(false)],
    ['a button that sends their release', () => phone.tap('halt')],
  ])('are all ended by %s, with one release and no press', async (_, end) => {
    await phone.drive(pad());
    const fingers = [phone.press('forward'), phone.press('left')];
    end();
    fingers.forEach((finger) => finger.release());
    expect(await linesOver(2000)).toEqual(['F', 'L', 'S']);
  });
});

test.each([
  ['a later value', 'sp 10\nsp 90'],
  ['a later press', 'w\nW'],
])('a stop that %s in the same message undoes is not repeated', async (_, message) => {
  await phone.drive({ items: [button('restart', message)] });
  phone.tap('restart');
  await expectOver(2000, [0, `${message}\n`]);
});

describe('a control that is taken over still sends its stop first, if the new line may not replace it', () => {
  const returning = (name, format) => slider(name, 'm', { format, autoReturn: true });

  test.each([
    ['another format', returning('second', 'B{v}'), ['A200', 'A0', 'B210']],
    ['a plain line', button('second', 'm 0', '', { mode: 'stop' }), ['A200', 'A0', 'm 0']],
  ])('as with %s', async (_, second, lines) => {
    await phone.drive({ items: [returning('first', 'A{v}'), second] });
    phone.steer('first', 200);
    phone.steer('second', 210);
    expect(await linesOver(100)).toEqual(lines);
    await linesOver(2000);
  });

  test('as between two buttons whose id no slider has', async () => {
    await phone.drive({
      items: [button('pump', 'cmd 1', 'cmd 2'), button('fan', 'cmd 3', 'cmd 4')],
    });
    const pump = phone.press('pump');
    phone.tap('fan');
    pump.release();
    expect(await linesOver(2000)).toEqual(['cmd 1', 'cmd 2', 'cmd 3', 'cmd 4']);
  });
});
