import { enterText, getControl, pressButton, pressControl } from '@/e2e/actions';

function scrollToHeading(page, name) {
  return getControl(page, 'heading', name).evaluate((heading) => heading.scrollIntoView());
}

export const STATES = [
  { name: 'learn-tab', path: '/learn' },
  { name: 'learn-guide', path: '/guides/first-period' },
  {
    name: 'learn-guide-warning-signs',
    isVariant: true,
    path: '/guides/period-products',
    prepareState: (page) => scrollToHeading(page, 'Time to talk to someone'),
  },
  {
    name: 'learn-guide-footer',
    isVariant: true,
    path: '/guides/menstrual-cycle',
    prepareState: (page) => scrollToHeading(page, 'You’ve reached the end'),
  },
  {
    name: 'learn-guide-definition',
    path: '/guides/first-period',
    prepareState: (page) => pressControl(page, 'link', 'womb'),
  },
  {
    name: 'learn-guide-text-size',
    isVariant: true,
    path: '/guides/growth',
    prepareState: (page) => pressButton(page, 'Change text size'),
  },
  { name: 'learn-glossary', path: '/glossary?termId=womb' },
  {
    name: 'learn-glossary-search',
    isVariant: true,
    path: '/glossary',
    prepareState: (page) => enterText(page, 'Search for a word', 'zits'),
  },
];
