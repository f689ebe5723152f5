// Omits the tables that a new install fills, and `routineTicks`, whose rows need a routine item.
const ACTIVITY_TABLE_NAMES = [
  'periods',
  'dayLogs',
  'guideProgress',
  'quizAttempts',
  'questions',
  'routineItems',
  'moodCheckIns',
  'favouriteAffirmations',
  'studyTasks',
  'focusSessions',
];

/** Returns true if any feature has saved a record. It reads at most one row of each table. */
export async function hasActivity(sql) {
  const conditions = ACTIVITY_TABLE_NAMES.map((tableName) => `EXISTS (SELECT 1 FROM ${tableName})`);
  const row = await sql.getRow(`SELECT 1 WHERE ${conditions.join(' OR ')}`);
  return row !== null;
}
