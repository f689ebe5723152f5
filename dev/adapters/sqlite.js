import * as deviceSqlite from '@/adapters/sqlite';
import { openDatabase } from '@/db/openDatabase';
import { seedSample } from '@/dev/samples/seedSample';
import { searchParams } from '@/dev/searchParams';

/** Opens the real database. With `?sample=<name>`, it first seeds an install that is not onboarded. */
export async function openConnection() {
  if (searchParams.has('sample')) {
    const database = await openDatabase(deviceSqlite);
    await database.runTransaction((sql) =>
      seedSample(sql, {
        sampleName: searchParams.get('sample'),
        textScale: searchParams.get('textScale') ?? 'm',
      }),
    );
    await database.closeConnection();
  }
  return deviceSqlite.openConnection();
}
