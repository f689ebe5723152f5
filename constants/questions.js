export const MAX_QUESTION_LENGTH = 300;

/** Keyed by the values of `questions.forWhom`. */
export const RECIPIENT_LABELS = {
  parent: 'Parent',
  carer: 'Carer',
  nurse: 'Nurse',
  doctor: 'Doctor',
  other: 'Other',
};

// Not 'parent', because a parent is not always a safe person to ask.
export const DEFAULT_RECIPIENT = 'other';
