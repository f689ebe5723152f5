import * as fc from 'fast-check';

import { deletePeriod, listPeriods, savePeriod } from '@/db/repositories/periods';
import { addDaysToDate } from '@/lib/dates';
import { openSeededDatabase } from '@/test/database';

// States the overlap rule in SQL, independently of lib/tracker/periods.js.
const SELECT_OVERLAPS_SQL = `
  SELECT earlier.startDate, later.startDate AS laterStartDate
  FROM periods AS earlier JOIN periods AS later ON earlier.startDate < later.startDate
  WHERE later.startDate <= coalesce(
    earlier.endDate,
    max(date(earlier.startDate, '+9 days'), coalesce(earlier.lastConfirmedDate, ''))
  )`;

const optionalOffsetArbitrary = fc.option(fc.nat(16), { freq: 2 });

const datesArbitrary = fc
  .tuple(fc.nat(70), optionalOffsetArbitrary, optionalOffsetArbitrary)
  .map(([startOffset, ...offsets]) => {
    const startDate = addDaysToDate('2026-03-01', startOffset);
    const [endDate, lastConfirmedDate] = offsets.map((offset) =>
      offset === null ? null : addDaysToDate(startDate, offset),
    );
    return { startDate, endDate, lastConfirmedDate };
  });

const operationArbitrary = fc.record({
  kind: fc.constantFrom('add', 'add', 'edit', 'delete'),
  targetIndex: fc.nat(),
  dates: datesArbitrary,
});

async function applyOperation(sql, { kind, targetIndex, dates }) {
  const periods = await listPeriods(sql);
  if (kind === 'add' || periods.length === 0) {
    return savePeriod(sql, dates);
  }
  const { id } = periods[targetIndex % periods.length];
  return kind === 'edit' ? savePeriod(sql, { id, ...dates }) : deletePeriod(sql, id);
}

function ignoreOverlapError(error) {
  if (!(error instanceof RangeError)) {
    throw error;
  }
}

async function collectOverlaps(operations) {
  const { sqlite, database } = await openSeededDatabase();
  const overlaps = [];
  for (const operation of operations) {
    await database
      .runTransaction((sql) => applyOperation(sql, operation))
      .catch(ignoreOverlapError);
    overlaps.push(...sqlite.selectRows(SELECT_OVERLAPS_SQL));
  }
  return overlaps;
}

it('stores no overlapping periods after any sequence of adds, edits and deletes', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 30, size: 'max' }),
    async (operations) => {
      expect(await collectOverlaps(operations)).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20260301, numRuns: 60 });
});

it('rejects an update of a period that is not stored', async () => {
  const { database } = await openSeededDatabase();
  const period = { id: 'deleted', startDate: '2026-03-01', endDate: null };

  await expect(database.runTransaction((sql) => savePeriod(sql, period))).rejects.toThrow(
    'No stored period has id deleted',
  );
});
