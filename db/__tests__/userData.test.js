import { exportText, openSeededDatabase, restoreBlob } from '@/db/__tests__/exportOperations';
import { deleteDayLog } from '@/db/repositories/dayLogs';
import { addQuestion } from '@/db/repositories/questions';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import { countAllRecords, listAllRecords, resetAllRecords } from '@/db/repositories/userData';
import { buildSampleRecords, SAMPLE_PROFILES } from '@/dev/samples/buildSampleRecords';
import {
  buildAllRecords,
  buildExportBlob,
  buildRecord,
  buildSeedRecords,
} from '@/test/builders/userData';
import { dumpTables, isTextInDatabaseFile, listTableNames } from '@/test/database';
import { createFakeBlob } from '@/test/fakes/createFakeFiles';
import { SimulatedError } from '@/test/SimulatedError';

function insertQuestion(sql) {
  return addQuestion(sql, { text: 'Can I swim?', forWhom: 'nurse' });
}

describe('table coverage', () => {
  it('has test records for every table in the schema', async () => {
    const { sqlite } = await openSeededDatabase();

    expect(Object.keys(buildAllRecords()).sort()).toEqual(listTableNames(sqlite).sort());
  });

  it('exports every table in the schema', async () => {
    const { sqlite, database } = await openSeededDatabase();

    const recordsByTable = await database.runQuery(listAllRecords);

    expect(Object.keys(recordsByTable).sort()).toEqual(listTableNames(sqlite).sort());
  });

  it('resets every table in the schema to that of a new install', async () => {
    const newInstall = await openSeededDatabase();
    const { sqlite, database } = await openSeededDatabase(buildSeedRecords());

    await database.runTransaction(resetAllRecords);

    expect(dumpTables(sqlite)).toEqual(dumpTables(newInstall.sqlite));
  });
});

describe('note text in the database file', () => {
  const dayLogs = [buildRecord('dayLogs', { date: '2026-03-02', note: 'Leaked in maths' })];

  it('is present while the note is stored', async () => {
    const { sqlite } = await openSeededDatabase({ dayLogs });

    expect(isTextInDatabaseFile(sqlite, 'Leaked in maths')).toBe(true);
  });

  it.each([
    ['its day log is deleted', (sql) => deleteDayLog(sql, '2026-03-02')],
    ['all data is deleted, before any VACUUM', resetAllRecords],
  ])('is absent once %s', async (_, deleteRecords) => {
    const { sqlite, database } = await openSeededDatabase({ dayLogs });

    await database.runTransaction(deleteRecords);

    expect(isTextInDatabaseFile(sqlite, 'Leaked in maths')).toBe(false);
  });
});

describe('runFinalTransaction', () => {
  it('rejects a write that was queued behind it', async () => {
    const { sqlite, database } = await openSeededDatabase();

    database.runFinalTransaction(resetAllRecords);
    const queuedWrite = database.runTransaction(insertQuestion);

    await expect(queuedWrite).rejects.toThrow(/superseded/);
    expect(sqlite.selectRows('SELECT * FROM questions')).toEqual([]);
  });

  it('rejects a later write through the same handle', async () => {
    const { database } = await openSeededDatabase();

    await database.runFinalTransaction(resetAllRecords);

    await expect(database.runTransaction(insertQuestion)).rejects.toThrow(/superseded/);
  });

  it('accepts a write through nextDatabase', async () => {
    const { sqlite, database } = await openSeededDatabase();
    const { nextDatabase } = await database.runFinalTransaction(resetAllRecords);

    await nextDatabase.runTransaction(insertQuestion);

    expect(sqlite.selectRows('SELECT * FROM questions')).toHaveLength(1);
  });

  it('leaves the handle writable when it fails', async () => {
    const { sqlite, database } = await openSeededDatabase();
    sqlite.failStatements(/DELETE/);
    await expect(database.runFinalTransaction(resetAllRecords)).rejects.toThrow(SimulatedError);

    await database.runTransaction(insertQuestion);

    expect(sqlite.selectRows('SELECT * FROM questions')).toHaveLength(1);
  });
});

describe('restoreAllRecords', () => {
  it.each([true, false])('keeps the device’s lock settings when they are %p', async (isEnabled) => {
    const { database } = await openSeededDatabase();
    const lockSettings = { lockEnabled: isEnabled, biometrics: isEnabled };
    await database.runTransaction((sql) => updateSettings(sql, lockSettings));
    const settings = [buildRecord('settings', { lockEnabled: !isEnabled, biometrics: !isEnabled })];

    await restoreBlob(database, buildExportBlob({ settings }));

    expect(await database.runQuery(getSettings)).toMatchObject(lockSettings);
  });

  it('sets onboarded', async () => {
    const { database } = await openSeededDatabase();
    const settings = [buildRecord('settings', { onboarded: false })];

    await restoreBlob(database, buildExportBlob({ settings }));

    expect(await database.runQuery(getSettings)).toMatchObject({ onboarded: true });
  });

  it('drops the timer of the device and of the file', async () => {
    const focusTimer = [buildRecord('focusTimer')];
    const { sqlite, database } = await openSeededDatabase({ focusTimer });

    await restoreBlob(database, buildExportBlob({ focusTimer }));

    expect(sqlite.selectRows('SELECT * FROM focusTimer')).toEqual([]);
  });

  it('maps any routine id to the routine’s kind', async () => {
    const { sqlite, database } = await openSeededDatabase();
    const routines = [{ id: 'routine-7', kind: 'evening' }];
    const routineItems = [buildRecord('routineItems', { routineId: 'routine-7' })];

    await restoreBlob(database, buildExportBlob({ routines, routineItems }));

    expect(sqlite.selectRows('SELECT routineId FROM routineItems')).toEqual([
      { routineId: 'evening' },
    ]);
  });

  it('restores an export of ten years of daily use', async () => {
    const records = buildSampleRecords(SAMPLE_PROFILES['10-years'], '2026-03-18');
    const source = await openSeededDatabase(records);
    const { database } = await openSeededDatabase();

    await restoreBlob(database, createFakeBlob(await exportText(source.database)));

    expect(await database.runQuery(countAllRecords)).toMatchObject({
      periods: 130,
      dayLogs: 3650,
      moodCheckIns: records.moodCheckIns.length,
      routineTicks: records.routineTicks.length,
    });
  });
});
