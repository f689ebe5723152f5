import * as biometrics from '@/adapters/biometrics';
import * as clipboard from '@/adapters/clipboard';
import * as crypto from '@/adapters/crypto';
import * as files from '@/adapters/files';
import * as haptics from '@/adapters/haptics';
import * as links from '@/adapters/links';
import * as locale from '@/adapters/locale';
import * as screenPrivacy from '@/adapters/screenPrivacy';
import * as secureStore from '@/adapters/secureStore';
import * as sqlite from '@/adapters/sqlite';
import * as wakeLock from '@/adapters/wakeLock';

export const deviceAdapters = {
  biometrics,
  clipboard,
  crypto,
  files,
  haptics,
  links,
  locale,
  screenPrivacy,
  secureStore,
  sqlite,
  wakeLock,
};
