import { router } from 'expo-router';

import { useConfirmation } from '@/context/ConfirmationContext';
import { useSavePeriod } from '@/hooks/tracker/usePeriods';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatDateRange, formatShortDate } from '@/lib/format';
import { findConflictingPeriod, getLongPeriodDayCount } from '@/lib/tracker/periods';
import { suggestMergedPeriod } from '@/lib/tracker/suggestions';

function describePeriod(period, today) {
  return period.endDate
    ? `your period of ${formatDateRange(period, today)}`
    : `the period that started on ${formatShortDate(period.startDate, today)}`;
}

function describeConflict(period, conflictingPeriod, today) {
  const conflictingName = describePeriod(conflictingPeriod, today);
  if (!period.endDate && period.startDate < conflictingPeriod.startDate) {
    return `With no end date, this one could run into ${conflictingName}. Add the day it ended. Nothing was saved.`;
  }
  return `This overlaps ${conflictingName}. Nothing was saved.`;
}

function describeMerge(mergedPeriod, adjacentPeriod, today) {
  const mergedDates = mergedPeriod.endDate
    ? `of ${formatDateRange(mergedPeriod, today)}`
    : `from ${formatShortDate(mergedPeriod.startDate, today)}, with no last day yet`;
  return `This is very close to ${describePeriod(adjacentPeriod, today)}. Joining them makes one period ${mergedDates}.`;
}

/**
 * Returns an async function that saves a period unless it overlaps one of `periods` or the user
 * cancels a dialog about it. It resolves to the saved id, or to `null` if nothing was saved.
 * If the user merges a new period into an adjacent one, the id is the adjacent period's.
 */
export function useSubmitPeriod(periods) {
  const today = useCurrentDate();
  const savePeriod = useSavePeriod();
  const requestConfirmation = useConfirmation();

  async function reportConflict(period, conflictingPeriod) {
    const shouldEdit = await requestConfirmation({
      title: 'Two periods can’t overlap',
      description: describeConflict(period, conflictingPeriod, today),
      confirmLabel: 'Edit the other period',
      cancelLabel: 'OK',
    });
    if (shouldEdit) {
      // `push` keeps an open period form and its draft below the new one.
      router.push({ pathname: '/forms/period', params: { id: conflictingPeriod.id } });
    }
  }

  async function offerMerge(newPeriod) {
    const mergedPeriod = suggestMergedPeriod(newPeriod, periods);
    if (mergedPeriod === null) {
      return newPeriod;
    }
    const adjacentPeriod = periods.find(({ id }) => id === mergedPeriod.id);
    const shouldMerge = await requestConfirmation({
      title: 'Part of the same period?',
      description: describeMerge(mergedPeriod, adjacentPeriod, today),
      confirmLabel: 'Yes, join them',
      cancelLabel: 'No, keep them apart',
    });
    if (shouldMerge === null) {
      return null;
    }
    return shouldMerge ? mergedPeriod : newPeriod;
  }

  function confirmLength(dayCount) {
    return requestConfirmation({
      title: `That makes it ${dayCount} days long`,
      description: 'That’s longer than most periods. Are the dates right?',
      confirmLabel: 'Yes, save it',
      cancelLabel: 'No, go back',
    });
  }

  return async function submitPeriod(period) {
    const conflictingPeriod = findConflictingPeriod(period, periods);
    if (conflictingPeriod) {
      await reportConflict(period, conflictingPeriod);
      return null;
    }
    const periodToSave = period.id ? period : await offerMerge(period);
    if (periodToSave === null) {
      return null;
    }
    const longDayCount = getLongPeriodDayCount(periodToSave);
    if (longDayCount !== null && !(await confirmLength(longDayCount))) {
      return null;
    }
    return savePeriod(periodToSave);
  };
}
