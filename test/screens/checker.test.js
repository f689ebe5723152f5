import { screen } from '@testing-library/react-native';

import { deleteListItem, doublePressControl, pressButton, pressControl } from '@/test/actions';
import { buildQuestion } from '@/test/builders/questions';
import { navigateTo, renderApp } from '@/test/renderApp';

function renderAnswer(checkerId, options) {
  return renderApp({ url: `/checker/${checkerId}`, ...options });
}

describe('checker list', () => {
  it('lists only the questions of the selected topic', async () => {
    await renderApp({ url: '/checker' });

    await pressControl('radio', 'Period pain');

    expect(screen.getByText('My periods don’t hurt at all')).toBeOnTheScreen();
    expect(screen.queryByText(/my friends’ bodies are changing/)).not.toBeOnTheScreen();
  });

  it('labels an emergency in words', async () => {
    await renderApp({ url: '/checker' });

    await pressControl('radio', 'Period pain');

    expect(screen.getByRole('button', { name: /very bad tummy pain/ })).toHaveTextContent(
      /Needs help right now/,
    );
  });
});

describe('checker answer', () => {
  it.each([
    ['breast-bud', 'No need to worry'],
    ['one-long-gap', 'Keep an eye on it'],
    ['often-lonely', 'Talk to an adult you trust'],
    ['cramps-miss-school', 'See a nurse or doctor'],
    ['ill-with-tampon-or-cup', 'Get emergency help'],
  ])('shows the next step of %s', async (checkerId, expectedLabel) => {
    await renderAnswer(checkerId);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['timeframe', 'Today'],
    ['self-care tips', 'Note the days it hurts and what you miss.'],
    ['escalation', /^Call emergency services if the pain is sudden/],
    ['suggested phrase', /^“My period pain is too much to cope with/],
    ['education notice', 'Alcove is for learning. It is not medical advice.'],
  ])('shows the %s', async (_, expectedText) => {
    await renderAnswer('cramps-miss-school');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows each sentence of an escalation as its own paragraph', async () => {
    await renderAnswer('mild-nausea');

    expect(
      screen.getByText('See a nurse or doctor if it lasts over two days or keeps coming back.'),
    ).toBeOnTheScreen();
  });

  it('puts the emergency box first in an emergency answer', async () => {
    await renderAnswer('ill-with-tampon-or-cup');

    const [, firstBodyHeading] = screen.getAllByRole('heading');

    expect(firstBodyHeading).toHaveTextContent('Contact local emergency services');
  });

  it.each(['Contact local emergency services', 'Talk to someone now', 'You could say'])(
    'omits "%s" from an answer that needs no action',
    async (heading) => {
      await renderAnswer('breast-bud');

      expect(screen.queryByText(heading)).not.toBeOnTheScreen();
    },
  );

  it('lists helplines if the item has showHelplines', async () => {
    await renderAnswer('unwanted-touch');

    expect(screen.getByText('Talk to someone now')).toBeOnTheScreen();
  });

  it('does not display the keywords of the item', async () => {
    await renderAnswer('suicidal-now');

    expect(screen.queryByText(/unalive/)).not.toBeOnTheScreen();
  });

  it('opens the guide of the item', async () => {
    await renderAnswer('cramps-miss-school');

    await pressButton(/Read the guide/);

    expect(screen).toHavePathname('/guides/period-pain');
  });

  it('shows the answer when the questions table cannot be read', async () => {
    const { sqlite } = await renderApp();
    sqlite.failStatements(/FROM questions/);

    await navigateTo('/checker/ill-with-tampon-or-cup');

    expect(screen.getByText(/^Take the tampon or cup out/)).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown id', async () => {
    await renderAnswer('unknown');

    expect(screen.getByText('That page isn’t here')).toBeOnTheScreen();
  });
});

describe('saving a checker question', () => {
  it('saves one question on a double tap', async () => {
    const { sqlite } = await renderAnswer('breast-bud');

    await doublePressControl('button', 'Save question');

    expect(sqlite.selectRows('SELECT * FROM questions')).toHaveLength(1);
  });

  it('replaces the save button if the question is already saved', async () => {
    const questions = [buildQuestion({ sourceCheckerId: 'breast-bud' })];

    await renderAnswer('breast-bud', { records: { questions } });

    expect(screen.getByText('Question saved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save question' })).not.toBeOnTheScreen();
  });

  it('restores the save button after the question is deleted', async () => {
    const questions = [buildQuestion({ text: 'A bump', sourceCheckerId: 'breast-bud' })];
    await renderAnswer('breast-bud', { records: { questions } });

    await pressButton('Open question box');
    await deleteListItem('A bump');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Save question' })).toBeOnTheScreen();
  });

  it('shows an error when the write fails', async () => {
    const { sqlite } = await renderAnswer('breast-bud');
    sqlite.failStatements(/COMMIT/);

    await pressButton('Save question');

    expect(screen.getByText('Couldn’t save, try again')).toBeOnTheScreen();
  });
});
