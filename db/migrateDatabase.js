import { SCHEMA_VERSION } from '@/constants/schemaVersion';
import { insertDefaultRecords } from '@/db/defaultRecords';
import { MIGRATIONS } from '@/db/migrations';

export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion) {
    super(`schemaVersion ${schemaVersion} exceeds supported version ${SCHEMA_VERSION}`);
    this.name = 'UnsupportedSchemaError';
  }
}

/** Must run in a transaction, so that the tables and `user_version` change together. */
export async function migrateDatabase(sql) {
  const { user_version: storedVersion } = await sql.getRow('PRAGMA user_version');
  if (storedVersion > SCHEMA_VERSION) {
    throw new UnsupportedSchemaError(storedVersion);
  }
  if (storedVersion === SCHEMA_VERSION) {
    return;
  }

  for (const migrationSql of MIGRATIONS.slice(storedVersion)) {
    await sql.runScript(migrationSql);
  }
  if (storedVersion === 0) {
    await insertDefaultRecords(sql);
  }
  await sql.runScript(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}
