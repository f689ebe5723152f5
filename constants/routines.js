export const MAX_ROUTINE_ITEM_LENGTH = 60;

/** Keyed by the values of `routines.kind`. */
export const ROUTINE_LABELS = {
  morning: 'Morning',
  evening: 'Evening',
  period_day: 'Period day',
  weekly: 'Weekly',
};

/** Each kind has one row in `routines`, whose id equals its kind. */
export const ROUTINE_KINDS = Object.keys(ROUTINE_LABELS);

export const DEFAULT_ROUTINE_KIND = 'morning';
