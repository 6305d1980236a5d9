/** Serves as both `keyValueStorage` and `secureStorage`. */
export function createFakeKeyValueStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`value for key "${key}" must be a string, got ${typeof value}`);
      }
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
