import { pressButton, pressControl } from '@/e2e/actions';
import { enterPin, setPin } from '@/e2e/actions/lock';

const PIN = '2580';
const WRONG_PIN = '1111';

async function openLockScreen(page) {
  await setPin(page, PIN);
  await page.reload();
}

async function openBiometricsForm(page) {
  await setPin(page, PIN);
  await pressControl(page, 'switch', /Quick unlock/);
  await pressButton(page, 'Turn on');
}

async function enterWrongPins(page, attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await enterPin(page, WRONG_PIN);
  }
}

export const STATES = [
  { name: 'lock-settings-off' },
  { name: 'lock-settings-on', isVariant: true, prepareState: (page) => setPin(page, PIN) },
  {
    name: 'lock-reinstall-warning',
    isVariant: true,
    prepareState: (page) => pressButton(page, 'Set a PIN'),
  },
  {
    name: 'lock-pin-mismatch',
    async prepareState(page) {
      await pressButton(page, 'Set a PIN');
      await pressButton(page, 'I understand');
      await enterPin(page, PIN);
      await enterPin(page, WRONG_PIN);
    },
  },
  { name: 'lock-enable-biometrics', prepareState: openBiometricsForm },
  {
    name: 'lock-remove-pin-error',
    async prepareState(page) {
      await setPin(page, PIN);
      await pressButton(page, 'Remove PIN');
      await enterPin(page, WRONG_PIN);
    },
  },
  {
    name: 'lock-keypad',
    isVariant: true,
    async prepareState(page) {
      await openBiometricsForm(page);
      page.once('dialog', (biometricPrompt) => biometricPrompt.accept());
      await enterPin(page, PIN);
      await page.getByText('Quick unlock is on').waitFor();
      await page.reload();
      await enterPin(page, '25');
    },
  },
  {
    name: 'lock-lockout',
    async prepareState(page) {
      await openLockScreen(page);
      await enterWrongPins(page, 5);
    },
  },
  {
    name: 'lock-forgot-pin',
    isVariant: true,
    async prepareState(page) {
      await openLockScreen(page);
      await pressButton(page, 'Forgot PIN?');
    },
  },
  {
    name: 'lock-missing-credential',
    isVariant: true,
    async prepareState(page) {
      await setPin(page, PIN);
      await page.evaluate(() => localStorage.clear());
      await page.reload();
    },
  },
  {
    name: 'lock-read-error',
    isVariant: true,
    async prepareState(page) {
      await setPin(page, PIN);
      await page.evaluate(() => localStorage.setItem('pinCredential', 'invalid JSON'));
      await page.reload();
    },
  },
].map((state) => ({ path: '/settings/lock', ...state }));
