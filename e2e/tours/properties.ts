import { everyItem, itemLike, panelWith } from '../support/test';

export async function properties({ app, fingers }, look) {
  await app.edit(everyItem);
  for (const { type } of everyItem.items) {
    await fingers.tap(app.item(type));
    await look(type);
    await app.closeWith('Close');
  }
  await fingers.tap(app.item('joystick'));
  await app.button('Duplicate').tap();
  await app.dialog.getByText('This is the copy.').waitFor();
  await look('copy');
  await app.closeWith('Delete item');
  await fingers.tap(app.item('level'));
  await app.field('Min').fill('900');
  await app.field('Readout').fill('sqrt({v})');
  await look('errors');
  await app.button('Bar colour').tap();
  await app.button('Colour wheel').tap();
  await app.field('Hex').fill('7048e8');
  await look('colour');

  await app.edit(panelWith([itemLike('label', { labelColor: '#FFFFFF' })], { name: 'Pale' }));
  await fingers.tap(app.item('label'));
  await app.button('Fix Text colour').tap();
  await look('invisible-text');
}
