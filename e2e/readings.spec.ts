import { everyItem, expect, itemLike, panelWith, test } from './support/test';

const DIMMED = 'rgb(95, 107, 112)';

test('a level clamps its bar and readout, and marks a reading out of range', async ({ app }) => {
  const level = app.item('level');
  const barWidth = async () => Number(await level.getByTestId('bar').getAttribute('width'));
  await app.drive(everyItem);
  await expect(level).toContainText('—');
  await app.push('bat 900\n');
  await expect(level).toHaveText('Battery▲ 8.4 V');
  const full = await barWidth();
  await app.push('bat 660\r\n');
  await expect(level).toHaveText('Battery6.6 V');
  expect(await barWidth()).toBeCloseTo(full / 4);
  await app.push('bat -5\r');
  await expect(level).toHaveText('Battery▼ 6.0 V');
  expect(await barWidth()).toBe(0);
});

test('a reading reaches every label that listens, as a template or after the text', async ({
  app,
}) => {
  const labels = [
    { label: 'Range\n{v}/100 m' },
    { label: 'Range' },
    { label: '{v}/0' },
    { label: 'Keep {v} dry', props: { listenId: null } },
  ];
  await app.drive(
    panelWith(labels.map((text, row) => itemLike('label', { ...text, y: row * 90 }))),
  );
  await app.push('d 1');
  await app.push('25\n');
  await expect(app.item('label')).toHaveText(['Range1.25 m', 'Range 125', '—', 'Keep {v} dry']);
});

test('the last value stays, dimmed, when the sensor fails or the link ends', async ({ app }) => {
  await app.drive(everyItem);
  await app.push('d 18\n');
  await expect(app.text('18 cm')).not.toHaveCSS('color', DIMMED);
  await app.push('d nan\n');
  await expect(app.text('18 cm')).toHaveCSS('color', DIMMED);
  await app.push('d 19\n');
  await expect(app.text('19 cm')).not.toHaveCSS('color', DIMMED);
  await app.button('Disconnect').tap();
  await expect(app.text('19 cm')).toHaveCSS('color', DIMMED);
});

test('after a reconnect, each indicator is stale until its own id is heard', async ({ app }) => {
  await app.drive(everyItem);
  await app.push('d 18\nt 10\nbat 700\na 253\n');
  await expect(app.text('18 cm')).toBeVisible();
  await expect(app.testId('stale')).toHaveCount(0);
  await app.drop();
  await expect(app.testId('stale')).toHaveCount(4);
  await expect(app.state).toHaveText(/^Connected/);
  await app.push('d 19\nbat 700\na 253\n');
  await expect(app.testId('stale')).toHaveCount(1);
  await expect(app.item('led').getByLabel('Hot: off, stale')).toBeVisible();
});
