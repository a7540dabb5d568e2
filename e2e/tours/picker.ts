import { everyItem } from '../support/test';

export async function picker({ app }, look) {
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
}
