export function createFakeSecureStore() {
  const items = new Map();
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
    deleteItem: jest.fn(async (key) => {
      items.delete(key);
    }),
  };
}
