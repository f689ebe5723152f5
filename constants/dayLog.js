export const MAX_DAY_NOTE_LENGTH = 500;

// The keys of each label map are the values stored in the database.

export const FLOW_LABELS = {
  none: 'None',
  spotting: 'Spotting',
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};

export const DISCOMFORT_LABELS = {
  cramps: 'Cramps',
  headache: 'Headache',
  back_ache: 'Back ache',
  tender_breasts: 'Tender breasts',
  tiredness: 'Tiredness',
  bloating: 'Bloating',
  other: 'Other',
};
