import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { doublePressControl, pressButton } from '@/test/actions';
import { answerQuestions, finishQuiz, getCurrentQuestion } from '@/test/actions/quiz';
import { buildQuizAttempt } from '@/test/builders/quiz';
import { pressHardwareBack } from '@/test/deviceEvents';
import { renderApp } from '@/test/renderApp';

const SELECT_ATTEMPTS_SQL = 'SELECT guideId, score FROM quizAttempts';

function renderSkinQuiz(quizAttempts = []) {
  return renderApp({ url: '/quiz/session?guideId=skin', records: { quizAttempts } });
}

describe('quiz menu', () => {
  it('shows the best score of each guide', async () => {
    const quizAttempts = [
      buildQuizAttempt({ guideId: 'skin', score: 8 }),
      buildQuizAttempt({ guideId: 'skin', score: 3 }),
      buildQuizAttempt({ guideId: 'body-hair', score: 0 }),
    ];

    await renderApp({ url: '/quiz', records: { quizAttempts } });

    expect(screen.getByRole('button', { name: /Skin and spots/ })).toHaveTextContent(/8\/10/);
    expect(screen.getByRole('button', { name: /Body hair/ })).toHaveTextContent(/0\/10/);
  });

  it('starts the quiz of the selected guide', async () => {
    await renderApp({ url: '/quiz' });

    await pressButton(/Skin and spots/);

    expect(getCurrentQuestion().guideId).toBe('skin');
  });

  it('shows the new best score on return from a quiz', async () => {
    await renderApp({ url: '/quiz' });
    await pressButton(/Skin and spots/);
    await finishQuiz({ score: 6 });

    await pressButton('Done');

    expect(screen.getByRole('button', { name: /Skin and spots/ })).toHaveTextContent(/6\/10/);
  });
});

describe('quiz question', () => {
  it('shows the not-found screen for an unknown guideId', async () => {
    await renderApp({ url: '/quiz/session?guideId=unknown' });

    expect(screen.getByText('That page isn’t here')).toBeOnTheScreen();
  });

  it('does not advance before an answer', async () => {
    await renderSkinQuiz();

    expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
  });

  it.each([
    ['correctOption', 'That’s right'],
    ['incorrectOption', 'Not quite'],
  ])('responds to the %s with "%s" and the explanation', async (optionKey, expectedTitle) => {
    await renderSkinQuiz();
    const question = getCurrentQuestion();

    await pressButton(question[optionKey]);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
  });

  it('names the correct option after an incorrect answer', async () => {
    await renderSkinQuiz();
    const { correctOption, incorrectOption } = getCurrentQuestion();

    await pressButton(incorrectOption);

    expect(screen.getByText(`Right answer: ${correctOption}`)).toBeOnTheScreen();
  });

  it('does not let an answer be changed', async () => {
    await renderSkinQuiz();
    const { correctOption, incorrectOption } = getCurrentQuestion();

    await pressButton(incorrectOption);

    expect(screen.getByRole('button', { name: correctOption })).toBeDisabled();
  });

  it('scrolls to the explanation', async () => {
    await renderSkinQuiz();
    await pressButton(getCurrentQuestion().incorrectOption);

    await fireEventAsync(screen.getByText('Not quite'), 'layout', {
      nativeEvent: { layout: { y: 480 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 480, animated: true });
  });

  it('shows the question number', async () => {
    await renderSkinQuiz();

    await answerQuestions(3, 2);

    expect(screen.getByText('Question 4 of 10')).toBeOnTheScreen();
  });

  it('shows the running score', async () => {
    await renderSkinQuiz();

    await answerQuestions(3, 2);

    expect(screen.getByText('2 right')).toBeOnTheScreen();
  });

  it('advances one question on a double tap', async () => {
    await renderSkinQuiz();
    await pressButton(getCurrentQuestion().correctOption);

    await doublePressControl('button', 'Next question');

    expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
  });
});

describe('hardware back button in a quiz', () => {
  beforeEach(() => renderSkinQuiz());

  it('leaves at once before the first answer', async () => {
    await pressHardwareBack();

    expect(screen).toHavePathname('/');
  });

  it('leaves a started quiz after confirmation', async () => {
    await answerQuestions(1);

    await pressHardwareBack();
    await pressButton('Leave');

    expect(screen).toHavePathname('/');
  });

  it('closes the leave dialog and keeps the answers', async () => {
    await answerQuestions(1);
    await pressHardwareBack();

    await pressHardwareBack();

    expect(screen.getByText('1 right')).toBeOnTheScreen();
  });
});

describe('quiz result', () => {
  it('shows the best score of the same guide only', async () => {
    await renderSkinQuiz([
      buildQuizAttempt({ guideId: 'skin', score: 8 }),
      buildQuizAttempt({ guideId: null, score: 10 }),
    ]);

    await finishQuiz({ score: 4 });

    expect(screen.getByText('Best score: 8/10')).toBeOnTheScreen();
  });

  it('lists a missed question with its correct option', async () => {
    await renderSkinQuiz();
    await answerQuestions(9);
    const { prompt, correctOption, incorrectOption } = getCurrentQuestion();

    await pressButton(incorrectOption);
    await pressButton('See your score');

    expect(screen.getByText(prompt)).toBeOnTheScreen();
    expect(screen.getByText(correctOption)).toBeOnTheScreen();
  });

  it('restarts from the first question', async () => {
    await renderSkinQuiz();
    await finishQuiz({ score: 4 });

    await pressButton('Play again');

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });
});

describe('quiz attempt', () => {
  it('is recorded once when the last answer is double-tapped', async () => {
    const { sqlite } = await renderSkinQuiz();
    await answerQuestions(9);

    await doublePressControl('button', getCurrentQuestion().correctOption);

    expect(sqlite.selectRows(SELECT_ATTEMPTS_SQL)).toEqual([{ guideId: 'skin', score: 10 }]);
  });

  it('is not recorded when the quiz is abandoned', async () => {
    const { sqlite } = await renderSkinQuiz();
    await answerQuestions(2);

    await pressButton('Back');
    await pressButton('Leave');

    expect(sqlite.selectRows(SELECT_ATTEMPTS_SQL)).toEqual([]);
  });

  it('shows the score with an error when the write fails', async () => {
    const { sqlite } = await renderSkinQuiz();
    sqlite.failStatements(/COMMIT/);

    await finishQuiz({ score: 7 });

    expect(screen.getByText('7/10')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save your score.');
  });

  it('is recorded on retry after a failed write', async () => {
    const { sqlite } = await renderSkinQuiz();
    sqlite.failStatements(/COMMIT/);
    await finishQuiz({ score: 7 });
    sqlite.failStatements(null);

    await pressButton('Try saving again');

    expect(sqlite.selectRows(SELECT_ATTEMPTS_SQL)).toEqual([{ guideId: 'skin', score: 7 }]);
  });
});
