import { readFile } from 'node:fs/promises';

import { everyItem, expect, itemLike, panelWith, test } from './support/test';

const namesOf = (app) => async () => (await app.stored()).map(({ name }) => name).sort();

test('New needs a name, and offers landscape', async ({ app }) => {
  await app.start();
  await app.button('New').tap();
  await app.field('Name').fill('   ');
  await expect(app.button('Create')).toBeDisabled();
  await app.field('Name').fill(' Boat ');
  await app.dialog.getByRole('radio', { name: 'Landscape' }).tap();
  await app.closeWith('Create');
  await expect(app.text('Add your first item')).toBeVisible();
  expect(await app.stored()).toMatchObject([
    { name: 'Boat', orientation: 'landscape', canvasWidth: 915, canvasHeight: 356 },
  ]);
});

test('Rename and Duplicate keep names apart', async ({ app }) => {
  await app.start(panelWith(everyItem.items));
  await app.choose('Menu for Car', 'Duplicate');
  await app.choose('Menu for Car (2)', 'Duplicate');
  await app.choose('Menu for Car', 'Rename');
  await app.field('Name').fill('Crane');
  await app.closeWith('Rename');
  await expect(app.text('Crane')).toBeVisible();
  await expect.poll(namesOf(app)).toEqual(['Car (2)', 'Car (3)', 'Crane']);
});

test('Delete asks first, and the last one stays deleted', async ({ app, page }) => {
  await app.start(panelWith([]));
  await app.choose('Menu for Car', 'Delete');
  await app.closeWith('Cancel');
  await expect.poll(namesOf(app)).toEqual(['Car']);
  await app.choose('Menu for Car', 'Delete');
  await app.closeWith('Delete');
  await page.reload();
  await expect(app.text('No interfaces yet')).toBeVisible();
});

test('a file as an editor saves it is previewed, and Cancel adds nothing', async ({ app }) => {
  const text = JSON.stringify(everyItem, null, '\t').replaceAll('\n', '\r\n');
  await app.start();
  await app.pickFile(`\uFEFF${text}`);
  await expect(app.dialog).toContainText('Every item');
  await expect(app.dialog.getByTestId('thumbnail')).toBeVisible();
  await app.closeWith('Cancel');
  expect(await app.stored()).toEqual([]);
});

test('a refusal names the item and the field', async ({ app }) => {
  const items = [itemLike('led'), itemLike('led'), itemLike('slider', { props: { max: 0 } })];
  await app.start();
  await app.pickFile(JSON.stringify(panelWith(items)));
  await expect(app.dialog).toContainText('Item 3 (slider): min must be less than max');
});

test('a failed save is shown, keeps the Editor open, and can be retried', async ({ app }) => {
  await app.edit(panelWith([]));
  await app.set('storage', { writeMode: 'full' });
  await app.add('LED');
  await expect(app.text('Changes not saved.')).toBeVisible();
  await app.button('Save').tap();
  await app.button('Retry').tap();
  await expect(app.button('Undo')).toBeVisible();
  expect(await app.stored()).toMatchObject([{ items: [] }]);

  await app.set('storage', { writeMode: 'ok' });
  await app.button('Retry').tap();
  await expect(app.text('Changes not saved.')).toBeHidden();
  expect(await app.stored()).toMatchObject([{ items: [{ type: 'led' }] }]);
});

test('damaged and newer records are kept, and the rest still open', async ({ app, page }) => {
  const newer = panelWith([], { name: 'Boat', schemaVersion: 2 });
  const records = () => page.evaluate(() => ({ ...localStorage }));
  await app.start(everyItem, newer);
  await page.evaluate(() => localStorage.setItem('interface:torn', '{"schemaVersion":1,"na'));
  const before = await records();
  await page.reload();

  await app.text('Damaged').tap();
  await expect(app.dialog).toContainText('It is kept as it is');
  await app.closeWith('OK');
  await app.text('Needs an update').tap();
  await expect(app.dialog).toContainText('Update the app to open it');
  await app.closeWith('OK');
  await app.open('Every item');
  await expect(app.item('joystick')).toBeVisible();
  expect(await records()).toEqual(before);
});

test('a save that never ends is reported, and Export keeps the change', async ({ app, page }) => {
  await app.edit(panelWith([]));
  await app.set('storage', { writeMode: 'hang' });
  await app.add('LED');
  await app.button('Save').tap();
  const notice = page.getByText(/storage is not answering/).filter({ visible: true });
  await expect(notice).toContainText('Closing the app loses the changes. Export keeps them');

  const download = page.waitForEvent('download');
  await app.button('Export').tap();
  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported).toMatchObject({ name: 'Car', items: [{ type: 'led' }] });

  await app.set('storage', { writeMode: 'ok' });
  await app.add('Label');
  await expect(notice).toBeHidden();
  expect((await app.stored())[0].items).toHaveLength(2);
});

test('Rename refuses a name that is taken, and says so', async ({ app }) => {
  await app.start(panelWith([]), panelWith([], { name: 'Car (2)' }));
  await app.choose('Menu for Car (2)', 'Rename');
  await app.field('Name').fill('Car ');
  await expect(app.dialog).toContainText('Another interface already has this name');
  await expect(app.button('Rename')).toBeDisabled();
  await app.field('Name').fill('Car (2)');
  await expect(app.button('Rename')).toBeEnabled();
});

test('the preview names an unknown field, and says that tiny items grow', async ({ app }) => {
  const heartBeat = { message: 'hb', everyMs: 250 };
  await app.start();
  await app.pickFile(JSON.stringify(panelWith([itemLike('led', { w: 8, h: 8 })], { heartBeat })));
  await expect(app.dialog).toContainText('“heartBeat” is an unknown field');
  await expect(app.dialog).toContainText('1 item is too small to use');
  await app.closeWith('Confirm');
  expect(await app.stored()).toMatchObject([{ heartbeat: null, items: [{ w: 48, h: 48 }] }]);
});

test('a mistake in the JSON is refused with its line', async ({ app }) => {
  await app.start();
  await app.pickFile(JSON.stringify(everyItem, null, 2).replace(',', ''));
  await expect(app.dialog).toContainText('File is not a valid interface');
  await expect(app.dialog).toContainText('Line 2: a comma is missing');
});

test('a large interface opens with every control and indicator drawn', async ({ app }) => {
  const items = Array.from({ length: 30 }, (_, index) => itemLike(index % 2 ? 'led' : 'button'));
  await app.start(panelWith(items));
  await app.open('Car');
  await expect(app.item('button').getByRole('button')).toHaveCount(15);
  await expect(app.item('led').getByRole('img', { name: /no reading/ })).toHaveCount(15);
});
