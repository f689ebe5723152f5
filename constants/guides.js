/** Hue of each guide, by id. Adjacent guides in a two-column grid have different hues. */
export const GUIDE_HUES = {
  'puberty-basics': 'amber',
  'breast-development': 'purple',
  'body-hair': 'teal',
  skin: 'orange',
  growth: 'green',
  discharge: 'blue',
  'first-period': 'teal',
  'menstrual-cycle': 'amber',
  'period-products': 'purple',
  'period-pain': 'orange',
  hygiene: 'teal',
  food: 'green',
  'sleep-and-exercise': 'purple',
  feelings: 'blue',
  'body-image': 'orange',
  school: 'amber',
  'personal-boundaries': 'green',
  'online-safety': 'blue',
};

/** Keyed by the `group` of a guide. */
export const GUIDE_GROUP_LABELS = {
  body: 'Your body',
  periods: 'Periods',
  'self-care': 'Looking after you',
  mind: 'Mind and life',
};
