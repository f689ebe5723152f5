// Both fixtures hold the same rows, as version 1 wrote them. Never edit or regenerate them.

import fs from 'node:fs';
import path from 'node:path';

import { restoreDatabase } from '@/db/__tests__/exportOperations';
import { openDatabase } from '@/db/openDatabase';
import { listAllRecords } from '@/db/repositories/userData';
import { openSeededDatabase } from '@/test/database';
import { createFakeBlob } from '@/test/fakes/createFakeFiles';
import { createFakeSqlite } from '@/test/fakes/createFakeSqlite';

function readFixture(fileName) {
  return fs.readFileSync(path.join(__dirname, '../../test/fixtures', fileName));
}

const { schemaVersion, exportedAt, ...expectedRecords } = JSON.parse(readFixture('export-v1.json'));

it.each(Object.keys(expectedRecords))('has version 1 rows in %s', (tableName) => {
  expect(expectedRecords[tableName]).not.toHaveLength(0);
});

it('opens a version 1 database with every row', async () => {
  const sqlite = await createFakeSqlite(new Uint8Array(readFixture('database-v1.db')));

  const database = await openDatabase(sqlite);

  expect(await database.runQuery(listAllRecords)).toMatchObject(expectedRecords);
});

it('restores every row of a version 1 export, except the timer', async () => {
  const { database } = await openSeededDatabase();

  await restoreDatabase(database, createFakeBlob(readFixture('export-v1.json')));

  expect(await database.runQuery(listAllRecords)).toMatchObject({
    ...expectedRecords,
    focusTimer: [],
  });
});
