import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { doublePressControl, pressButton } from '@/test/actions';
import { deleteAllData, enterDeleteConfirmation } from '@/test/actions/data';
import { renderUnlockedApp } from '@/test/actions/lock';
import { buildRecord, buildSeedRecords } from '@/test/builders/userData';
import { dumpTables, isTextInDatabaseFile } from '@/test/database';
import { advanceTime } from '@/test/deviceEvents';
import { navigateTo, renderApp, restartApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

const ONBOARDING_TITLE = 'A quiet place for growing up';

describe('delete all confirmation', () => {
  it.each(['', 'DELET', 'delete'])('disables deletion for %p', async (text) => {
    await renderApp();

    await enterDeleteConfirmation(text);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('accepts the trailing space that a keyboard adds', async () => {
    await renderApp();

    await enterDeleteConfirmation('DELETE ');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
  });

  it('keeps every row on cancel', async () => {
    const { sqlite } = await renderApp({ records: buildSeedRecords() });
    const expectedTables = dumpTables(sqlite);
    await enterDeleteConfirmation('DELETE');

    await pressButton('Cancel');

    expect(dumpTables(sqlite)).toEqual(expectedTables);
  });

  it('ignores a second tap', async () => {
    await renderApp();
    await enterDeleteConfirmation('DELETE');

    await doublePressControl('button', 'Delete everything');

    expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });
});

describe('a completed deletion', () => {
  it('leaves no route to go back to', async () => {
    await renderApp({ url: '/questions' });

    await deleteAllData();

    expect(router.canGoBack()).toBe(false);
  });

  it('discards cached queries', async () => {
    const questions = [buildRecord('questions', { text: 'Can I swim?' })];
    await renderApp({ url: '/questions', records: { questions } });

    await deleteAllData();
    await navigateTo('/questions');

    expect(screen.getByText('Wondering about something?')).toBeOnTheScreen();
  });

  it('deletes the PIN', async () => {
    const { secureStore } = await renderUnlockedApp();

    await deleteAllData();

    expect(secureStore.items.size).toBe(0);
  });

  it('deletes an earlier export from the cache', async () => {
    const { files } = await renderApp({ url: '/settings/export' });
    await pressButton('Export my data');

    await deleteAllData();

    expect(files.cachedFiles).toEqual([]);
  });

  it('leaves no free pages in the database file', async () => {
    const questions = Array.from({ length: 100 }, (_, index) =>
      buildRecord('questions', { id: `question-${index}`, text: 'a'.repeat(300) }),
    );
    const { sqlite } = await renderApp({ records: { questions } });

    await deleteAllData();

    expect(sqlite.selectRows('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
  });

  it('records no session for a focus block that was running', async () => {
    const focusTimer = [buildRecord('focusTimer', { deadlineMs: Date.parse('2026-03-18T09:25Z') })];
    const { sqlite } = await renderApp({
      url: '/study',
      now: '2026-03-18T09:24',
      records: { focusTimer },
    });

    await deleteAllData();
    await advanceTime(120_000);

    expect(dumpTables(sqlite)).toMatchObject({ focusTimer: [], focusSessions: [] });
  });
});

describe('a deletion that fails on the last table', () => {
  async function renderWithFailingDeletion() {
    const adapters = await renderUnlockedApp({ records: buildSeedRecords() });
    adapters.sqlite.failStatements(/DELETE FROM settings/);
    return adapters;
  }

  it('shows the error in the dialog', async () => {
    await renderWithFailingDeletion();

    await deleteAllData();

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t delete, try again');
  });

  it('keeps every row', async () => {
    const { sqlite } = await renderWithFailingDeletion();
    const expectedTables = dumpTables(sqlite);

    await deleteAllData();

    expect(dumpTables(sqlite)).toEqual(expectedTables);
  });

  it('keeps the PIN', async () => {
    const { secureStore } = await renderWithFailingDeletion();

    await deleteAllData();

    expect(secureStore.items.has('pinCredential')).toBe(true);
  });

  it('succeeds on a second attempt', async () => {
    const { sqlite } = await renderWithFailingDeletion();
    await deleteAllData();
    sqlite.failStatements(null);

    await pressButton('Delete everything');

    expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });
});

// The stored state is also that of a process that is killed just after the commit.
describe('a deletion whose cleanup fails', () => {
  async function deleteWithoutCleanup() {
    const dayLogs = [buildRecord('dayLogs', { note: 'Leaked in maths' })];
    const adapters = await renderUnlockedApp({ url: '/settings/export', records: { dayLogs } });
    await pressButton('Export my data');
    adapters.sqlite.failStatements(/VACUUM/);
    adapters.secureStore.deleteItem.mockRejectedValueOnce(new SimulatedError('deleteItem failed'));
    adapters.files.clearCachedFiles.mockRejectedValueOnce(new SimulatedError('delete failed'));
    await deleteAllData();
    return adapters;
  }

  it('returns to onboarding with no error', async () => {
    await deleteWithoutCleanup();

    expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/Couldn’t/)).not.toBeOnTheScreen();
  });

  it('relaunches into onboarding with no lock', async () => {
    const adapters = await deleteWithoutCleanup();

    await restartApp(adapters);

    expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  it('leaves no private data on the device after a relaunch', async () => {
    const adapters = await deleteWithoutCleanup();

    await restartApp(adapters);

    expect(isTextInDatabaseFile(adapters.sqlite, 'Leaked in maths')).toBe(false);
    expect(adapters.files.cachedFiles).toEqual([]);
    expect(adapters.secureStore.items.size).toBe(0);
  });
});
