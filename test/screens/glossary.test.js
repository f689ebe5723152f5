import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@/test/actions';
import { renderApp } from '@/test/renderApp';

const GLOSSARY_SEARCH_LABEL = 'Search for a word';

describe('glossary', () => {
  it('shows the pronunciation of a term', async () => {
    await renderApp({ url: '/glossary' });

    expect(screen.getByText('Say “ab-ZOR-ben-see”')).toBeOnTheScreen();
  });

  it('narrows the list to one letter', async () => {
    await renderApp({ url: '/glossary' });

    await pressControl('radio', 'W');

    expect(screen.getByText('Womb')).toBeOnTheScreen();
    expect(screen.queryByText('Absorbency')).not.toBeOnTheScreen();
  });

  it('finds a term by an informal keyword', async () => {
    await renderApp({ url: '/glossary' });

    await enterText(GLOSSARY_SEARCH_LABEL, 'boobs');

    expect(screen.getByRole('heading', { name: 'Breasts' })).toBeOnTheScreen();
  });

  it('offers Get help when no term matches', async () => {
    await renderApp({ url: '/glossary' });

    await enterText(GLOSSARY_SEARCH_LABEL, 'xylophone');

    expect(screen.getByRole('button', { name: 'Get help now' })).toBeOnTheScreen();
  });

  it('shows the entry for termId', async () => {
    await renderApp({ url: '/glossary?termId=womb' });

    expect(screen.getByText(/^The hollow, pear-shaped part/)).toBeOnTheScreen();
  });

  it('shows the list for an unknown termId', async () => {
    await renderApp({ url: '/glossary?termId=unknown' });

    expect(screen.getByText('Absorbency')).toBeOnTheScreen();
  });

  it('opens the guide of a term', async () => {
    await renderApp({ url: '/glossary' });

    await pressButton('Read the guide: Period products');

    expect(screen).toHavePathname('/guides/period-products');
  });
});
