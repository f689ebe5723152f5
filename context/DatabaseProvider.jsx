import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { DatabaseErrorScreen } from '@/components/errors/DatabaseErrorScreen';
import { useAdapters } from '@/context/AdaptersContext';
import { DatabaseContext, SetDatabaseContext } from '@/context/DatabaseContext';
import { UnsupportedSchemaError } from '@/db/migrateDatabase';
import { openDatabase } from '@/db/openDatabase';
import { getSettings } from '@/db/repositories/settings';
import { useSettingsStore } from '@/stores/settingsStore';

async function loadDatabase(sqliteAdapter) {
  let database = null;
  try {
    database = await openDatabase(sqliteAdapter);
    useSettingsStore.setState(await database.runQuery(getSettings));
    return { database, error: null };
  } catch (error) {
    console.error(error);
    return { database, error };
  }
}

/** Renders `children` only once the database is open and the settings store is loaded. */
export function DatabaseProvider({ children }) {
  const { sqlite } = useAdapters();
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const pendingResult = loadDatabase(sqlite);
    pendingResult.then(setResult).then(hideSplashScreen);
    return () => {
      pendingResult.then(({ database }) => database?.closeConnection());
    };
  }, [sqlite, attemptCount]);

  function retryLoad() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  function setDatabase(database) {
    setResult({ database, error: null });
  }

  if (result === null) {
    return null;
  }
  if (result.error) {
    return (
      <DatabaseErrorScreen
        isFromNewerVersion={result.error instanceof UnsupportedSchemaError}
        onRetry={retryLoad}
      />
    );
  }
  return (
    <DatabaseContext value={result.database}>
      <SetDatabaseContext value={setDatabase}>{children}</SetDatabaseContext>
    </DatabaseContext>
  );
}
