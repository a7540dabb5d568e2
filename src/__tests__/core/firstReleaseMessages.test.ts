import { parsePanel } from '../../core/panel/file';
import record from '../fixtures/schema-1.record.json';
import { wait } from './support/Phone';
import { phone, writesOver } from './support/transcript';

test('an interface that version 1.0 stored sends what it sent then', async () => {
  const { panel } = parsePanel(JSON.stringify(record));
  const idOf = (type) => panel.items.find((item) => item.type === type).id;
  phone.panel = panel;
  phone.session.configure(panel);
  phone.session.setRunInFront(true);
  await phone.connect();
  phone.tap(idOf('button'));
  await wait(30);
  phone.steer(idOf('slider'), 0.25).release();
  await wait(30);
  phone.steer(idOf('joystick'), -40, 100).release();
  await wait(30);
  await phone.switchTiltOn();
  await wait(20);
  phone.back();
  // Version 1.0 wrote exactly these for the same steps.
  expect((await writesOver(2000)).map(([, text]) => text)).toEqual([
    'ping\r\n',
    'F',
    'S',
    'sp 0.25\r\n',
    'sp 0\r\n',
    'jx -40\r\njy 100\r\n',
    'jx 0\r\njy 0\r\n',
    'tx 50\r\nty 50\r\n',
    'tx 50\r\nty 50\r\n',
    'S',
    '\r\nsp 0\r\n',
    '\r\njx 0\r\njy 0\r\n',
    '\r\ntx 50\r\nty 50\r\n',
    'S',
    '\r\nsp 0\r\n',
    '\r\njx 0\r\njy 0\r\n',
    '\r\ntx 50\r\nty 50\r\n',
  ]);
});
