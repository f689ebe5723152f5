import { screen } from '@testing-library/react-native';

import { QUIZ_QUESTION_COUNT } from '@/constants/quiz';
import { QUIZ_QUESTIONS } from '@/content/quiz';
import { pressButton } from '@/test/actions';

/** Returns the bundled question that is on screen, with one correct and one incorrect option. */
export function getCurrentQuestion() {
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  const question = QUIZ_QUESTIONS.find(({ prompt }) => headings.includes(prompt));
  return {
    ...question,
    correctOption: question.options[question.correctIndex],
    incorrectOption: question.options.at(question.correctIndex - 1),
  };
}

/** Answers and advances past `questionCount` questions, of which the first `correctCount` are correct. */
export async function answerQuestions(questionCount, correctCount = questionCount) {
  for (let index = 0; index < questionCount; index += 1) {
    const { correctOption, incorrectOption } = getCurrentQuestion();
    await pressButton(index < correctCount ? correctOption : incorrectOption);
    await pressButton(/Next question|See your score/);
  }
}

export function finishQuiz({ score }) {
  return answerQuestions(QUIZ_QUESTION_COUNT, score);
}
