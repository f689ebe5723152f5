import { pressButton } from '@/e2e/actions';

export const STATES = [
  { name: 'onboarding-welcome', sample: 'onboarding' },
  {
    name: 'onboarding-privacy',
    sample: 'onboarding',
    prepareState: (page) => pressButton(page, 'Next'),
  },
  {
    name: 'onboarding-pace',
    sample: 'onboarding',
    async prepareState(page) {
      await pressButton(page, 'Next');
      await pressButton(page, 'Next');
    },
  },
  {
    name: 'onboarding-character',
    sample: 'onboarding',
    prepareState: (page) => pressButton(page, 'Skip'),
  },
];
