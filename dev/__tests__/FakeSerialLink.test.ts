import { FakeBluetooth } from '../FakeBluetooth';
import { FakeSerialLink, LOOPBACK } from '../FakeSerialLink';

jest.useFakeTimers();

async function connected(link = new FakeSerialLink()) {
  await Promise.all([link.connect(LOOPBACK.address), jest.advanceTimersByTime(link.connectMs)]);
  return link;
}

test('a stalled write arrives when the stall ends, and fails if the link drops first', async () => {
  const link = await connected();
  link.writeMode = 'stall';
  const late = link.write('F');
  expect(link.writes).toEqual([]);
  link.writeMode = 'deliver';
  await late;

  link.writeMode = 'stall';
  const lost = link.write('S');
  link.drop();
  await expect(lost).rejects.toThrow('closed');
  expect(link.writes.map(({ text }) => text)).toEqual(['F']);
});

test('turning Bluetooth off drops the link, and no connect succeeds', async () => {
  const bluetooth = new FakeBluetooth();
  const link = await connected(new FakeSerialLink(undefined, bluetooth));
  bluetooth.enabled = false;
  expect(link.connected).toBe(false);
  await expect(link.connect(LOOPBACK.address)).rejects.toThrow('Bluetooth is off');
});

test('a long run keeps only the newest writes', async () => {
  const link = await connected();
  for (let count = 1; count <= 25_000; count += 1) link.write(String(count));
  expect(link.writes.length).toBeLessThanOrEqual(20_000);
  expect(link.writes.at(-1).text).toBe('25000');
});
