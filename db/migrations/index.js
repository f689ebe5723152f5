import { INITIAL_SCHEMA_SQL } from '@/db/migrations/001-initial-schema';

/** The SQL at index N migrates schema version N to version N + 1. */
export const MIGRATIONS = [INITIAL_SCHEMA_SQL];
