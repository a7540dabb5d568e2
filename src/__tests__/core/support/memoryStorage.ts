/** A key-value store that keeps its rows in `rows`. */
export const memoryStorage = (rows = new Map()) => ({
  rows,
  getAllKeys: async () => [...rows.keys()],
  getItem: async (key) => rows.get(key) ?? null,
  setItem: async (key, text) => void rows.set(key, text),
  removeItem: async (key) => void rows.delete(key),
});
