export function createFakeFiles() {
  return { shareJsonFile: jest.fn(async () => {}) };
}
