import { buildTimestamp, getCyclicValue } from '@/dev/samples/values';
import { addDaysToDate } from '@/lib/dates';

const SESSION_MINUTES = [25, 15, 25, 45];
const DONE_TASKS = [
  { title: 'Learn ten new words', subject: 'French' },
  { title: 'Label the parts of a plant', subject: 'Science' },
  { title: 'Sketch a bowl of fruit', subject: 'Art' },
];

function buildOpenTasks(today) {
  return [
    { title: 'Take back my library book', subject: null, due: addDaysToDate(today, -6) },
    { title: 'Fractions worksheet', subject: 'Maths', due: today },
    { title: 'Read chapter 6', subject: 'English', due: addDaysToDate(today, 1) },
    {
      title: 'Find three facts about volcanoes',
      subject: 'Geography',
      due: addDaysToDate(today, 8),
    },
    { title: 'Practise my lines for the play', subject: 'Drama', due: null },
  ].map((task) => ({ ...task, done: false }));
}

export function buildStudyRecords({ dates, isDailyUse }) {
  const [today, ...pastDates] = dates;
  const activeDates = pastDates.filter((_, index) => isDailyUse || index % 30 === 0).reverse();
  const doneTasks = activeDates.map((date, index) => ({
    ...getCyclicValue(DONE_TASKS, index),
    due: date,
    done: true,
  }));

  return {
    studyTasks: [...doneTasks, ...buildOpenTasks(today)],
    focusSessions: activeDates.map((date, index) => ({
      startedAt: buildTimestamp(date, '16:30'),
      plannedMinutes: getCyclicValue(SESSION_MINUTES, index),
      completed: true,
    })),
  };
}
