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

/** The `hue` and the Scene name of each routine kind. */
export const ROUTINE_STYLES = {
  morning: { hue: 'amber', scene: 'sunrise' },
  evening: { hue: 'blue', scene: 'moon' },
  period_day: { hue: 'purple', scene: 'calendar' },
  weekly: { hue: 'green', scene: 'checklist' },
};
