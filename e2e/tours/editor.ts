import { everyItem, itemLike, panelWith } from '../support/test';

const TITLES = 'Button,Slider,Joystick,LED,Level indicator,Plot,Label,Tilt control'.split(',');

export async function editor({ app, fingers }, look) {
  await app.start(panelWith([], { canvasWidth: 412, canvasHeight: 859 }));
  await app.open('Car');
  await look('run-empty');
  await app.button('Add items').tap();
  await look('empty');
  await app.button('Add').tap();
  await look('add');
  await app.closeWith('Close');
  for (const title of TITLES) await app.add(title);
  await look('default-sizes');
  await app.button('Turn to landscape').tap();
  await look('turned');
  await app.edit(panelWith([itemLike('led', { w: 8, h: 8 })], { name: 'Tiny' }));
  await app.add('Switch');
  await app.add('Stop button');
  await look('tiny-item');
  await app.edit(everyItem);
  const finger = await fingers.down(app.item('led'));
  await finger.moveBy(0, 40);
  await look('dragging');
  await finger.up();
  await app.button('All items').tap();
  await look('all-items');
  await app.closeWith('Close');
  await app.button('Connection settings').tap();
  await look('settings');
  await app.dialog.getByRole('switch', { name: 'Heartbeat' }).tap();
  await app.field('Send every').fill('1,000');
  await look('settings-error');
  await app.button('Close').tap();
  await look('discard');
}
