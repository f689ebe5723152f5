import { screen } from '@testing-library/react-native';

import { GUIDES } from '@/content/guides';
import { enterText, pressButton } from '@/test/actions';
import { buildGuideProgress } from '@/test/builders/learn';
import { renderApp, restartApp } from '@/test/renderApp';

const LEARN_SEARCH_LABEL = 'Search guides, questions and words';

function renderWithReadGuides(url, readGuideIds) {
  return renderApp({ url, records: { guideProgress: buildGuideProgress(readGuideIds) } });
}

async function renderLearnAfterFailedRead(readGuideIds) {
  const adapters = await renderWithReadGuides('/', readGuideIds);
  adapters.sqlite.failStatements(/SELECT guideId FROM guideProgress/);
  await restartApp(adapters, '/learn');
  adapters.sqlite.failStatements(null);
}

describe('Learn tab', () => {
  it('counts the read guides', async () => {
    await renderWithReadGuides('/learn', ['skin', 'growth']);

    expect(screen.getByText('2 of 18 read')).toBeOnTheScreen();
  });

  it('does not count progress for an unknown guide', async () => {
    await renderWithReadGuides('/learn', ['skin', 'unknown']);

    expect(screen.getByText('1 of 18 read')).toBeOnTheScreen();
  });

  it.each([
    [['puberty-basics'], /Read$/],
    [[], /Unread$/],
  ])('with read guides %j, shows the badge %s', async (readGuideIds, expectedBadge) => {
    await renderWithReadGuides('/learn', readGuideIds);

    expect(screen.getByRole('button', { name: /What is puberty/ })).toHaveTextContent(
      expectedBadge,
    );
  });

  it.each([
    [/Is it normal/, '/checker'],
    ['Quiz', '/quiz'],
    ['Myth busters', '/myths'],
    ['Glossary', '/glossary'],
    ['Parents & carers', '/carers'],
    [/What is puberty/, '/guides/puberty-basics'],
  ])('button %s opens %s', async (buttonName, expectedPathname) => {
    await renderApp({ url: '/learn' });

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('replaces the overview with search results', async () => {
    await renderApp({ url: '/learn' });

    await enterText(LEARN_SEARCH_LABEL, 'zits');

    expect(screen.getByText('Skin and spots')).toBeOnTheScreen();
    expect(screen.queryByText('0 of 18 read')).not.toBeOnTheScreen();
  });

  it('restores the overview when the search is cleared', async () => {
    await renderApp({ url: '/learn' });
    await enterText(LEARN_SEARCH_LABEL, 'zits');

    await pressButton('Clear search');

    expect(screen.getByText('0 of 18 read')).toBeOnTheScreen();
  });

  it('lists the guides when their progress fails to load', async () => {
    await renderLearnAfterFailedRead([]);

    expect(screen.getByRole('button', { name: /What is puberty/ })).toBeOnTheScreen();
  });

  it('loads the progress on retry', async () => {
    await renderLearnAfterFailedRead(['skin']);

    await pressButton('Try again');

    expect(screen.getByText('1 of 18 read')).toBeOnTheScreen();
  });
});

describe('Read next on Home', () => {
  it('opens the first unread guide', async () => {
    await renderWithReadGuides('/', ['puberty-basics', 'body-hair']);

    await pressButton(/Read next/);

    expect(screen).toHavePathname('/guides/breast-development');
  });

  it('opens the quiz once every guide is read', async () => {
    const allGuideIds = GUIDES.map((guide) => guide.id);
    await renderWithReadGuides('/', allGuideIds);

    await pressButton(/You’ve read every guide/);

    expect(screen).toHavePathname('/quiz');
  });
});
