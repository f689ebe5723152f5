import { sortByStartDate } from '@/lib/dates';
import { InvalidExportError } from '@/lib/export/InvalidExportError';
import { findOverlappingPeriod } from '@/lib/tracker/periods';
import { periodSchema } from '@/schemas/period';

// SQLite also enforces these keys, but its errors do not identify the record.
const UNIQUE_KEYS = {
  periods: [['id'], ['startDate']],
  dayLogs: [['id'], ['date']],
  guideProgress: [['guideId']],
  quizAttempts: [['id']],
  questions: [['id'], ['sourceCheckerId']],
  routines: [['id'], ['kind']],
  routineItems: [['id']],
  routineTicks: [['id'], ['itemId', 'periodKey']],
  moodCheckIns: [['id']],
  favouriteAffirmations: [['affirmationId']],
  studyTasks: [['id']],
  focusSessions: [['id']],
};
const FOREIGN_KEYS = [
  { tableName: 'routineItems', columnName: 'routineId', parentTableName: 'routines' },
  { tableName: 'routineTicks', columnName: 'itemId', parentTableName: 'routineItems' },
];

function validateUniqueKey(recordsByTable, tableName, columnNames) {
  const seenKeys = new Set();
  recordsByTable[tableName].forEach((record, recordIndex) => {
    const values = columnNames.map((columnName) => record[columnName]);
    const uniqueKey = values.length === 1 ? values[0] : JSON.stringify(values);
    // As in SQL, null does not equal null.
    if (seenKeys.has(uniqueKey) && !values.includes(null)) {
      const key = columnNames.at(-1);
      throw new InvalidExportError('duplicateRecord', { tableName, recordIndex, key });
    }
    seenKeys.add(uniqueKey);
  });
}

function validateForeignKey(recordsByTable, { tableName, columnName, parentTableName }) {
  const parentIds = new Set(recordsByTable[parentTableName].map((record) => record.id));
  const recordIndex = recordsByTable[tableName].findIndex(
    (record) => !parentIds.has(record[columnName]),
  );
  if (recordIndex !== -1) {
    throw new InvalidExportError('missingReference', { tableName, recordIndex, key: columnName });
  }
}

function validatePeriodRanges(periods) {
  const recordIndex = periods.findIndex((period) => !periodSchema.safeParse(period).success);
  if (recordIndex !== -1) {
    throw new InvalidExportError('invalidPeriodRange', { tableName: 'periods', recordIndex });
  }
}

// If any two periods overlap, then so do two that are adjacent in start order.
function validatePeriodOverlap(periods) {
  const sortedPeriods = sortByStartDate(periods);
  const overlappingPeriod = sortedPeriods.find(
    (period, index) => index > 0 && findOverlappingPeriod(period, [sortedPeriods[index - 1]]),
  );
  if (overlappingPeriod) {
    const recordIndex = periods.indexOf(overlappingPeriod);
    throw new InvalidExportError('periodOverlap', { tableName: 'periods', recordIndex });
  }
}

/** Throws an InvalidExportError for the first violated constraint that spans columns or records. */
export function validateConstraints(recordsByTable) {
  for (const [tableName, uniqueKeys] of Object.entries(UNIQUE_KEYS)) {
    uniqueKeys.forEach((columnNames) => validateUniqueKey(recordsByTable, tableName, columnNames));
  }
  FOREIGN_KEYS.forEach((foreignKey) => validateForeignKey(recordsByTable, foreignKey));
  validatePeriodRanges(recordsByTable.periods);
  validatePeriodOverlap(recordsByTable.periods);
}
