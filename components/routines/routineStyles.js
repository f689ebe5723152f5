/** The `hue` and the Scene name of each routine kind. */
export const ROUTINE_STYLES = {
  morning: { hue: 'amber', scene: 'sunrise' },
  evening: { hue: 'blue', scene: 'moon' },
  period_day: { hue: 'purple', scene: 'calendar' },
  weekly: { hue: 'green', scene: 'checklist' },
};
