import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/actions';
import { renderFatalErrorScreen } from '@/test/actions/errors';
import { selectCountry } from '@/test/actions/help';
import { navigateTo, renderApp, restartApp } from '@/test/renderApp';

async function renderHelpInRegion(regionCode) {
  const { locale } = await renderApp();
  locale.getRegionCode.mockReturnValue(regionCode);
  await navigateTo('/help');
}

describe('opening Get help', () => {
  it.each(['/', '/learn', '/tracker', '/me'])('takes one tap from the tab %s', async (url) => {
    await renderApp({ url });

    await pressButton('Get help');

    expect(screen.getByText('Call 999')).toBeOnTheScreen();
  });

  it('takes one tap from onboarding', async () => {
    await renderApp({ settings: { onboarded: false } });

    await pressButton('I need help right now');

    expect(screen.getByText('Call 999')).toBeOnTheScreen();
  });

  it('takes one tap from the fatal error screen', async () => {
    await renderFatalErrorScreen();

    await pressButton('Get help');

    expect(screen.getByText('Call 999')).toBeOnTheScreen();
  });
});

describe('help country', () => {
  it('defaults to the device’s region', async () => {
    await renderHelpInRegion('AU');

    expect(screen.getByText('Call 000')).toBeOnTheScreen();
  });

  it('is named with the emergency number', async () => {
    await renderHelpInRegion('NZ');

    expect(screen.getByLabelText('Call 111 in New Zealand')).toHaveTextContent(/111.*New Zealand/);
  });

  it('shows the additional emergency numbers of South Africa', async () => {
    await renderHelpInRegion('ZA');

    expect(screen.getByText(/10177 for an ambulance, or 10111 for the police/)).toBeOnTheScreen();
  });

  it('falls back to general wording and a directory in an unlisted region', async () => {
    await renderHelpInRegion('FR');

    expect(screen.getByText('Call the emergency number where you are')).toBeOnTheScreen();
    expect(screen.getByText('Child Helpline International')).toBeOnTheScreen();
  });

  it('changes the helplines at once', async () => {
    await renderApp({ url: '/help' });

    await selectCountry('Canada');

    expect(screen.getByText('Call 1-800-668-6868')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const adapters = await renderApp({ url: '/help' });
    await selectCountry('Canada');

    await restartApp(adapters, '/help');

    expect(screen.getByText('Call 911')).toBeOnTheScreen();
  });

  it('is stored as ZZ for Somewhere else', async () => {
    const { sqlite } = await renderApp({ url: '/help' });

    await selectCountry('Somewhere else');

    expect(sqlite.selectRows('SELECT helpCountry FROM settings')).toEqual([{ helpCountry: 'ZZ' }]);
  });
});

describe('help topics', () => {
  it('mentions no period or period product until a topic is expanded', async () => {
    await renderApp({ url: '/help' });

    expect(screen.queryByText(/period|\bpads?\b|tampon/i)).not.toBeOnTheScreen();
  });

  it.each([
    ['Is it an emergency?', 'You or someone else is in danger or badly hurt.'],
    ['Help at school', 'I have no pad'],
    ['Who can I tell?', 'A school nurse or counsellor'],
    ['If home isn’t safe', /Tell an adult outside your home today/],
    ['More places to get help', 'Call 0808 801 0677'],
  ])('expands %s', async (title, expectedText) => {
    await renderApp({ url: '/help' });

    await pressButton(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the teacher card instead of the rest of the screen', async () => {
    await renderApp({ url: '/help' });
    await pressButton('Help at school');

    await pressButton('Show a card to a teacher');

    expect(screen.getByText(/I have my period and need some help/)).toBeOnTheScreen();
    expect(screen.queryByText('Call 999')).not.toBeOnTheScreen();
  });
});

describe('Get help on the fatal error screen', () => {
  beforeEach(async () => {
    await renderFatalErrorScreen();
    await pressButton('Get help');
  });

  it('changes the country without a database', async () => {
    await selectCountry('Australia');

    expect(screen.getByText('Call 000')).toBeOnTheScreen();
  });

  it('shows websites as text instead of links', () => {
    expect(screen.getByText('childline.org.uk')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  it('returns to the error on Back', async () => {
    await pressButton('Back');

    expect(screen.getByText('Alcove couldn’t open')).toBeOnTheScreen();
  });
});
