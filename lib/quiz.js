import { QUIZ_QUESTION_COUNT } from '@/constants/quiz';
import { QUIZ_QUESTIONS } from '@/content/quiz';

/** Returns a Fisher-Yates shuffled copy of `items`. */
function shuffleItems(items, getRandomNumber) {
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandomNumber() * (index + 1));
    [shuffledItems[index], shuffledItems[swapIndex]] = [
      shuffledItems[swapIndex],
      shuffledItems[index],
    ];
  }
  return shuffledItems;
}

function shuffleOptions(question, getRandomNumber) {
  const options = shuffleItems(question.options, getRandomNumber);
  return { ...question, options, correctIndex: options.indexOf(getCorrectOption(question)) };
}

export function getCorrectOption({ options, correctIndex }) {
  return options[correctIndex];
}

/**
 * Samples the questions of one attempt from `guideId`, or from every guide if it is `null`, and
 * shuffles their options. `getRandomNumber` returns a number in [0, 1).
 */
export function sampleQuestions(guideId, getRandomNumber) {
  const candidates = QUIZ_QUESTIONS.filter(
    (question) => guideId === null || question.guideId === guideId,
  );
  return shuffleItems(candidates, getRandomNumber)
    .slice(0, QUIZ_QUESTION_COUNT)
    .map((question) => shuffleOptions(question, getRandomNumber));
}

/** Lists the questions with an incorrect answer. `answers[n]` is an option index of `questions[n]`. */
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
