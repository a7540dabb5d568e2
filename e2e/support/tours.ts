import { everyItem, expect, itemLike, panelWith, pointIn } from './test';

const LONGEST_NAME = 'Wheelchair-mounted watering arm, Mk WWWW';
const LONGEST_LABEL = 'Left rear wheel motor controller temperature\n'.repeat(5).slice(0, 200);
const READINGS = 't 31\nbat 782\nd 18\na 253\nb 198\n';

const restyled = (name, changes) =>
  panelWith(
    everyItem.items.map(({ type }) => itemLike(type, changes)),
    { name },
  );

/** Walks that pass every screen, sheet, dialog and state. Each calls `look(name)` at its stops. */
export const tours = {
  async list({ app, page }, look) {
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
    await app.set('storage', { writeMode: 'full' });
    await app.choose('Menu for Rover', 'Duplicate');
    await look('save-failed');
    await app.start();
    await app.choose('More', 'About');
    await look('about');
  },

  async picker({ app }, look) {
    const visit = async (name, standIn, fields) => {
      await app.set(standIn, fields);
      await app.button('Connect').tap();
      await look(name);
      await app.button('Back').tap();
    };
    await app.drive(everyItem);
    await app.button('Disconnect').tap();
    await visit('devices', 'link', {});
    await visit('none-paired', 'link', { paired: [] });
    await visit('off', 'bluetooth', { enabled: false });
    await visit('denied', 'bluetooth', { permission: 'denied' });
    await visit('no-adapter', 'bluetooth', { adapter: false });
    await app.button('Back').tap();
    await app.set('bluetooth', { supported: false });
    await app.open(everyItem.name);
    await look('ios-run');
    await app.state.tap();
    await look('ios');
  },

  async run({ app, fingers }, look) {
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
  },

  async extremes({ app }, look) {
    const panels = {
      'long-labels': restyled(LONGEST_NAME, { label: LONGEST_LABEL }),
      'size-8': restyled('Size 8', { textSize: 8 }),
      'size-48': restyled('Size 48', { textSize: 48 }),
    };
    for (const [name, panel] of Object.entries(panels)) {
      await app.drive(panel);
      await app.push(READINGS);
      await look(name);
    }
  },

  async editor({ app, fingers }, look) {
    await app.start(panelWith([]));
    await app.open('Car');
    await look('run-empty');
    await app.button('Add items').tap();
    await look('empty');
    await app.button('Add').tap();
    await look('add');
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
  },

  async properties({ app, fingers }, look) {
    await app.edit(everyItem);
    for (const { type } of everyItem.items) {
      await fingers.tap(app.item(type));
      await look(type);
      await app.closeWith('Close');
    }
    await fingers.tap(app.item('level'));
    await app.field('Min').fill('900');
    await app.field('Readout').fill('sqrt({v})');
    await look('errors');
    await app.button('Bar colour').tap();
    await app.button('Colour wheel').tap();
    await app.field('Hex').fill('7048e8');
    await look('colour');
  },

  async examples({ app, page }, look) {
    for (const name of ['Rover', 'Greenhouse', 'One-letter car']) {
      await app.start();
      await app.addExample(name);
      await app.open(name);
      await app.connect('Demo rover');
      await page.waitForTimeout(2500);
      await look(name);
    }
  },
};
