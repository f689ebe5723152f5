import { enterText, pressButton, pressControl } from '@/e2e/actions';

export const STATES = [
  { name: 'questions-empty', path: '/questions', sample: 'empty' },
  { name: 'questions-list', path: '/questions' },
  {
    name: 'questions-menu',
    path: '/questions',
    prepareState: (page) => pressButton(page, /^Options for/),
  },
  {
    name: 'questions-delete-dialog',
    path: '/questions',
    async prepareState(page) {
      await pressButton(page, /^Options for/);
      await pressControl(page, 'menuitem', 'Delete');
    },
  },
  {
    name: 'questions-form-error',
    path: '/forms/question',
    prepareState: (page) => pressButton(page, 'Save'),
  },
  {
    name: 'questions-saved-toast',
    path: '/questions',
    async prepareState(page) {
      await pressButton(page, 'Add a question');
      await enterText(page, 'Your question', 'Can I swim on my period?');
      await pressButton(page, 'Save');
    },
  },
];
