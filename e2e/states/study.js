import { getControl, pressButton, pressControl } from '@/e2e/actions';

async function runTimer(page, startLabel, elapsedTime) {
  await pressButton(page, startLabel);
  await getControl(page, 'button', 'Pause').waitFor();
  await page.clock.fastForward(elapsedTime);
}

export const STATES = [
  { name: 'study-timer-idle', path: '/study' },
  {
    name: 'study-timer-running',
    isVariant: true,
    path: '/study',
    prepareState: (page) => runTimer(page, 'Start focus', '08:00'),
  },
  {
    name: 'study-timer-paused-break',
    isVariant: true,
    path: '/study',
    async prepareState(page) {
      await pressControl(page, 'radio', 'Break, 5 minutes');
      await runTimer(page, 'Start break', '02:00');
      await pressButton(page, 'Pause');
    },
  },
  {
    name: 'study-timer-finished',
    isVariant: true,
    path: '/study',
    prepareState: (page) => runTimer(page, 'Start focus', '25:00'),
  },
  { name: 'study-planner-empty', isVariant: true, path: '/study/planner', sample: 'empty' },
  { name: 'study-planner-list', path: '/study/planner' },
  {
    name: 'study-task-form-error',
    path: '/forms/study-task',
    async prepareState(page) {
      await pressControl(page, 'radio', 'Tomorrow');
      await pressButton(page, 'Save');
    },
  },
  { name: 'study-tips', path: '/study/tips' },
];
