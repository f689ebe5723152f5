import { createHash } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { openDatabase } from '@/db/openDatabase';
import * as markings from '@/lib/tracker/markings';
import { pressButton } from '@/test/actions';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { createFakeSqlite } from '@/test/fakes/createFakeSqlite';
import { launchApp, renderApp, restartApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

const FILE_HEADER_SIZE = 100;
const PAGE_SIZE = 4096;

async function createDatabaseFile(schemaVersion) {
  const sqlite = await createFakeSqlite();
  await openDatabase(sqlite);
  sqlite.selectRows(`PRAGMA user_version = ${schemaVersion}`);
  return sqlite.getFileBytes();
}

// The second page holds the settings table.
async function createCorruptFile() {
  return (await createDatabaseFile(1)).fill(7, PAGE_SIZE, 2 * PAGE_SIZE);
}

function createNewerFile() {
  return createDatabaseFile(999);
}

// Reading the bytes from sql.js rewrites the header's counters.
function hashFileBody(fileBytes) {
  return createHash('sha256').update(fileBytes.subarray(FILE_HEADER_SIZE)).digest('hex');
}

async function launchWithFile(fileBytes) {
  const sqlite = await createFakeSqlite(fileBytes.slice());
  await launchApp({ ...(await createFakeAdapters()), sqlite });
  return sqlite;
}

// Every test here makes the app log an error.
beforeEach(() => console.error.mockImplementation(() => {}));

describe.each([
  ['corrupt', createCorruptFile, 'Alcove couldn’t open'],
  ['from a newer version', createNewerFile, 'Alcove needs an update'],
])('a database that is %s', (_, createFile, expectedTitle) => {
  it('shows an error screen instead of the app', async () => {
    await launchWithFile(await createFile());

    expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
  });

  it('is unchanged after a launch and a retry', async () => {
    const fileBytes = await createFile();
    const sqlite = await launchWithFile(fileBytes);

    await pressButton('Try again');

    expect(hashFileBody(sqlite.getFileBytes())).toBe(hashFileBody(fileBytes));
  });
});

describe('a database that fails to open once', () => {
  it('opens on retry', async () => {
    const adapters = await renderApp();
    adapters.sqlite.failStatements(/PRAGMA/);
    await restartApp(adapters);
    adapters.sqlite.failStatements(null);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  let markingsSpy;

  beforeEach(async () => {
    markingsSpy = jest.spyOn(markings, 'buildMonthMarkings').mockImplementation(() => {
      throw new SimulatedError();
    });
    await renderApp({ url: '/tracker' });
  });

  afterEach(() => markingsSpy.mockRestore());

  it('shows an error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Home on retry', async () => {
    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('an unknown route', () => {
  it.each(['/unknown', '/forms/day-log?date=2026-02-30'])(
    'shows the not-found screen for %s',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByText('That page isn’t here')).toBeOnTheScreen();
    },
  );

  it('links to Home', async () => {
    await renderApp({ url: '/unknown' });

    await pressButton('Go to Home');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });
});
