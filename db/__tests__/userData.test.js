import { exportDatabase, restoreDatabase } from '@/db/__tests__/exportOperations';
import { deleteDayLog } from '@/db/repositories/dayLogs';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import { countAllRecords, listAllRecords, resetAllRecords } from '@/db/repositories/userData';
import { buildSampleRecords, SAMPLE_PROFILES } from '@/dev/samples/buildSampleRecords';
import {
  buildAllRecords,
  buildExportBlob,
  buildRecord,
  buildSeedRecords,
} from '@/test/builders/userData';
import {
  dumpTables,
  isTextInDatabaseFile,
  listTableNames,
  openSeededDatabase,
} from '@/test/database';
import { createFakeBlob } from '@/test/fakes/createFakeFiles';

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

describe('restoreAllRecords', () => {
  it.each([true, false])('keeps the device’s lock settings when they are %p', async (isEnabled) => {
    const { database } = await openSeededDatabase();
    const lockSettings = { lockEnabled: isEnabled, biometrics: isEnabled };
    await database.runTransaction((sql) => updateSettings(sql, lockSettings));
    const settings = [buildRecord('settings', { lockEnabled: !isEnabled, biometrics: !isEnabled })];

    await restoreDatabase(database, buildExportBlob({ settings }));

    expect(await database.runQuery(getSettings)).toMatchObject(lockSettings);
  });

  it('sets onboarded', async () => {
    const { database } = await openSeededDatabase();
    const settings = [buildRecord('settings', { onboarded: false })];

    await restoreDatabase(database, buildExportBlob({ settings }));

    expect(await database.runQuery(getSettings)).toMatchObject({ onboarded: true });
  });

  it('drops the timer of the device and of the file', async () => {
    const focusTimer = [buildRecord('focusTimer')];
    const { sqlite, database } = await openSeededDatabase({ focusTimer });

    await restoreDatabase(database, buildExportBlob({ focusTimer }));

    expect(sqlite.selectRows('SELECT * FROM focusTimer')).toEqual([]);
  });

  it('maps any routine id to the routine’s kind', async () => {
    const { sqlite, database } = await openSeededDatabase();
    const routines = [{ id: 'routine-7', kind: 'evening' }];
    const routineItems = [buildRecord('routineItems', { routineId: 'routine-7' })];

    await restoreDatabase(database, buildExportBlob({ routines, routineItems }));

    expect(sqlite.selectRows('SELECT routineId FROM routineItems')).toEqual([
      { routineId: 'evening' },
    ]);
  });

  it('restores an export of ten years of daily use', async () => {
    const records = buildSampleRecords(SAMPLE_PROFILES['10-years'], '2026-03-18');
    const source = await openSeededDatabase(records);
    const { database } = await openSeededDatabase();

    await restoreDatabase(database, createFakeBlob(await exportDatabase(source.database)));

    expect(await database.runQuery(countAllRecords)).toMatchObject({
      periods: 130,
      dayLogs: 3650,
      moodCheckIns: records.moodCheckIns.length,
      routineTicks: records.routineTicks.length,
    });
  });
});
