import { pressButton } from '@/e2e/actions';

export const STATES = [
  { name: 'onboarding-welcome', sample: 'onboarding' },
  {
    name: 'onboarding-privacy',
    isVariant: true,
    sample: 'onboarding',
    prepareState: (page) => pressButton(page, 'Next'),
  },
  {
    name: 'onboarding-pace',
    isVariant: true,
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
