import AFFIRMATIONS from '@/content/affirmations.json';
import { countDaysBetween } from '@/lib/dates';

const EPOCH_DATE = '1970-01-01';

function getIndexForDate(date) {
  return Math.abs(countDaysBetween(EPOCH_DATE, date)) % AFFIRMATIONS.length;
}

/** Returns `{ id, text }`. Consecutive dates go through every affirmation before one repeats. */
export function getAffirmationForDate(date) {
  return AFFIRMATIONS[getIndexForDate(date)];
}

/** Lists every affirmation, starting with the one for `date`. */
export function listAffirmationsFromDate(date) {
  const startIndex = getIndexForDate(date);
  return [...AFFIRMATIONS.slice(startIndex), ...AFFIRMATIONS.slice(0, startIndex)];
}

/** Keeps the order of `ids`, and omits an id that is not in the bundled content. */
export function listAffirmationsByIds(ids) {
  return ids.flatMap((id) => AFFIRMATIONS.filter((affirmation) => affirmation.id === id));
}
