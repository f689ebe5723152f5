import * as clipboard from '@/adapters/clipboard';
import * as crypto from '@/adapters/crypto';
import * as links from '@/adapters/links';
import * as locale from '@/adapters/locale';
import * as biometrics from '@/dev/adapters/biometrics';
import * as files from '@/dev/adapters/files';
import * as secureStore from '@/dev/adapters/secureStore';
import * as sqlite from '@/dev/adapters/sqlite';

async function noop() {}

export const previewAdapters = {
  biometrics,
  clipboard,
  crypto,
  files,
  haptics: { playPulse: noop },
  links,
  locale,
  screenPrivacy: { enableProtection: noop, disableProtection: noop },
  secureStore,
  sqlite,
  wakeLock: { acquireLock: noop, releaseLock: noop },
};
