import { QUIZ_QUESTION_COUNT } from '@/constants/quiz';
import SKIN_QUESTIONS from '@/content/quiz/skin.json';
import { pressButton, pressLocator } from '@/e2e/actions';

const GUIDE_QUIZ_PATH = '/quiz/session?guideId=skin';

async function answerQuestion(page, { isCorrect }) {
  const prompt = await page.getByRole('heading', { level: 2 }).textContent();
  const { options, correctIndex } = SKIN_QUESTIONS.find((question) => question.prompt === prompt);
  const option = options.at(isCorrect ? correctIndex : correctIndex - 1);
  await pressLocator(page.getByText(option, { exact: true }));
}

async function finishQuiz(page, score) {
  for (let index = 0; index < QUIZ_QUESTION_COUNT; index += 1) {
    await answerQuestion(page, { isCorrect: index < score });
    await pressButton(page, /Next question|See your score/);
  }
}

export const STATES = [
  { name: 'quiz-menu', path: '/quiz' },
  { name: 'quiz-question', isVariant: true, path: GUIDE_QUIZ_PATH },
  {
    name: 'quiz-correct',
    isVariant: true,
    path: GUIDE_QUIZ_PATH,
    prepareState: (page) => answerQuestion(page, { isCorrect: true }),
  },
  {
    name: 'quiz-incorrect',
    path: GUIDE_QUIZ_PATH,
    prepareState: (page) => answerQuestion(page, { isCorrect: false }),
  },
  {
    name: 'quiz-leave-dialog',
    isVariant: true,
    path: GUIDE_QUIZ_PATH,
    async prepareState(page) {
      await answerQuestion(page, { isCorrect: true });
      await pressButton(page, 'Back');
    },
  },
  { name: 'quiz-result', path: GUIDE_QUIZ_PATH, prepareState: (page) => finishQuiz(page, 7) },
];
