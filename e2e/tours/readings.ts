import { everyItem, expect, panelWith } from '../support/test';

export async function readings({ app, page }, look) {
  const { width, height } = page.viewportSize();
  const canvas = {
    canvasWidth: width,
    canvasHeight: height - 104,
    orientation: width > height ? 'landscape' : 'portrait',
  };
  await app.drive(panelWith([], { name: 'Garden', ...canvas }), 'Demo weather station');
  await expect(app.testId('state-mark')).toBeVisible();
  await look('offer');
  await app.state.tap();
  await look('traffic-unread');
  await app.button('Find readings', app.dialog).tap();
  await expect(app.testId('found-value')).toHaveCount(4);
  await look('found');
  await app.closeWith('Confirm');
  await look('plotted');
  await app.state.tap();
  await app.dialog.getByRole('radio', { name: 'Text' }).tap();
  for (const command of ['help', '1']) {
    await app.field('Command').fill(command);
    await app.button('Send').tap();
  }
  await expect(app.testId('log')).toContainText(/Battery.*Choose>/);
  await look('terminal');
  await app.closeWith('Close');
  await app.button('Edit').tap();
  await app.button('Connection settings').tap();
  await app.button('Add pattern').tap();
  await app.field('Pattern 4').fill('Batery: {volts} V');
  await app.field('Line end').scrollIntoViewIfNeeded();
  await look('patterns');
}

export async function oddReadings({ app }, look) {
  await app.drive(everyItem);
  await app.push('Boot took 412 ms\n');
  for (const value of [-1517.25, -1498.5, 'nan', -1502.75]) {
    await app.push(`Left rear wheel motor controller speed: ${value} rpm, 48.858370,2.294481\n`);
  }
  await look('mark');
  await app.state.tap();
  await app.button('Pause', app.dialog).tap();
  await look('paused');
  await app.button('Find readings', app.dialog).tap();
  await expect(app.testId('found-value')).toHaveCount(3);
  await app.dialog.getByRole('textbox').first().fill('left speed');
  await look('bad-id');
}
