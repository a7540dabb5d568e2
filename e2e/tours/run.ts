import { everyItem, expect, pointIn } from '../support/test';
import { READINGS } from './samples';

export async function run({ app, fingers }, look) {
  await app.start(everyItem);
  await app.open(everyItem.name);
  await fingers.tap(app.item('button'));
  await look('offline');
  await app.state.tap();
  await look('traffic-empty');
  await app.closeWith('Close');
  await app.connect();
  await app.push(READINGS);
  await app.button('Turn tilt on').tap();
  await expect.poll(app.writes).not.toEqual([]);
  await app.tilt({ pitch: 8, roll: 14 });
  await fingers.drag(app.item('slider'), 70, 0);
  await fingers.down(await pointIn(app.item('joystick'), 0.65, 0.4));
  await fingers.down(app.item('button'));
  await look('driving');
  await fingers.cancel();
  await app.push('bat 900\nTemp 21\nt nan\nt 21,5\nhello\n');
  await app.state.tap();
  await look('traffic');
  await app.closeWith('Close');
  await app.set('link', { connectMode: 'hang' });
  await app.drop();
  await look('retrying');
}
