import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TAB_ROLE } from '@/components/navigation/TabBar';
import { doublePressControl, enterText, pressButton, pressControl } from '@/test/actions';
import { enterPin, renderUnlockedApp } from '@/test/actions/lock';
import { buildExportBlob, buildRecord } from '@/test/builders/userData';
import { dumpTables } from '@/test/database';
import { setAppState } from '@/test/deviceEvents';
import { navigateTo, renderApp, restartApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

async function chooseFile(files, blob) {
  files.pickedBlob = blob;
  await pressButton(/^Choose (a|another) file$/);
}

async function confirmRestore() {
  await pressButton('Restore this file');
  await pressButton('Replace everything');
}

async function restoreFile(files, overrides) {
  await navigateTo('/restore');
  await chooseFile(files, buildExportBlob(overrides));
  await confirmRestore();
}

describe('file selection', () => {
  it('previews the export date and record counts', async () => {
    const { files } = await renderApp({ url: '/restore' });
    const questions = [
      buildRecord('questions', { id: 'a' }),
      buildRecord('questions', { id: 'b' }),
    ];

    await chooseFile(files, buildExportBlob({ exportedAt: '2026-02-14T18:30:00.000Z', questions }));

    expect(screen.getByText('14 February 2026 at 18:30')).toBeOnTheScreen();
    expect(screen.getByText('2 questions')).toBeOnTheScreen();
  });

  it('keeps the preview when the picker is cancelled', async () => {
    const { files } = await renderApp({ url: '/restore' });
    await chooseFile(files, buildExportBlob());

    await chooseFile(files, null);

    expect(screen.getByRole('button', { name: 'Restore this file' })).toBeOnTheScreen();
  });

  it('replaces the preview with the cause when another file is refused', async () => {
    const { files } = await renderApp({ url: '/restore' });
    await chooseFile(files, buildExportBlob());

    await chooseFile(files, buildExportBlob({ dayLogs: [null] }));

    expect(screen.getByText('Entry 1 in Day logs is damaged.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore this file' })).not.toBeOnTheScreen();
  });

  it('shows an error when the picker fails', async () => {
    const { files } = await renderApp({ url: '/restore' });
    files.pickFile.mockRejectedValueOnce(new SimulatedError('Copy failed'));

    await pressButton('Choose a file');

    expect(screen.getByText(/The file wouldn’t open/)).toBeOnTheScreen();
  });

  it('opens one picker on a double tap', async () => {
    const { files } = await renderApp({ url: '/restore' });

    await doublePressControl('button', 'Choose a file');

    expect(files.pickFile).toHaveBeenCalledTimes(1);
  });

  it('continues after the app locks while the picker is open', async () => {
    const { files } = await renderUnlockedApp({ url: '/restore', pin: '2580' });
    const selection = createDeferred();
    await chooseFile(files, selection.promise);
    await setAppState('background');
    await act(async () => selection.resolve(buildExportBlob()));
    await setAppState('active');

    await enterPin('2580');
    await confirmRestore();

    expect(screen.getByText('Your things are back')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  const questions = [buildRecord('questions', { id: 'old', text: 'Old question' })];

  it('shows only the file’s records on a screen that was open before', async () => {
    const { files } = await renderApp({ url: '/questions', records: { questions } });

    await restoreFile(files, { questions: [buildRecord('questions', { text: 'New question' })] });
    await navigateTo('/questions');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/New question/);
  });

  it('navigates from Settings to Home', async () => {
    const { files } = await renderApp({ url: '/me' });
    await pressButton(/^Settings/);

    await restoreFile(files);

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
  });

  it('removes the old records from a tab that stays mounted', async () => {
    const dayLogs = [buildRecord('dayLogs', { date: '2026-03-10' })];
    const { files } = await renderApp({ url: '/tracker', records: { dayLogs } });

    await restoreFile(files, { dayLogs: [] });
    await pressControl(TAB_ROLE, 'Tracker');

    expect(screen.getByRole('button', { name: 'Tuesday 10 March' })).toBeOnTheScreen();
  });

  it('applies the file’s settings without a restart', async () => {
    const { files } = await renderApp({ settings: { theme: 'light' } });

    await restoreFile(files, { settings: [buildRecord('settings', { theme: 'dark' })] });
    await navigateTo('/settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('accepts new writes afterwards', async () => {
    const { files } = await renderApp();
    await restoreFile(files);

    await navigateTo('/forms/question');
    await enterText('Your question', 'Can I dive?');
    await pressButton('Save');

    expect(screen.getByText('Question saved')).toBeOnTheScreen();
  });

  it('replaces onboarding with Home', async () => {
    const { files } = await renderApp({ url: '/restore', settings: { onboarded: false } });
    await chooseFile(files, buildExportBlob());

    await pressButton('Restore this file');
    await pressButton('Restore');

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
    expect(router.canGoBack()).toBe(false);
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    const { files, sqlite } = await renderApp({ url: '/restore', records: { questions } });
    const expectedTables = dumpTables(sqlite);
    await chooseFile(files, buildExportBlob());

    await pressButton('Restore this file');
    await pressButton('Cancel');

    expect(dumpTables(sqlite)).toEqual(expectedTables);
  });

  it('shows an error and keeps the old rows when a write fails', async () => {
    const { files, sqlite } = await renderApp({ records: { questions } });
    const expectedTables = dumpTables(sqlite);
    sqlite.failStatements(/INSERT INTO "focusSessions"/);

    await restoreFile(files);

    expect(screen.getByText(/Couldn’t restore/)).toBeOnTheScreen();
    expect(dumpTables(sqlite)).toEqual(expectedTables);
  });

  it('hides the error toast when the confirmation opens again', async () => {
    const { files, sqlite } = await renderApp();
    sqlite.failStatements(/INSERT INTO "focusSessions"/);
    await restoreFile(files);

    await pressButton('Restore this file');

    expect(screen.queryByText(/Couldn’t restore/)).not.toBeOnTheScreen();
  });

  it('keeps the old rows when the process is killed during the transaction', async () => {
    const adapters = await renderApp({ records: { questions } });
    const expectedTables = dumpTables(adapters.sqlite);
    // A killed process runs neither the remaining inserts nor ROLLBACK.
    adapters.sqlite.failStatements(/INSERT INTO "routineTicks"|ROLLBACK/);
    await restoreFile(adapters.files);

    await restartApp(adapters);

    expect(dumpTables(adapters.sqlite)).toEqual(expectedTables);
  });
});
