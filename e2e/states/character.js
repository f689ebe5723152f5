import { enterText, pressButton, pressControl } from '@/e2e/actions';

export const STATES = [
  {
    name: 'character-hair',
    path: '/character',
    prepareState: (page) => pressControl(page, 'radio', 'Hair'),
  },
  {
    name: 'character-scarf-colour',
    isVariant: true,
    path: '/character',
    async prepareState(page) {
      await pressControl(page, 'radio', 'Hair');
      await pressControl(page, 'radio', 'Hijab');
      await pressControl(page, 'radio', 'Scarf colour');
    },
  },
  {
    name: 'character-nickname-error',
    isVariant: true,
    path: '/character',
    async prepareState(page) {
      await enterText(page, 'Nickname', 'Captain Marshmallow the Third');
      await pressButton(page, 'Save');
    },
  },
];
