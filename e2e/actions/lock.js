import { getControl, pressButton } from '@/e2e/actions';

export async function enterPin(page, pin) {
  await getControl(page, 'img', '0 of 4 numbers entered').waitFor();
  for (const digit of pin) {
    await pressButton(page, digit);
  }
}

/** Sets `pin` from the lock settings screen, and returns to that screen. */
export async function setPin(page, pin) {
  await pressButton(page, 'Set a PIN');
  await pressButton(page, 'I understand');
  await enterPin(page, pin);
  await enterPin(page, pin);
  await getControl(page, 'heading', 'App lock is on').waitFor();
}
