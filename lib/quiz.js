import { QUIZ_QUESTION_COUNT } from '@/constants/quiz';
import { QUIZ_QUESTIONS } from '@/content/quiz';

/** Returns a Fisher-Yates shuffled copy of `items`. */
function shuffleItems(items, getRandom) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandom() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
}

function shuffleOptions(question, getRandom) {
  const options = shuffleItems(question.options, getRandom);
  return { ...question, options, correctIndex: options.indexOf(getCorrectOption(question)) };
}

export function getCorrectOption({ options, correctIndex }) {
  return options[correctIndex];
}

/**
 * Samples the questions of one attempt from `guideId`, or from every guide if it is `null`, and
 * shuffles their options. `getRandom` returns a number in [0, 1).
 */
export function sampleQuestions(guideId, getRandom) {
  const candidates = QUIZ_QUESTIONS.filter(
    (question) => guideId === null || question.guideId === guideId,
  );
  return shuffleItems(candidates, getRandom)
    .slice(0, QUIZ_QUESTION_COUNT)
    .map((question) => shuffleOptions(question, getRandom));
}

/** Lists the questions answered wrongly so far. `answers[n]` is an option index of `questions[n]`. */
export function listMissedQuestions(questions, answers) {
  return questions
    .slice(0, answers.length)
    .filter((question, index) => answers[index] !== question.correctIndex);
}

export function calculateScore(questions, answers) {
  return answers.length - listMissedQuestions(questions, answers).length;
}

/** Returns "7/10". */
export function formatScore(score) {
  return `${score}/${QUIZ_QUESTION_COUNT}`;
}
