import { screen } from '@testing-library/react-native';

import { deleteListItem, enterText, pressButton, pressControl } from '@/test/actions';
import { buildQuestion } from '@/test/builders/questions';
import { buildRoutineItems } from '@/test/builders/routines';
import { buildPeriods } from '@/test/builders/tracker';
import { advanceTime, resumeAppAt } from '@/test/deviceEvents';
import { navigateTo, renderApp } from '@/test/renderApp';

const FIRST_USE_PROMPT = 'Start by exploring a guide.';

describe('Home greeting', () => {
  it('changes at noon while Home is open', async () => {
    await renderApp({ now: '2026-03-18T11:59' });

    await advanceTime(60_000);

    expect(screen.getByText('Good afternoon')).toBeOnTheScreen();
  });

  it('follows the clock on return to the foreground', async () => {
    await renderApp({ now: '2026-03-18T09:00' });

    await resumeAppAt('2026-03-18T19:00');

    expect(screen.getByText('Good evening')).toBeOnTheScreen();
  });

  it('shows the new date at midnight', async () => {
    await renderApp({ now: '2026-03-18T23:59' });

    await advanceTime(60_000);

    expect(screen.getByText('Thursday 19 March')).toBeOnTheScreen();
  });

  it.each(['2026-03-18T00:00', '2026-03-18T23:59'])(
    'shows the affirmation of 18 March at %s',
    async (now) => {
      await renderApp({ now });

      expect(
        screen.getByText('“I can make a mistake and still be a good person.”'),
      ).toBeOnTheScreen();
    },
  );
});

describe('Home with nothing saved', () => {
  it.each([FIRST_USE_PROMPT, 'How are you feeling?', 'Make a routine'])(
    'shows "%s"',
    async (expectedText) => {
      await renderApp();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('replaces the first-use prompt after another feature saves a record', async () => {
    await renderApp({ url: '/forms/question' });
    await enterText('Your question', 'Can I swim?');

    await pressButton('Save');

    expect(screen.getByText('Read next')).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_USE_PROMPT)).not.toBeOnTheScreen();
  });

  it('shows the first-use prompt again after the only record is deleted', async () => {
    await renderApp({ records: { questions: [buildQuestion({ text: 'Can I swim?' })] } });
    await navigateTo('/questions');
    await deleteListItem('Can I swim?');

    await pressButton('Back');

    expect(screen.getByText(FIRST_USE_PROMPT)).toBeOnTheScreen();
  });
});

describe('daily routine progress', () => {
  const routineItems = [
    ...buildRoutineItems('morning', ['Wash']),
    ...buildRoutineItems('evening', ['Read']),
    ...buildRoutineItems('period_day', ['Pack pads']),
    ...buildRoutineItems('weekly', ['Trim nails']),
  ];
  const routineTicks = [{ itemId: 'Wash', periodKey: '2026-03-18' }];
  const periods = buildPeriods(['2026-03-17']);

  it('counts the morning and evening routines on Home', async () => {
    await renderApp({ records: { routineItems, routineTicks } });

    expect(screen.getByText('Morning 1 of 1 · Evening 0 of 1')).toBeOnTheScreen();
  });

  it('also counts the period-day routine on a day that a period covers', async () => {
    await renderApp({ records: { routineItems, routineTicks, periods } });

    expect(screen.getByRole('img', { name: '1 of 3 done today' })).toBeOnTheScreen();
  });

  it('does not name the period-day routine or its items when the estimate is off', async () => {
    await renderApp({
      settings: { showEstimateOnHome: false },
      records: { routineItems, routineTicks, periods },
    });

    expect(screen.getByText('2 left to do')).toBeOnTheScreen();
    expect(screen.queryByText(/Period day|Pack pads/)).not.toBeOnTheScreen();
  });

  it('opens the routine of the next item', async () => {
    await renderApp({ records: { routineItems, routineTicks } });

    await pressButton(/Next: Read/);

    expect(screen.getByRole('radio', { name: 'Evening' })).toBeChecked();
  });

  it('shows the all-done state on Home after the last tick', async () => {
    await renderApp({ url: '/routines?kind=evening', records: { routineItems, routineTicks } });
    await pressControl('checkbox', 'Read');

    await pressButton('Back');

    expect(screen.getByText('All done for today')).toBeOnTheScreen();
  });

  it('shows the count on Me', async () => {
    await renderApp({ url: '/me', records: { routineItems, routineTicks } });

    expect(screen.getByText('1 of 2 done today')).toBeOnTheScreen();
  });
});

describe('Me', () => {
  it.each([
    ['Routines', '/routines'],
    ['Feelings', '/feelings'],
    ['Study zone', '/study'],
    ['Question box', '/questions'],
    ['Character', '/character'],
    ['Settings', '/settings'],
  ])('links the %s row to %s', async (rowTitle, expectedPathname) => {
    await renderApp({ url: '/me' });

    await pressButton(rowTitle);

    expect(screen).toHavePathname(expectedPathname);
  });
});
