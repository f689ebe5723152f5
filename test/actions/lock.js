import { savePin } from '@/db/repositories/lockSecrets';
import { pressButton } from '@/test/actions';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { navigateTo, renderApp } from '@/test/renderApp';

const DEFAULT_PIN = '2580';
const WRONG_PIN = '1111';

export async function enterPin(pin) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

export async function enterWrongPins(attemptCount) {
  await enterPin(WRONG_PIN.repeat(attemptCount));
}

/** Accepts the reinstall warning, then enters a PIN and its confirmation. */
export async function enterNewPin(pin, confirmationPin = pin) {
  await pressButton('I understand');
  await enterPin(pin);
  await enterPin(confirmationPin);
}

/** Returns fake adapters whose secure store holds the credential for `pin`. */
export async function createAdaptersWithPin(pin = DEFAULT_PIN) {
  const adapters = await createFakeAdapters();
  await savePin(adapters, pin);
  return adapters;
}

/** Like `renderApp`, with the lock enabled for `pin`. The app is on its lock screen. */
export async function renderLockedApp({ pin, settings, adapters, ...options } = {}) {
  return renderApp({
    ...options,
    settings: { lockEnabled: true, ...settings },
    adapters: adapters ?? (await createAdaptersWithPin(pin)),
  });
}

/** Like `renderLockedApp`, then enters `pin` and navigates to `url`. */
export async function renderUnlockedApp({ pin = DEFAULT_PIN, url = '/', ...options } = {}) {
  const adapters = await renderLockedApp({ pin, ...options });
  await enterPin(pin);
  await navigateTo(url);
  return adapters;
}
