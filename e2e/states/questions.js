import { enterText, pressButton, selectMenuItem } from '@/e2e/actions';

export const STATES = [
  { name: 'questions-empty', isVariant: true, path: '/questions', sample: 'empty' },
  { name: 'questions-list', path: '/questions' },
  {
    name: 'questions-menu',
    path: '/questions',
    prepareState: (page) => pressButton(page, /^Options for/),
  },
  {
    name: 'questions-delete-dialog',
    path: '/questions',
    prepareState: (page) =>
      selectMenuItem(page, 'Is there anything I can do about cramps during PE?', 'Delete'),
  },
  {
    name: 'questions-form-error',
    path: '/forms/question',
    prepareState: (page) => pressButton(page, 'Save'),
  },
  {
    name: 'questions-saved-toast',
    isVariant: true,
    path: '/questions',
    async prepareState(page) {
      await pressButton(page, 'Add a question');
      await enterText(page, 'Your question', 'Can I swim on my period?');
      await pressButton(page, 'Save');
    },
  },
];
