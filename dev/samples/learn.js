import { buildTimestamp, getCyclicValue } from '@/dev/samples/values';

const READ_GUIDE_IDS = ['puberty-basics', 'growth', 'first-period'];
const QUIZ_SCORES = [6, 5, 7, 4];
const QUESTIONS = [
  { text: 'Is there anything I can do about cramps during PE?', forWhom: 'nurse' },
  { text: 'Can we get some period pants for sleepovers?', forWhom: 'parent' },
  { text: 'What should I use for the spots on my forehead?', forWhom: 'doctor' },
];

export function buildLearnRecords({ dates, isDailyUse }) {
  const intervalDays = isDailyUse ? 7 : 70;
  const activeDates = dates.filter((_, daysAgo) => daysAgo % intervalDays === 2);

  return {
    guideProgress: READ_GUIDE_IDS.map((guideId) => ({
      guideId,
      read: true,
      readAt: buildTimestamp(dates.at(-1), '18:00'),
    })),
    quizAttempts: activeDates.map((date, index) => ({
      guideId: null,
      score: getCyclicValue(QUIZ_SCORES, index),
      takenAt: buildTimestamp(date, '18:10'),
    })),
    questions: activeDates.map((date, index) => ({
      ...getCyclicValue(QUESTIONS, index),
      asked: index > 0,
      createdAt: buildTimestamp(date, '18:20'),
    })),
  };
}
