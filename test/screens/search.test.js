import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@/test/actions';
import { isTextInDatabaseFile } from '@/test/database';
import { renderApp } from '@/test/renderApp';

const LEARN_SEARCH_LABEL = 'Search guides, questions and words';
const CHECKER_SEARCH_LABEL = 'Search questions';

async function renderLearnSearch(query) {
  const adapters = await renderApp({ url: '/learn' });
  await enterText(LEARN_SEARCH_LABEL, query);
  return adapters;
}

async function renderCheckerSearch(query) {
  const adapters = await renderApp({ url: '/checker' });
  await enterText(CHECKER_SEARCH_LABEL, query);
  return adapters;
}

describe('search on Learn', () => {
  it.each([
    ['zits', /^Skin and spots/, '/guides/skin'],
    ['dandruff', /white flakes/, '/checker/flaky-scalp'],
    ['everyone same age', /^Everyone starts puberty/, '/myths?mythId=myth-puberty-basics-01'],
    ['cervix', /^Cervix/, '/glossary?termId=cervix'],
  ])('opens the result for "%s"', async (query, rowName, expectedUrl) => {
    await renderLearnSearch(query);

    await pressButton(rowName);

    expect(screen).toHavePathnameWithParams(expectedUrl);
  });

  it('labels a myth as untrue', async () => {
    await renderLearnSearch('everyone same age');

    expect(screen.getByRole('button', { name: /^Everyone starts puberty/ })).toHaveTextContent(
      /This isn’t true/,
    );
  });

  it('does not display the keyword that matched', async () => {
    await renderLearnSearch('unalive');

    expect(screen.queryByText(/unalive/)).not.toBeOnTheScreen();
  });
});

describe('search in the checker', () => {
  it('ignores the selected topic', async () => {
    await renderApp({ url: '/checker' });
    await pressControl('radio', 'Breasts');

    await enterText(CHECKER_SEARCH_LABEL, 'too many tablets');

    expect(screen.getByText(/taken too much medicine/)).toBeOnTheScreen();
  });

  it('returns to the topics when the query is cleared', async () => {
    await renderCheckerSearch('dandruff');

    await pressButton('Clear search');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  it('does not store the query', async () => {
    const { sqlite } = await renderCheckerSearch('dandruff');

    await pressButton(/white flakes/);

    expect(isTextInDatabaseFile(sqlite, 'dandruff')).toBe(false);
  });
});

describe('search fallback', () => {
  it.each([
    ['verrucas', 'Nothing found'],
    ['why do I', 'Keep typing'],
    ['dandruff', 'Not what you meant?'],
  ])('for the query "%s" has the title "%s"', async (query, expectedTitle) => {
    await renderCheckerSearch(query);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('opens Get help', async () => {
    await renderCheckerSearch('verrucas');

    await pressButton('Get help now');

    expect(screen).toHavePathname('/help');
  });

  it('links to an emergency answer when nothing is found', async () => {
    await renderCheckerSearch('verrucas');

    await pressButton(/taken too much medicine/);

    expect(screen).toHavePathname('/checker/overdose-or-poisoning');
  });

  it('lists no emergency answer while the query has only stop words', async () => {
    await renderCheckerSearch('why do I');

    expect(screen.queryByText('Needs help right now')).not.toBeOnTheScreen();
  });

  it('saves the trimmed query as a question', async () => {
    const { sqlite } = await renderCheckerSearch(' verrucas ');

    await pressButton('Save as a question');

    expect(sqlite.selectRows('SELECT text, sourceCheckerId FROM questions')).toEqual([
      { text: 'verrucas', sourceCheckerId: null },
    ]);
  });

  it('keeps a saved query out of the URL', async () => {
    await renderCheckerSearch('verrucas');

    await pressButton('Save as a question');

    expect(screen).toHavePathnameWithParams('/checker');
  });

  it('confirms that the query is saved', async () => {
    await renderCheckerSearch('verrucas');

    await pressButton('Save as a question');

    expect(screen.getByText('Question saved')).toBeOnTheScreen();
  });

  it('offers to save a different query', async () => {
    await renderCheckerSearch('verrucas');
    await pressButton('Save as a question');

    await enterText(CHECKER_SEARCH_LABEL, 'hiccups');

    expect(screen.getByRole('button', { name: 'Save as a question' })).toBeOnTheScreen();
  });
});
