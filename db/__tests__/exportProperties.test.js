import * as fc from 'fast-check';

import { exportDatabase, restoreDatabase } from '@/db/__tests__/exportOperations';
import { updateCharacter } from '@/db/repositories/character';
import { updateSettings } from '@/db/repositories/settings';
import { resetAllRecords } from '@/db/repositories/userData';
import { formatExportError } from '@/lib/export/formatExportError';
import { InvalidExportError } from '@/lib/export/InvalidExportError';
import {
  buildAllRecords,
  buildExportContent,
  buildRecord,
  buildSeedRecords,
} from '@/test/builders/userData';
import {
  characterArbitrary,
  seedRecordsArbitrary,
  settingsArbitrary,
} from '@/test/builders/userDataArbitraries';
import { dumpTables, openSeededDatabase } from '@/test/database';
import { createFakeBlob } from '@/test/fakes/createFakeFiles';

const SEED = 20260318;
const VALID_BYTES = Buffer.from(JSON.stringify(buildExportContent()));
const COLUMNS = Object.entries(buildAllRecords()).flatMap(([tableName, [record]]) =>
  Object.keys(record).map((columnName) => ({ tableName, columnName })),
);

const byteIndexArbitrary = fc.nat(VALID_BYTES.length - 1);
const truncatedFileArbitrary = byteIndexArbitrary.map((length) => VALID_BYTES.subarray(0, length));
const mutatedByteFileArbitrary = fc
  .tuple(byteIndexArbitrary, fc.nat(255))
  .map(([index, byte]) => VALID_BYTES.with(index, byte));
const mutatedRecordFileArbitrary = fc
  .record({
    column: fc.constantFrom(...COLUMNS),
    value: fc.oneof(fc.jsonValue(), fc.constantFrom(undefined, null, '', -1, 1e30, '2026-02-01')),
    isOriginalKept: fc.boolean(),
  })
  .map(({ column: { tableName, columnName }, value, isOriginalKept }) => {
    const changedRecord = buildRecord(tableName, { [columnName]: value });
    const records = isOriginalKept ? [buildRecord(tableName), changedRecord] : [changedRecord];
    return JSON.stringify(buildExportContent({ [tableName]: records }));
  });

/** Resolves to the name of the outcome. Rejects on an error that has no message for the user. */
async function attemptRestore({ sqlite, database }, content) {
  const initialTables = JSON.stringify(dumpTables(sqlite));
  try {
    await restoreDatabase(database, createFakeBlob(content));
    return 'restored';
  } catch (error) {
    if (!(error instanceof InvalidExportError) || formatExportError(error).includes('undefined')) {
      throw error;
    }
    const isUnchanged = JSON.stringify(dumpTables(sqlite)) === initialTables;
    return isUnchanged ? 'refused' : 'refusedAfterWriting';
  }
}

it('preserves every record through export, delete all and restore', async () => {
  const property = fc.asyncProperty(
    fc.record({
      records: seedRecordsArbitrary,
      settings: settingsArbitrary,
      character: characterArbitrary,
    }),
    async ({ records, settings, character }) => {
      const { sqlite, database } = await openSeededDatabase(records);
      await database.runTransaction((sql) => updateSettings(sql, settings));
      await database.runTransaction((sql) => updateCharacter(sql, character));
      const expectedTables = dumpTables(sqlite);

      const text = await exportDatabase(database);
      await database.runTransaction(resetAllRecords);
      await restoreDatabase(database, createFakeBlob(text));

      expect(dumpTables(sqlite)).toEqual(expectedTables);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

it('restores a truncated or mutated export, or refuses it with a cause and no change', async () => {
  const seededDatabase = await openSeededDatabase(buildSeedRecords());
  const property = fc.asyncProperty(
    fc.oneof(truncatedFileArbitrary, mutatedByteFileArbitrary, {
      arbitrary: mutatedRecordFileArbitrary,
      weight: 4,
    }),
    async (content) => {
      expect(await attemptRestore(seededDatabase, content)).toMatch(/^(restored|refused)$/);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 600 });
});
