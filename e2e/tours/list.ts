import { everyItem, expect, itemLike, panelWith } from '../support/test';
import { LONGEST_NAME } from './samples';

export async function list({ app, page }, look) {
  await app.start();
  await expect(app.text('No interfaces yet')).toBeVisible();
  await look('empty');
  await app.button('New').tap();
  await look('new');
  await app.field('Name').fill(`${LONGEST_NAME}!`);
  await look('new-too-long');
  await app.closeWith('Cancel');
  await app.pickFile(JSON.stringify(panelWith([itemLike('slider', { props: { max: 0 } })])));
  await look('import-refused');
  await app.closeWith('OK');
  await app.pickFile(JSON.stringify({ ...everyItem, heartBeat: null, notes: '' }));
  await look('import-warnings');
  await app.closeWith('Cancel');
  await app.button('Add an example').tap();
  await look('examples');
  await app.text('Rover').tap();
  await expect(app.button('Confirm')).toBeVisible();
  await look('import-preview');
  await app.closeWith('Confirm');
  await app.start(
    everyItem,
    panelWith([], { name: LONGEST_NAME, updatedAt: '2025-11-28T09:00:00Z' }),
    panelWith([], { name: 'Crane', throttleMs: -1 }),
    panelWith([], { name: 'Boat', schemaVersion: 2 }),
  );
  await expect(app.text('Damaged')).toBeVisible();
  await look('list');
  await app.button('Menu for Rover').tap();
  await look('menu');
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await look('delete');
  await app.closeWith('Cancel');
  await app.choose('Menu for Rover', 'Rename');
  await app.field('Name').fill(everyItem.name);
  await look('name-taken');
  await app.closeWith('Cancel');
  await app.set('storage', { writeMode: 'full' });
  await app.choose('Menu for Rover', 'Duplicate');
  await look('save-failed');
  await app.start();
  await app.choose('More', 'About');
  await look('about');
}
