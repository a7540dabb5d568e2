export async function examples({ app, page }, look) {
  for (const name of ['Rover', 'Greenhouse', 'One-letter car', 'Motor tuning']) {
    await app.start();
    await app.addExample(name);
    await app.open(name);
    await app.connect('Demo rover');
    await page.waitForTimeout(2500);
    await look(name);
  }
}
