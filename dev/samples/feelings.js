import { buildTimestamp, getCyclicValue } from '@/dev/samples/values';

const FAVOURITE_IDS = ['affirmation-02', 'affirmation-06', 'affirmation-08'];

// Indexed by days before today, and repeated for earlier days.
const CHECK_INS = [
  { mood: 5, tags: ['excited', 'friends'], note: 'Going to a sleepover this weekend!' },
  { mood: 4, tags: ['proud', 'school'], note: '' },
  { mood: 3, tags: [], note: '' },
  {
    mood: 1,
    tags: ['sad', 'lonely', 'friends'],
    note: 'Fell out with a friend and sat on my own at lunch.',
  },
  { mood: 4, tags: ['calm', 'family'], note: 'Made pancakes at home.' },
  { mood: 3, tags: [], note: '' },
  { mood: 3, tags: ['tired'], note: '' },
  { mood: 2, tags: ['worried', 'school'], note: 'Maths test tomorrow.' },
  { mood: 2, tags: ['tired', 'sleep'], note: '' },
  { mood: 5, tags: ['happy', 'hobbies'], note: 'Scored in football club.' },
  { mood: 4, tags: [], note: '' },
  { mood: 4, tags: ['calm'], note: '' },
  { mood: 3, tags: ['confused', 'body'], note: '' },
  { mood: 4, tags: ['happy'], note: '' },
];
// Indexes of CHECK_INS that only daily use includes.
const SKIPPED_INDEXES = [5, 11];

function listCheckInTimes(daysAgo, isDailyUse) {
  if (daysAgo === 0) {
    return ['07:40'];
  }
  if (isDailyUse) {
    return ['07:40', '19:15'];
  }
  return SKIPPED_INDEXES.includes(daysAgo % CHECK_INS.length) ? [] : ['19:15'];
}

export function buildFeelingsRecords({ dates, isDailyUse }) {
  return {
    moodCheckIns: dates.flatMap((date, daysAgo) =>
      listCheckInTimes(daysAgo, isDailyUse).map((time) => ({
        ...getCyclicValue(CHECK_INS, daysAgo),
        date,
        at: buildTimestamp(date, time),
      })),
    ),
    favouriteAffirmations: FAVOURITE_IDS.map((affirmationId) => ({ affirmationId })),
  };
}
