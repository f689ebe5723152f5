import { enterText, getControl, pressButton } from '@/e2e/actions';

export const STATES = [
  { name: 'checker-list', path: '/checker' },
  {
    name: 'checker-search',
    isVariant: true,
    path: '/checker',
    prepareState: (page) => enterText(page, 'Search questions', 'tampon in and i feel sick'),
  },
  {
    name: 'checker-search-empty',
    path: '/checker',
    prepareState: (page) => enterText(page, 'Search questions', 'verrucas'),
  },
  {
    name: 'checker-learn-search',
    path: '/learn',
    prepareState: (page) => enterText(page, 'Search guides, questions and words', 'deodorant'),
  },
  { name: 'checker-answer', path: '/checker/cramps-miss-school' },
  {
    name: 'checker-answer-long-escalation',
    isVariant: true,
    path: '/checker/mild-nausea',
    prepareState: (page) => getControl(page, 'button', 'Save question').scrollIntoViewIfNeeded(),
  },
  { name: 'checker-answer-emergency', path: '/checker/suicidal-now' },
  {
    name: 'checker-answer-saved',
    isVariant: true,
    path: '/checker/breast-bud',
    async prepareState(page) {
      await pressButton(page, 'Save question');
      await getControl(page, 'button', 'Open question box').scrollIntoViewIfNeeded();
    },
  },
];
