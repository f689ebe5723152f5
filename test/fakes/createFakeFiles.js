/** Returns the part of the Blob interface that the app uses. `content` is text or bytes. */
export function createFakeBlob(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { size: bytes.length, arrayBuffer: async () => bytes.buffer };
}

/** The picker resolves with `pickedBlob`, which may be a promise. `null` means that the user cancels. */
export function createFakeFiles() {
  const files = {
    pickedBlob: null,
    clearCachedFiles: jest.fn(async () => {}),
    shareJsonFile: jest.fn(async () => {}),
    sharePdfFile: jest.fn(async () => {}),
    pickFile: jest.fn(async (readBlob) => {
      const blob = await files.pickedBlob;
      return blob === null ? null : readBlob(blob);
    }),
  };
  return files;
}
