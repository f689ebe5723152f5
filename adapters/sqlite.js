import { openDatabaseAsync } from 'expo-sqlite';

export function openConnection() {
  return openDatabaseAsync('alcove.db');
}
