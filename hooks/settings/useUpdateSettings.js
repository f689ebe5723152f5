import { useDatabase } from '@/context/DatabaseContext';
import { updateSettings } from '@/db/repositories/settings';
import { useSettingsStore } from '@/stores/settingsStore';

/** Returns an async function that commits `changes` and then applies them to the settings store. */
export function useUpdateSettings() {
  const database = useDatabase();

  return async function commitSettings(changes) {
    await database.runTransaction((sql) => updateSettings(sql, changes));
    useSettingsStore.setState(changes);
  };
}
