export async function examples({ app, page }, look) {
  for (const name of ['Rover', 'Greenhouse', 'One-letter car']) {
    await app.start();
    await app.addExample(name);
    await app.open(name);
    await app.connect('Demo rover');
    await page.waitForTimeout(2500);
    await look(name);
  }
}

export async function motorTuning({ app, page, fingers }, look) {
  await app.start();
  await app.addExample('Motor tuning');
  await app.open('Motor tuning');
  await app.connect('Demo rover');
  await fingers.drag(app.item('slider').last().getByTestId('touch-area'), 110, 0);
  await fingers.tap(app.item('button').first());
  await page.waitForTimeout(4000);
  await look('ringing');
}
