import { buttonAt, sliderAt, sliderNamed } from '../support/controls';
import { expect, itemLike, panelWith, pointIn } from '../support/test';

const arm = () =>
  panelWith([
    buttonAt(0, 'Motor', 'on 1', 'on 0', { mode: 'switch' }),
    { ...buttonAt(1, 'Fan', 'f 255', 'f 0', { mode: 'switch' }), w: 168, h: 48 },
    { ...buttonAt(3, 'Stop', 'stop', '', { mode: 'stop', fillColor: '#E03131' }) },
    sliderAt(0, 'Gain', { sendId: 'kp', max: 1, step: 0.001 }),
    sliderAt(1, 'Fan speed', { sendId: 'f', labelExpr: '{v}*10 rpm' }),
    sliderAt(2, 'Red', { sendId: 'r', format: '{v},{green}' }),
    itemLike('joystick', { x: 8, y: 384, w: 168, h: 184, props: { autoCenter: false } }),
    itemLike('slider', { x: 184, y: 384, w: 80, h: 184, props: { vertical: true } }),
    { ...buttonAt(3, '', 'T', 'T', { mode: 'switch' }), y: 384, w: 48, h: 48 },
    {
      ...buttonAt(0, 'Stop all', 'S', '', { mode: 'stop', fillColor: '#E03131' }),
      y: 576,
      w: 344,
      h: 56,
    },
  ]);

export async function controls({ app, page, fingers }, look) {
  await app.drive(arm());
  await fingers.tap(page.getByRole('switch', { name: 'Motor' }));
  await fingers.drag(sliderNamed(app, 'Fan speed'), 40, 0);
  await fingers.tap(await pointIn(app.item('joystick'), 0.65, 0.45));
  await look('set');
  await fingers.tap(await pointIn(sliderNamed(app, 'Gain'), 0.92, 0.2));
  await app.button('Increase').tap();
  await look('exact');
  await app.field('Exact value').fill('12');
  await app.button('Send').tap();
  await look('exact-refused');
  await app.button('Close').tap();
  await app.button('Disconnect').tap();
  await app.connect();
  await look('unconfirmed');
  await app.button('Send values…').tap();
  await look('offer');
  await app.closeWith('Not now');
  await app.set('link', { connectMode: 'hang' });
  await page.evaluate(() =>
    globalThis.standIns.link.drop('The link was lost. The module may be off or out of range.'),
  );
  await look('retrying');
}

export async function controlForms({ app, fingers }, look) {
  await app.edit(arm());
  for (const [name, item] of [
    ['switch', app.item('button').nth(0)],
    ['stop', app.item('button').nth(2)],
  ]) {
    await fingers.tap(item);
    await app.field('Press message').evaluate((field) => field.scrollIntoView({ block: 'center' }));
    await look(name);
    await app.closeWith('Close');
  }
  for (const [name, item, format] of [
    ['slider', app.item('slider').nth(0), '{v:byte}'],
    ['joystick', app.item('joystick'), 'X{x}Y{y};'],
  ]) {
    await fingers.tap(item);
    await app.button('More options').tap();
    await app.button(format).tap();
    await look(`${name}-format`);
    await app.field('Message format').fill('');
    await expect(app.dialog.getByRole('alert')).toHaveCount(0);
    await app.closeWith('Save');
  }
}
