import { getSingletonRecord, updateSingletonRecord } from '@/db/records';

export function getCharacter(sql) {
  return getSingletonRecord(sql, 'character');
}

export function updateCharacter(sql, changes) {
  return updateSingletonRecord(sql, 'character', changes);
}
