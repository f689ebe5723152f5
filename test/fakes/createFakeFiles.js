/** Returns the part of the Blob interface that the app uses. `content` is text or bytes. */
export function createFakeBlob(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { size: bytes.length, arrayBuffer: async () => bytes.buffer };
}

/**
 * As on Android, a shared JSON file stays in `cachedFiles` until the cache is cleared. The picker
 * returns `pickedBlob`, which can be a promise. `null` means that the user cancels.
 */
export function createFakeFiles() {
  const files = {
    cachedFiles: [],
    pickedBlob: null,
    clearCachedFiles: jest.fn(async () => {
      files.cachedFiles = [];
    }),
    shareJsonFile: jest.fn(async (file) => {
      files.cachedFiles = [file];
    }),
    sharePdfFile: jest.fn(async () => {}),
    revokeSharedFile: jest.fn(async () => {}),
    pickFile: jest.fn(async (readBlob) => {
      const blob = await files.pickedBlob;
      return blob === null ? null : readBlob(blob);
    }),
  };
  return files;
}
