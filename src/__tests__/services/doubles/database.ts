import { NativeModules } from 'react-native';

/** What AsyncStorage's native module keeps. */
export const database = { rows: new Map(), unreadable: new Set(), full: false };

beforeEach(() => {
  Object.assign(database, { rows: new Map(), unreadable: new Set(), full: false });
});

/** The module answers later, through a callback, and its errors are plain objects. */
const later =
  (body) =>
  (...args) => {
    const done = args.pop();
    Promise.resolve()
      .then(() => body(...args))
      .then(
        (result) => done(null, result),
        ({ message }) => done({ message }),
      );
  };

Object.defineProperty(NativeModules, 'RNCAsyncStorage', {
  value: {
    getAllKeys: later(() => [...database.rows.keys()]),
    multiGet: later((keys) => {
      if (keys.some((key) => database.unreadable.has(key))) throw new Error('Row too big');
      return keys.map((key) => [key, database.rows.get(key) ?? null]);
    }),
    multiSet: later((pairs) => {
      if (database.full) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      pairs.forEach(([key, value]) => database.rows.set(key, value));
    }),
    multiRemove: later((keys) => keys.forEach((key) => database.rows.delete(key))),
  },
});
