import { pressButton } from '@/e2e/actions';

const BREATHING_OPTIONS = { path: '/breathing', sample: 'empty' };

// `fastForward` fires an interval once for each call. `runFor` would render every animation frame.
async function runSession(page, durationSeconds) {
  await pressButton(page, 'Start');
  for (let second = 0; second < durationSeconds; second += 1) {
    await page.clock.fastForward(1000);
  }
}

export const STATES = [
  { ...BREATHING_OPTIONS, name: 'breathing-start' },
  { ...BREATHING_OPTIONS, name: 'breathing-running', prepareState: (page) => runSession(page, 17) },
  {
    ...BREATHING_OPTIONS,
    name: 'breathing-reduced-motion',
    isVariant: true,
    async prepareState(page) {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await runSession(page, 9);
    },
  },
  {
    ...BREATHING_OPTIONS,
    name: 'breathing-paused',
    isVariant: true,
    async prepareState(page) {
      await pressButton(page, 'Start');
      await pressButton(page, 'Pause');
    },
  },
  {
    ...BREATHING_OPTIONS,
    name: 'breathing-finished',
    isVariant: true,
    prepareState: (page) => runSession(page, 70),
  },
];
