import { DEFAULT_CHARACTER } from '@/constants/character';
import { SCHEMA_VERSION } from '@/constants/schemaVersion';
import { DEFAULT_SETTINGS } from '@/constants/settings';
import { DEFAULT_ROUTINES } from '@/db/defaultRecords';
import { buildGuideProgress } from '@/test/builders/learn';
import { buildQuestion } from '@/test/builders/questions';
import { buildQuizAttempt } from '@/test/builders/quiz';
import { buildStudyTask } from '@/test/builders/study';
import { buildDayLog, buildPeriod } from '@/test/builders/tracker';
import { createFakeBlob } from '@/test/fakes/createFakeFiles';

const TIMESTAMP = '2026-03-02T09:00:00.000Z';

const RECORDS_BY_TABLE = {
  settings: [{ id: 1, ...DEFAULT_SETTINGS, onboarded: true, weekStart: 'sunday' }],
  character: [{ id: 1, ...DEFAULT_CHARACTER, nickname: 'Zee' }],
  periods: [buildPeriod('2026-03-01', '2026-03-05')],
  dayLogs: [
    buildDayLog({ id: 'log-1', flow: 'medium', discomforts: ['cramps'], note: 'Leaked in maths' }),
  ],
  guideProgress: buildGuideProgress(['growth']),
  quizAttempts: [buildQuizAttempt({ id: 'attempt-1', score: 7 })],
  questions: [buildQuestion({ id: 'question-1', text: 'Can I swim?' })],
  routines: DEFAULT_ROUTINES,
  routineItems: [{ id: 'item-1', routineId: 'morning', label: 'Wash my face', order: 0 }],
  routineTicks: [{ id: 'tick-1', itemId: 'item-1', periodKey: '2026-03-02' }],
  moodCheckIns: [
    { id: 'check-in-1', at: TIMESTAMP, date: '2026-03-02', mood: 4, tags: ['calm'], note: '' },
  ],
  favouriteAffirmations: [{ affirmationId: 'affirmation-01' }],
  studyTasks: [buildStudyTask({ id: 'task-1', subject: 'Maths' })],
  focusSessions: [{ id: 'session-1', startedAt: TIMESTAMP, plannedMinutes: 25, completed: true }],
  focusTimer: [
    {
      id: 1,
      kind: 'focus',
      plannedMinutes: 25,
      startedAt: '2026-03-18T09:00:00.000Z',
      deadlineMs: Date.parse('2026-03-18T09:25:00.000Z'),
      pausedRemainingMs: null,
    },
  ],
};

/** Returns a valid record of `tableName` with every column. */
export function buildRecord(tableName, overrides) {
  return { ...RECORDS_BY_TABLE[tableName][0], ...overrides };
}

/** Returns `{ tableName: records }` with a record in every table. */
export function buildAllRecords(overrides) {
  return { ...RECORDS_BY_TABLE, ...overrides };
}

/** Like `buildAllRecords`, without the tables that a new install fills, for `renderApp`. */
export function buildSeedRecords(overrides) {
  const { settings, character, routines, ...records } = buildAllRecords(overrides);
  return records;
}

export function buildExportContent(overrides) {
  return { schemaVersion: SCHEMA_VERSION, exportedAt: TIMESTAMP, ...buildAllRecords(overrides) };
}

export function buildExportBlob(overrides) {
  return createFakeBlob(JSON.stringify(buildExportContent(overrides)));
}
