import { screen } from '@testing-library/react-native';

import { doublePressControl, pressButton, pressControl } from '@/test/actions';
import { renderApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

describe('Parents & carers', () => {
  it.each([
    [/What to buy/, 'Start with pads'],
    [/Conversation starters/, 'Growing up'],
    [/Support links/, 'NSPCC Helpline'],
  ])('opens the row %s', async (rowName, expectedText) => {
    await renderApp({ url: '/carers' });

    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('carer article', () => {
  it.each([
    ['its sources', 'Nemours KidsHealth'],
    ['the education notice', 'Alcove is for learning. It is not medical advice.'],
  ])('shows %s', async (_, expectedText) => {
    await renderApp({ url: '/carers/articles/starting-the-talk' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('copies its text', async () => {
    const { clipboard } = await renderApp({ url: '/carers/articles/what-to-buy' });

    await pressButton('Copy article');

    expect(clipboard.copyText).toHaveBeenCalledWith(
      expect.stringContaining('• One pack of longer night pads.'),
    );
  });

  it('shows the not-found screen for an unknown id', async () => {
    await renderApp({ url: '/carers/articles/unknown' });

    expect(screen.getByText('That page isn’t here')).toBeOnTheScreen();
  });
});

describe('conversation starters', () => {
  it('lists only the selected topic', async () => {
    await renderApp({ url: '/carers/starters' });

    await pressControl('radio', 'Feelings');

    expect(screen.getByText(/What was the best bit of today/)).toBeOnTheScreen();
    expect(screen.queryByText(/What have you heard about puberty/)).not.toBeOnTheScreen();
  });

  it('copies a starter without its quotation marks', async () => {
    const { clipboard } = await renderApp({ url: '/carers/starters' });

    await pressButton(/^Copy: Would you like to hear/);

    expect(clipboard.copyText).toHaveBeenCalledWith(
      'Would you like to hear what confused me most when I was your age?',
    );
  });

  it('confirms a copy', async () => {
    await renderApp({ url: '/carers/starters' });

    await pressButton(/^Copy: Would you like to hear/);

    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it('shows an error when the clipboard rejects the text', async () => {
    const { clipboard } = await renderApp({ url: '/carers/starters' });
    clipboard.copyText.mockRejectedValue(new SimulatedError('Clipboard is unavailable'));

    await pressButton(/^Copy: Would you like to hear/);

    expect(screen.getByText('Couldn’t copy, try again')).toBeOnTheScreen();
  });
});

describe('support links', () => {
  it('lists the services of the help country', async () => {
    await renderApp({ url: '/carers/support', settings: { helpCountry: 'US' } });

    expect(screen.getByRole('link', { name: 'Open website: HealthyChildren' })).toBeOnTheScreen();
  });

  it.each(['GB', 'ZZ'])('lists the international directories for %s', async (helpCountry) => {
    await renderApp({ url: '/carers/support', settings: { helpCountry } });

    expect(screen.getByRole('link', { name: 'Open website: Find A Helpline' })).toBeOnTheScreen();
  });

  it('opens one browser on a double tap', async () => {
    const { links } = await renderApp({ url: '/carers/support' });

    await doublePressControl('link', 'Open website: Childline');

    expect(links.openedUrls).toEqual(['https://www.childline.org.uk/']);
  });
});
