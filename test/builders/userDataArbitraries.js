// fast-check generators of the records that the app can store.

import * as fc from 'fast-check';

import { DISCOMFORT_LABELS, FLOW_LABELS } from '@/constants/dayLog';
import { MOOD_TAG_LABELS } from '@/constants/feelings';
import { RECIPIENT_LABELS } from '@/constants/questions';
import { ROUTINE_LABELS } from '@/constants/routines';
import { addDaysToDate } from '@/lib/dates';

const ITEM_IDS = ['item-1', 'item-2', 'item-3'];
const START_INTERVAL_DAYS = 20;

function createKeyArbitrary(labels) {
  return fc.constantFrom(...Object.keys(labels));
}

function createTableArbitrary(columns, selector = (record) => record) {
  return fc.uniqueArray(fc.record(columns), { selector, maxLength: 5 });
}

// The constants are text that SQLite or JSON could mistake for another type or for syntax.
const textArbitrary = fc
  .oneof(
    fc.string({ unit: 'binary', maxLength: 10 }),
    fc.constantFrom('007', '1e3', 'null', 'true', '[1]', '{"a": 1}', 'a\r\n"b"\\', "it's 🙂"),
  )
  .filter((value) => value !== '' && value === value.trim() && !value.includes('\u0000'));
const dateArbitrary = fc.nat(40_000).map((dayCount) => addDaysToDate('2000-01-01', dayCount));
const timestampArbitrary = dateArbitrary.map((value) => `${value}T23:59:59.999Z`);
const contentIdArbitrary = fc.uuid();

const periodArbitrary = fc
  .tuple(fc.nat(2000), fc.nat(START_INTERVAL_DAYS - 1), fc.boolean(), timestampArbitrary)
  .map(([cycleIndex, dayCount, hasEnded, createdAt]) => {
    const startDate = addDaysToDate('2000-01-01', cycleIndex * START_INTERVAL_DAYS);
    const lastDate = addDaysToDate(startDate, dayCount);
    return {
      startDate,
      endDate: hasEnded ? lastDate : null,
      lastConfirmedDate: hasEnded ? null : lastDate,
      createdAt,
    };
  });

function createRoutineItemArbitrary(id) {
  return fc.record({
    id: fc.constant(id),
    routineId: createKeyArbitrary(ROUTINE_LABELS),
    label: textArbitrary,
    order: fc.nat(),
  });
}

export const seedRecordsArbitrary = fc.record({
  periods: fc.uniqueArray(periodArbitrary, { selector: (record) => record.startDate }),
  dayLogs: createTableArbitrary(
    {
      date: dateArbitrary,
      flow: createKeyArbitrary(FLOW_LABELS),
      discomforts: fc.shuffledSubarray(Object.keys(DISCOMFORT_LABELS)),
      note: fc.option(textArbitrary, { nil: '' }),
      updatedAt: timestampArbitrary,
    },
    (record) => record.date,
  ),
  guideProgress: createTableArbitrary(
    { guideId: contentIdArbitrary, read: fc.boolean(), readAt: fc.option(timestampArbitrary) },
    (record) => record.guideId,
  ),
  quizAttempts: createTableArbitrary({
    guideId: fc.option(contentIdArbitrary),
    score: fc.nat(10),
    takenAt: timestampArbitrary,
  }),
  questions: createTableArbitrary(
    {
      text: textArbitrary,
      forWhom: createKeyArbitrary(RECIPIENT_LABELS),
      asked: fc.boolean(),
      createdAt: timestampArbitrary,
      sourceCheckerId: fc.option(contentIdArbitrary),
    },
    (record) => record.sourceCheckerId ?? record,
  ),
  routineItems: fc.tuple(...ITEM_IDS.map(createRoutineItemArbitrary)),
  routineTicks: createTableArbitrary(
    {
      itemId: fc.constantFrom(...ITEM_IDS),
      periodKey: fc.oneof(dateArbitrary, fc.constant('2026-W53')),
    },
    (record) => `${record.itemId} ${record.periodKey}`,
  ),
  moodCheckIns: createTableArbitrary({
    at: timestampArbitrary,
    date: dateArbitrary,
    mood: fc.integer({ min: 1, max: 5 }),
    tags: fc.shuffledSubarray(Object.keys(MOOD_TAG_LABELS)),
    note: fc.option(textArbitrary, { nil: '' }),
  }),
  favouriteAffirmations: createTableArbitrary(
    { affirmationId: contentIdArbitrary },
    (record) => record.affirmationId,
  ),
  studyTasks: createTableArbitrary({
    title: textArbitrary,
    subject: fc.option(textArbitrary),
    due: fc.option(dateArbitrary),
    done: fc.boolean(),
  }),
  focusSessions: createTableArbitrary({
    startedAt: timestampArbitrary,
    plannedMinutes: fc.constantFrom(15, 25, 45),
    completed: fc.boolean(),
  }),
});

export const settingsArbitrary = fc.record({
  onboarded: fc.constant(true),
  textScale: fc.constantFrom('s', 'm', 'l', 'xl'),
  theme: fc.constantFrom('system', 'light', 'dark'),
  reduceMotion: fc.boolean(),
  haptics: fc.boolean(),
  weekStart: fc.constantFrom('monday', 'sunday'),
  helpCountry: fc.constantFrom(null, 'GB', 'NZ'),
  showEstimateOnHome: fc.boolean(),
});

export const characterArbitrary = fc.record({
  hairStyle: fc.constantFrom('bob', 'hijab', 'locs'),
  nickname: textArbitrary,
});
