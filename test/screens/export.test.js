import { fireEvent, screen } from '@testing-library/react-native';

import { doublePressControl, enterText, pressButton } from '@/test/actions';
import { enterPin, renderUnlockedApp } from '@/test/actions/lock';
import { buildRecord, buildSeedRecords } from '@/test/builders/userData';
import { dumpTables } from '@/test/database';
import { backgroundAndResumeApp } from '@/test/deviceEvents';
import { navigateTo, renderApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

describe('export', () => {
  it('warns that anyone with the file can read it', async () => {
    await renderApp({ url: '/settings/export' });

    expect(screen.getByText('Anyone with the file can read it')).toBeOnTheScreen();
  });

  it('counts the records that the file will hold', async () => {
    const records = { periods: [buildRecord('periods')], dayLogs: [buildRecord('dayLogs')] };

    await renderApp({ url: '/settings/export', records });

    expect(screen.getByText('1 period · 1 day log')).toBeOnTheScreen();
  });

  it('is busy until the share sheet closes', async () => {
    const { files } = await renderApp({ url: '/settings/export' });
    files.shareJsonFile.mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Export my data');

    expect(screen.getByRole('button', { name: 'Making your file…' })).toBeBusy();
  });

  it('shows no message once the share sheet closes', async () => {
    await renderApp({ url: '/settings/export', records: buildSeedRecords() });
    const expectedTextCount = screen.getAllByText(/./).length;

    await pressButton('Export my data');

    expect(screen.getAllByText(/./)).toHaveLength(expectedTextCount);
  });

  it('changes no row', async () => {
    const { sqlite } = await renderApp({ url: '/settings/export', records: buildSeedRecords() });
    const expectedTables = dumpTables(sqlite);

    await pressButton('Export my data');

    expect(dumpTables(sqlite)).toEqual(expectedTables);
  });

  it('opens one share sheet on a double tap', async () => {
    const { files } = await renderApp({ url: '/settings/export' });

    await doublePressControl('button', 'Export my data');

    expect(files.shareJsonFile).toHaveBeenCalledTimes(1);
  });

  it('shows an error when the disk is full', async () => {
    const { files } = await renderApp({ url: '/settings/export' });
    files.shareJsonFile.mockRejectedValueOnce(new SimulatedError('No space left on device'));

    await pressButton('Export my data');

    expect(screen.getByText(/Couldn’t export/)).toBeOnTheScreen();
  });

  it('omits the PIN hash and salt', async () => {
    const { files, secureStore } = await renderUnlockedApp({ url: '/settings/export' });
    const { hash, salt } = JSON.parse(secureStore.items.get('pinCredential'));

    await pressButton('Export my data');

    expect(files.cachedFiles[0].text).not.toContain(hash);
    expect(files.cachedFiles[0].text).not.toContain(salt);
  });

  it('keeps the emoji, quotes and newlines of typed text, without its NUL', async () => {
    const { files } = await renderApp({ url: '/forms/question' });
    await enterText('Your question', '🙂 "Why?"\n\u0000It\'s \\ me');
    await pressButton('Save');
    await navigateTo('/settings/export');

    await pressButton('Export my data');

    const { questions } = JSON.parse(files.cachedFiles[0].text);
    expect(questions[0].text).toBe('🙂 "Why?"\nIt\'s \\ me');
  });
});

describe('locking while an export is being read', () => {
  async function startExportAndLock(pin) {
    const adapters = await renderUnlockedApp({ pin, url: '/settings/export' });
    // A synchronous press leaves the database read pending.
    fireEvent.press(screen.getByRole('button', { name: 'Export my data' }));
    await backgroundAndResumeApp();
    return adapters;
  }

  it('opens no share sheet above the lock screen', async () => {
    const { files } = await startExportAndLock('2580');

    expect(files.shareJsonFile).not.toHaveBeenCalled();
  });

  it('opens the share sheet on unlock', async () => {
    const { files } = await startExportAndLock('2580');

    await enterPin('2580');

    expect(files.shareJsonFile).toHaveBeenCalledTimes(1);
  });
});
