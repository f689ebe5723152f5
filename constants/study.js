export const MAX_TASK_TITLE_LENGTH = 80;
export const MAX_SUBJECT_LENGTH = 40;
export const UPCOMING_DAY_COUNT = 7;

/** Keyed by the values of `focusTimer.kind`. */
export const TIMER_KINDS = {
  focus: { label: 'Focus', hue: 'amber', presetMinutes: [15, 25, 45] },
  break: { label: 'Break', hue: 'teal', presetMinutes: [5, 10] },
};

export const DEFAULT_FOCUS_PRESET = { kind: 'focus', plannedMinutes: 25 };
export const DEFAULT_BREAK_PRESET = { kind: 'break', plannedMinutes: 5 };
