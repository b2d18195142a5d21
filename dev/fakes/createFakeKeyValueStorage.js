/** In-memory `platform.keyValueStorage`. `items` is the backing Map. */
export function createFakeKeyValueStorage(items = new Map()) {
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      items.set(key, value);
    },
    async setMany(valuesByKey) {
      Object.entries(valuesByKey).forEach(([key, value]) =>
        items.set(key, value),
      );
    },
    async removeItem(key) {
      items.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => items.delete(key));
    },
  };
}
