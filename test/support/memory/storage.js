/** AsyncStorage in memory, with a phone's limits. `beforeWrite` may throw, to fail that write. */
export function memoryStorage({ capacity = Infinity, largestValue = Infinity } = {}) {
  const values = new Map();
  const sizeOf = (key) => (values.has(key) ? key.length + values.get(key).length : 0);

  const storage = {
    values,
    capacity,
    beforeWrite() {},
    size: () => [...values.keys()].reduce((size, key) => size + sizeOf(key), 0),

    async getItem(key) {
      if (sizeOf(key) > largestValue) throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    async setItem(key, value) {
      storage.beforeWrite(key);
      const size = storage.size() - sizeOf(key) + key.length + value.length;
      if (size > storage.capacity) throw new Error('database or disk is full');
      values.set(key, value);
    },
    async removeItem(key) {
      storage.beforeWrite(key);
      values.delete(key);
    },
  };
  return storage;
}
