import { database } from './doubles/database';
import './doubles/expoModules';

import { createServices } from '../../services';

const { storage } = createServices();

test('stores, lists and removes records', async () => {
  await storage.setItem('a', 'Тачка 🚗');
  await storage.setItem('b', '2');
  await storage.removeItem('b');
  expect(await storage.getAllKeys()).toEqual(['a']);
  expect(await storage.getItem('a')).toBe('Тачка 🚗');
  expect(await storage.getItem('b')).toBeNull();
});

test('a full store rejects the write', async () => {
  database.full = true;
  await expect(storage.setItem('a', '1')).rejects.toThrow('full');
});

test('an unreadable row fails alone, even among reads made together', async () => {
  database.rows.set('a', '1').set('b', '2');
  database.unreadable.add('a');
  const [a, b] = await Promise.allSettled([storage.getItem('a'), storage.getItem('b')]);
  expect(a.status).toBe('rejected');
  expect(b.value).toBe('2');
});
