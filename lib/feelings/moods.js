import { MOOD_LABELS, MOOD_TAG_LABELS, RECENT_DAY_COUNT } from '@/constants/feelings';
import { addDaysToDate, listDatesInRange } from '@/lib/dates';
import { formatFullDate } from '@/lib/format';
import { getMean } from '@/lib/statistics';

const MAX_LOW_MOOD = 2;
const MIN_LOW_DAY_COUNT = 7;

/** Returns the range of RECENT_DAY_COUNT days that ends on `today`. */
export function getRecentRange(today) {
  return { startDate: addDaysToDate(today, 1 - RECENT_DAY_COUNT), endDate: today };
}

function calculateMeanMood(checkIns) {
  return checkIns.length === 0 ? null : getMean(checkIns.map(({ mood }) => mood));
}

/** Returns `{ date, meanMood }` for each date of `range`. `meanMood` is `null` with no check-in. */
export function calculateDailyMoods(checkIns, range) {
  return listDatesInRange(range).map((date) => ({
    date,
    meanMood: calculateMeanMood(checkIns.filter((checkIn) => checkIn.date === date)),
  }));
}

/** Returns true if at least MIN_LOW_DAY_COUNT days have an unrounded mean of MAX_LOW_MOOD or less. */
export function hasPersistentLowMood(dailyMoods) {
  const lowDays = dailyMoods.filter(
    ({ meanMood }) => meanMood !== null && meanMood <= MAX_LOW_MOOD,
  );
  return lowDays.length >= MIN_LOW_DAY_COUNT;
}

/** Returns `tags` in the form's order, without any that another release stored and this one lacks. */
export function filterKnownTags(tags) {
  return Object.keys(MOOD_TAG_LABELS).filter((tag) => tags.includes(tag));
}

function formatMeanMood(meanMood) {
  if (meanMood === null) {
    return 'no check-in';
  }
  if (Number.isInteger(meanMood)) {
    return MOOD_LABELS[meanMood];
  }
  return `between ${MOOD_LABELS[Math.floor(meanMood)]} and ${MOOD_LABELS[Math.ceil(meanMood)]}`;
}

/** Returns the accessibility label of one day of the chart, such as "Tuesday 2 March: Good". */
export function formatDailyMood({ date, meanMood }, today) {
  return `${formatFullDate(date, today)}: ${formatMeanMood(meanMood)}`;
}
