/** `fields` are stored as JSON, as the app stores them. */
export function createMemoryKeyValueStorage(fields = {}) {
  const valuesByKey = new Map(Object.entries(fields).map(([key, value]) => [key, JSON.stringify(value)]));

  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
    getAllKeys: async () => [...valuesByKey.keys()],
  };
}
