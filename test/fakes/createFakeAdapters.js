import { createHash, randomBytes } from 'node:crypto';

import { createFakeFiles } from '@/test/fakes/createFakeFiles';
import { createFakeLinks } from '@/test/fakes/createFakeLinks';
import { createFakeSecureStore } from '@/test/fakes/createFakeSecureStore';
import { createFakeSqlite } from '@/test/fakes/createFakeSqlite';

function createAsyncMock(result) {
  return jest.fn(async () => result);
}

/** Returns the adapters of a device on which the app has never run. */
export async function createFakeAdapters() {
  return {
    biometrics: {
      getEnrolledType: createAsyncMock(null),
      authenticateUser: createAsyncMock(false),
    },
    clipboard: { copyText: createAsyncMock() },
    crypto: {
      createSalt: async () => randomBytes(16).toString('hex'),
      computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    files: createFakeFiles(),
    haptics: { playPulse: createAsyncMock() },
    links: createFakeLinks(),
    locale: { getRegionCode: jest.fn(() => 'GB') },
    screenPrivacy: { enableProtection: createAsyncMock(), disableProtection: createAsyncMock() },
    secureStore: createFakeSecureStore(),
    sqlite: await createFakeSqlite(),
    wakeLock: { acquireLock: createAsyncMock(), releaseLock: createAsyncMock() },
  };
}
