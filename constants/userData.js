/** Keyed by the name of every database table. A table comes after the tables that it references. */
export const TABLE_LABELS = {
  settings: 'Settings',
  character: 'Character',
  periods: 'Periods',
  dayLogs: 'Day logs',
  guideProgress: 'Guides',
  quizAttempts: 'Quiz scores',
  questions: 'Questions',
  routines: 'Routines',
  routineItems: 'Routine items',
  routineTicks: 'Routine ticks',
  moodCheckIns: 'Mood check-ins',
  favouriteAffirmations: 'Favourite affirmations',
  studyTasks: 'Study tasks',
  focusSessions: 'Focus sessions',
  focusTimer: 'Focus timer',
};

export const TABLE_NAMES = Object.keys(TABLE_LABELS);

export const MAX_EXPORT_SIZE_MB = 50;
