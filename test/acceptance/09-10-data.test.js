import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/actions';
import { deleteAllData } from '@/test/actions/data';
import { buildSeedRecords } from '@/test/builders/userData';
import { listTableNames } from '@/test/database';
import { navigateTo, renderApp } from '@/test/renderApp';

describe('acceptance check 9: export', () => {
  it('opens the share sheet with a JSON file of all tables', async () => {
    const records = buildSeedRecords();
    const { files, sqlite } = await renderApp({ url: '/settings', records });

    await pressButton(/Export data/);
    await pressButton('Export my data');

    const [{ fileName, text }] = files.shareJsonFile.mock.lastCall;
    const { schemaVersion, exportedAt, ...recordsByTable } = JSON.parse(text);
    expect(fileName).toBe('alcove-2026-03-18.json');
    expect(Object.keys(recordsByTable).sort()).toEqual(listTableNames(sqlite).sort());
    expect(recordsByTable).toMatchObject(records);
  });
});

describe('acceptance check 10: delete all', () => {
  beforeEach(async () => {
    await renderApp({ url: '/tracker', records: buildSeedRecords() });
    await deleteAllData();
  });

  it('returns to onboarding', () => {
    expect(screen.getByText('A quiet place for growing up')).toBeOnTheScreen();
  });

  it('leaves the Tracker empty', async () => {
    await pressButton('Skip');
    await pressButton('Save and start');
    await navigateTo('/tracker');

    expect(screen.getByText(/at least two/)).toBeOnTheScreen();
  });
});
