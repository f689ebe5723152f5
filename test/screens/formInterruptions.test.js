import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton, selectMenuItem } from '@/test/actions';
import { renderTracker, selectFormDate, submitPeriodForm } from '@/test/actions/tracker';
import { buildPeriod } from '@/test/builders/tracker';
import { advanceTime } from '@/test/deviceEvents';

const COMMIT_DELAY_MS = 1000;

describe('closing a form while it saves', () => {
  it('keeps the form open to show a failure', async () => {
    const { sqlite } = await renderTracker();
    sqlite.delayCommits(COMMIT_DELAY_MS);
    sqlite.failStatements(/COMMIT/);
    await pressButton('Started on…');
    await pressButton('Save');

    await pressButton('Close');
    await advanceTime(COMMIT_DELAY_MS);

    expect(screen.getByText(/What you entered is still here/)).toBeOnTheScreen();
  });

  it('does not offer to discard the changes that it saved', async () => {
    const { sqlite } = await renderTracker();
    sqlite.delayCommits(COMMIT_DELAY_MS);
    await submitPeriodForm('2 March', '4 March');

    await pressButton('Close');
    await advanceTime(COMMIT_DELAY_MS);

    expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen();
    expect(screen.getByText('2 – 4 Mar')).toBeOnTheScreen();
  });
});

describe('editing a form while it saves', () => {
  it('ignores the edit', async () => {
    const { sqlite } = await renderTracker();
    sqlite.delayCommits(COMMIT_DELAY_MS);
    await submitPeriodForm('2 March', '4 March');

    await pressButton('Clear last day');

    expect(screen.getByRole('button', { name: 'Last day: Wednesday 4 March' })).toBeOnTheScreen();
  });
});

describe('closing a form while a dialog is open', () => {
  it('lets the action of the replaced dialog run again', async () => {
    await renderTracker({ periods: [buildPeriod('2026-03-01', '2026-03-05')] });
    await selectMenuItem('1 – 5 Mar', 'Edit');
    await selectFormDate('First day', '2 March');
    await pressButton('Delete this period');
    await act(async () => router.back());
    await pressButton('Keep editing');

    await pressButton('Delete this period');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  });
});
