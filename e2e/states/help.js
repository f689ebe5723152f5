import { pressButton, pressControl } from '@/e2e/actions';

async function selectCountry(page, countryName) {
  await pressButton(page, /^Country for helplines/);
  await pressControl(page, 'radio', countryName);
}

export const STATES = [
  { name: 'help-overview', isVariant: true, path: '/help' },
  {
    name: 'help-country-sheet',
    path: '/help',
    prepareState: (page) => pressButton(page, /^Country for helplines/),
  },
  {
    name: 'help-south-africa',
    isVariant: true,
    path: '/help',
    prepareState: (page) => selectCountry(page, 'South Africa'),
  },
  {
    name: 'help-unlisted-country',
    isVariant: true,
    path: '/help',
    prepareState: (page) => selectCountry(page, 'Somewhere else'),
  },
  {
    name: 'help-expanded',
    path: '/help',
    async prepareState(page) {
      await pressButton(page, 'More places to get help');
      await pressButton(page, 'Who can I tell?');
      await pressButton(page, 'Help at school');
    },
  },
  {
    name: 'help-teacher-card',
    path: '/help',
    async prepareState(page) {
      await pressButton(page, 'Help at school');
      await pressButton(page, 'Show a card to a teacher');
    },
  },
];
