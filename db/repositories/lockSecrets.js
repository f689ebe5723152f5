// These values are in the secure store, so no SQLite transaction covers them.

import {
  addFailedAttempt,
  clampLockoutDeadline,
  getLockoutSeconds,
  INITIAL_PIN_ATTEMPTS,
} from '@/lib/lock/lockout';
import { createPinCredential, matchesPinCredential } from '@/lib/lock/pinCredential';

// The salt and the hash are one value, so that a crash cannot separate them.
const PIN_CREDENTIAL_KEY = 'pinCredential';
const PIN_ATTEMPTS_KEY = 'pinAttempts';

async function readJson(secureStore, key) {
  const json = await secureStore.getItem(key);
  return json === null ? null : JSON.parse(json);
}

function writeJson(secureStore, key, value) {
  return secureStore.setItem(key, JSON.stringify(value));
}

async function loadPinAttempts(secureStore, nowMs) {
  const storedAttempts = (await readJson(secureStore, PIN_ATTEMPTS_KEY)) ?? INITIAL_PIN_ATTEMPTS;
  const lockoutDeadlineMs = clampLockoutDeadline(storedAttempts.lockoutDeadlineMs, nowMs);
  const attempts = { ...storedAttempts, lockoutDeadlineMs };
  if (lockoutDeadlineMs !== storedAttempts.lockoutDeadlineMs) {
    await writeJson(secureStore, PIN_ATTEMPTS_KEY, attempts);
  }
  return attempts;
}

export async function getPinStatus({ secureStore }, nowMs) {
  const credential = await readJson(secureStore, PIN_CREDENTIAL_KEY);
  const { failureCount, lockoutDeadlineMs } = await loadPinAttempts(secureStore, nowMs);
  return {
    isCredentialMissing: credential === null,
    failureCount,
    lockoutSeconds: getLockoutSeconds(lockoutDeadlineMs, nowMs),
  };
}

/** Resolves to whether `pin` is accepted. During a lockout, no PIN is accepted or counted. */
export async function verifyPin({ secureStore, crypto }, pin, nowMs) {
  const credential = await readJson(secureStore, PIN_CREDENTIAL_KEY);
  const attempts = await loadPinAttempts(secureStore, nowMs);
  if (credential === null || nowMs < attempts.lockoutDeadlineMs) {
    return false;
  }
  // The count is written first, so that a failed write or a crash cannot leave an attempt uncounted.
  await writeJson(secureStore, PIN_ATTEMPTS_KEY, addFailedAttempt(attempts, nowMs));
  const isCorrect = await matchesPinCredential(crypto, credential, pin);
  if (isCorrect) {
    await writeJson(secureStore, PIN_ATTEMPTS_KEY, INITIAL_PIN_ATTEMPTS);
  }
  return isCorrect;
}

export async function savePin({ secureStore, crypto }, pin) {
  await writeJson(secureStore, PIN_ATTEMPTS_KEY, INITIAL_PIN_ATTEMPTS);
  await writeJson(secureStore, PIN_CREDENTIAL_KEY, await createPinCredential(crypto, pin));
}

export async function deleteLockSecrets({ secureStore }) {
  await secureStore.deleteItem(PIN_CREDENTIAL_KEY);
  await secureStore.deleteItem(PIN_ATTEMPTS_KEY);
}
