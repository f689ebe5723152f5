// The summary's screen and its PDF share this text.

import { EDUCATION_NOTICE } from '@/constants/notices';

export const SUMMARY_LABELS = {
  title: 'Period summary',
  periods: 'Periods',
  noPeriods: 'No periods were logged in this time.',
  questions: 'Questions to ask',
  notes: 'Notes',
};

export const SUMMARY_NOTICE = `Logged by the person who uses this app, so days or whole periods may be missing. A cycle runs from the start of one period to the start of the next. ${EDUCATION_NOTICE}`;
