// These values are in the secure store, so no SQLite transaction covers them.

const PIN_CREDENTIAL_KEY = 'pinCredential';
const PIN_ATTEMPTS_KEY = 'pinAttempts';

/** `credential` is `{ salt, hash }`. They are one value, so that a crash cannot separate them. */
export function savePinCredential(secureStore, credential) {
  return secureStore.setItem(PIN_CREDENTIAL_KEY, JSON.stringify(credential));
}

export async function deleteLockSecrets(secureStore) {
  await secureStore.deleteItem(PIN_CREDENTIAL_KEY);
  await secureStore.deleteItem(PIN_ATTEMPTS_KEY);
}
