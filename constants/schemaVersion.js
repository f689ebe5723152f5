/** The version of the database schema and of the export format. Equals `MIGRATIONS.length`. */
export const SCHEMA_VERSION = 1;
