import { channelOf } from '../../core/protocol/channels';
import { Steering } from '../../core/protocol/Steering';
import { item } from './support/panels';
import { expectRepeats, expectSent, phone } from './support/transcript';

/** A control as it is mounted on Run. */
function mount(name) {
  const steering = new Steering(phone.session.controls, channelOf(phone.item(name)));
  const drag = (...values) => {
    steering.begin();
    values.forEach((value) => steering.move([String(value)]));
  };
  return { ...steering, drag, unmount: steering.follow() };
}

test('a slider starts at its value, and a touch that does not move it sends nothing', async () => {
  await phone.drive();
  for (const [name, value] of [
    ['speed', '10'],
    ['throttle', '0'],
  ]) {
    const slider = mount(name);
    expect(slider.shown.get()).toEqual([value]);
    slider.drag();
    slider.end();
  }
  await expectSent();
});

test('a drag against the end that it shows is sent, since the device may be elsewhere', async () => {
  await phone.drive();
  const slider = mount('speed');
  slider.drag(10, 10);
  await expectSent('sp 10\n');
});

test('a slider that is made to return shows where it left the device, until it is dragged', async () => {
  await phone.drive();
  phone.steer('speed', 255).release();
  await expectSent('sp 255\n', 'sp 255\n');
  phone.edit({ items: [item('slider', 'speed', { autoReturn: true })] });
  const slider = mount('speed');
  phone.session.controls.letGo();
  expect(slider.shown.get()).toEqual(['255']);
  slider.drag(200);
  slider.end();
  await expectSent('sp 0\n');
  await expectRepeats('\nsp 0\n');
  expect(slider.shown.get()).toEqual(['0']);
});

test('it moves while offline, and on connecting shows what it last sent, or its value', async () => {
  phone.open();
  const slider = mount('speed');
  slider.drag(99);
  slider.end();
  expect(slider.shown.get()).toEqual(['99']);
  await phone.connect();
  expect(slider.shown.get()).toEqual(['10']);

  slider.drag(20, 30);
  phone.link.drop();
  await expectSent('sp 20\n');
  slider.drag(200);
  await phone.connect();
  expect(slider.shown.get()).toEqual(['20']);
});

test('it shows what it last sent after the Editor, and its value when opened afresh', async () => {
  await phone.drive();
  const slider = mount('speed');
  slider.drag(20, 30);
  slider.end();
  slider.unmount();
  await expectSent('sp 20\n', 'sp 30\n');
  expect(phone.item('speed').props.value).toBe(10);
  phone.edit();
  expect(mount('speed').shown.get()).toEqual(['30']);
  phone.back();
  phone.open();
  expect(mount('speed').shown.get()).toEqual(['10']);
});

test('a lifted slider ends on its final value, even if that leaves late', async () => {
  await phone.drive();
  const slider = mount('speed');
  phone.link.writeMode = 'stall';
  slider.drag(20, 30);
  phone.session.controls.letGo();
  phone.link.writeMode = 'deliver';
  await expectSent('sp 20\n', 'sp 30\n');
  expect(slider.shown.get()).toEqual(['30']);
});

test('a lifted control shows its rest, and ignores the finger that is still on it', async () => {
  await phone.drive();
  const slider = mount('throttle');
  slider.drag(60);
  phone.lifecycle.set(false);
  phone.lifecycle.set(true);
  slider.move(['70']);
  expect(slider.shown.get()).toEqual(['0']);
  await expectSent('th 60\n', 'th 0\n');
  await expectRepeats('\nth 0\n');
});
