/** One cycle. Times count from its start, and `isExpanded` is the circle's state at `endSeconds`. */
export const BREATHING_PHASES = [
  {
    label: 'Breathe in',
    hint: 'Gently, through your nose',
    startSeconds: 0,
    endSeconds: 4,
    isExpanded: true,
  },
  {
    label: 'Hold',
    hint: 'Only if it feels okay',
    startSeconds: 4,
    endSeconds: 8,
    isExpanded: true,
  },
  {
    label: 'Breathe out',
    hint: 'Slowly, through your mouth',
    startSeconds: 8,
    endSeconds: 14,
    isExpanded: false,
  },
];

export const CYCLE_DURATION_SECONDS = BREATHING_PHASES.at(-1).endSeconds;

/** A session runs whole cycles, so its duration in minutes is approximate. */
export const CYCLE_COUNTS_BY_MINUTES = { 1: 5, 2: 9, 3: 13, 4: 17, 5: 21 };

export const BREATHING_SAFETY_NOTICE =
  'You can skip the hold. If you feel dizzy, stop and breathe normally.';
