import { getSingletonRecord, updateSingletonRecord } from '@/db/records';

export function getSettings(sql) {
  return getSingletonRecord(sql, 'settings');
}

export function updateSettings(sql, changes) {
  return updateSingletonRecord(sql, 'settings', changes);
}
