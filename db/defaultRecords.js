import { DEFAULT_CHARACTER } from '@/constants/character';
import { ROUTINE_KINDS } from '@/constants/routines';
import { DEFAULT_SETTINGS } from '@/constants/settings';
import { insertRecords } from '@/db/records';

export const DEFAULT_ROUTINES = ROUTINE_KINDS.map((kind) => ({ id: kind, kind }));

/** Inserts the rows that a new install has. */
export function insertDefaultRecords(sql) {
  return insertRecords(sql, {
    settings: [DEFAULT_SETTINGS],
    character: [DEFAULT_CHARACTER],
    routines: DEFAULT_ROUTINES,
  });
}
