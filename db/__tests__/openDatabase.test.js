import { SCHEMA_VERSION } from '@/constants/schemaVersion';
import { MIGRATIONS } from '@/db/migrations';
import { openDatabase } from '@/db/openDatabase';
import { insertRecords } from '@/db/records';
import { savePeriod } from '@/db/repositories/periods';
import { addQuestion } from '@/db/repositories/questions';
import { resetAllRecords } from '@/db/repositories/userData';
import { buildDayLog, buildPeriod } from '@/test/builders/tracker';
import { createFakeSqlite } from '@/test/fakes/createFakeSqlite';
import { SimulatedError } from '@/test/SimulatedError';

let sqlite;

beforeEach(async () => {
  sqlite = await createFakeSqlite();
});

describe('migrations', () => {
  it('has one migration for each schema version', () => {
    expect(MIGRATIONS).toHaveLength(SCHEMA_VERSION);
  });

  it('sets user_version on a new database', async () => {
    await openDatabase(sqlite);

    expect(sqlite.selectRows('PRAGMA user_version')).toEqual([{ user_version: SCHEMA_VERSION }]);
  });

  it('leaves no table behind when a migration is interrupted', async () => {
    sqlite.failStatements(/user_version =|ROLLBACK/);

    await expect(openDatabase(sqlite)).rejects.toThrow(SimulatedError);

    expect(sqlite.selectRows('SELECT name FROM sqlite_schema')).toEqual([]);
  });
});

describe('connection', () => {
  it.each(['foreign_keys', 'secure_delete'])('enables %s', async (pragmaName) => {
    await openDatabase(sqlite);

    expect(sqlite.selectRows(`PRAGMA ${pragmaName}`)).toEqual([{ [pragmaName]: 1 }]);
  });

  it('isolates a failed transaction from a concurrent one', async () => {
    const database = await openDatabase(sqlite);

    await Promise.allSettled([
      database.runTransaction(async (sql) => {
        await savePeriod(sql, { startDate: '2026-01-01', endDate: null });
        throw new SimulatedError();
      }),
      database.runTransaction((sql) => savePeriod(sql, { startDate: '2026-03-01', endDate: null })),
    ]);

    expect(sqlite.selectRows('SELECT startDate FROM periods')).toEqual([
      { startDate: '2026-03-01' },
    ]);
  });

  it('rejects with the original error when SQLite rolls back by itself on a full database', async () => {
    const database = await openDatabase(sqlite);
    sqlite.selectRows('PRAGMA max_page_count = 1');

    const outcome = database.runTransaction((sql) =>
      sql.runStatement('INSERT INTO favouriteAffirmations VALUES (hex(zeroblob(100000)))'),
    );

    await expect(outcome).rejects.toThrow('database or disk is full');
  });
});

describe('runFinalTransaction', () => {
  function insertQuestion(sql) {
    return addQuestion(sql, { text: 'Can I swim?', forWhom: 'nurse' });
  }

  it('rejects a write that was queued behind it', async () => {
    const database = await openDatabase(sqlite);

    database.runFinalTransaction(resetAllRecords);
    const queuedWrite = database.runTransaction(insertQuestion);

    await expect(queuedWrite).rejects.toThrow(/superseded/);
    expect(sqlite.selectRows('SELECT * FROM questions')).toEqual([]);
  });

  it('rejects a later write through the same handle', async () => {
    const database = await openDatabase(sqlite);

    await database.runFinalTransaction(resetAllRecords);

    await expect(database.runTransaction(insertQuestion)).rejects.toThrow(/superseded/);
  });

  it('accepts a write through nextDatabase', async () => {
    const database = await openDatabase(sqlite);
    const { nextDatabase } = await database.runFinalTransaction(resetAllRecords);

    await nextDatabase.runTransaction(insertQuestion);

    expect(sqlite.selectRows('SELECT * FROM questions')).toHaveLength(1);
  });

  it('leaves the handle writable when it fails', async () => {
    const database = await openDatabase(sqlite);
    sqlite.failStatements(/DELETE/);
    await expect(database.runFinalTransaction(resetAllRecords)).rejects.toThrow(SimulatedError);

    await database.runTransaction(insertQuestion);

    expect(sqlite.selectRows('SELECT * FROM questions')).toHaveLength(1);
  });
});

describe('constraints', () => {
  it.each([
    ['an end date before the start date', { periods: [buildPeriod('2026-03-05', '2026-03-01')] }],
    ['a malformed date', { periods: [buildPeriod('1 March')] }],
    ['two day logs on one date', { dayLogs: [buildDayLog(), buildDayLog()] }],
    ['an unknown flow', { dayLogs: [buildDayLog({ flow: 'unknown' })] }],
    ['a note of 501 characters', { dayLogs: [buildDayLog({ note: 'a'.repeat(501) })] }],
    ['a tick with no item', { routineTicks: [{ itemId: 'missing', periodKey: '2026-03-01' }] }],
  ])('rejects %s', async (_, records) => {
    const database = await openDatabase(sqlite);

    await expect(database.runTransaction((sql) => insertRecords(sql, records))).rejects.toThrow(
      'constraint failed',
    );
  });
});
