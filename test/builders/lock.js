import { savePinCredential } from '@/db/repositories/lockSecrets';
import { createPinCredential } from '@/lib/pinCredential';
import { pressButton } from '@/test/actions';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { navigateTo, renderApp } from '@/test/renderApp';

const DEFAULT_PIN = '2580';

export async function enterPin(pin) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

/** Returns fake adapters whose secure store holds the credential for `pin`. */
export async function buildAdaptersWithPin(pin = DEFAULT_PIN) {
  const adapters = await createFakeAdapters();
  await savePinCredential(adapters.secureStore, await createPinCredential(adapters.crypto, pin));
  return adapters;
}

/** Like `renderApp`, with the lock enabled for `pin`. The app is on its lock screen. */
export async function renderLockedApp({ pin, settings, adapters, ...options } = {}) {
  return renderApp({
    ...options,
    settings: { lockEnabled: true, ...settings },
    adapters: adapters ?? (await buildAdaptersWithPin(pin)),
  });
}

/** Like `renderLockedApp`, then enters `pin` and navigates to `url`. */
export async function renderUnlockedApp({ pin = DEFAULT_PIN, url = '/', ...options } = {}) {
  const adapters = await renderLockedApp({ pin, ...options });
  await navigateTo(url);
  return adapters;
}
