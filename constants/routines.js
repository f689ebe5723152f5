/** Each kind has one row in `routines`, whose id equals its kind. */
export const ROUTINE_KINDS = ['morning', 'evening', 'period_day', 'weekly'];
