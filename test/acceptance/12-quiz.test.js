import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/actions';
import { finishQuiz } from '@/test/actions/quiz';
import { buildQuizAttempt } from '@/test/builders/quiz';
import { renderApp, restartApp } from '@/test/renderApp';

async function startMixedQuiz({ bestScore }) {
  const quizAttempts = [buildQuizAttempt({ score: bestScore })];
  const adapters = await renderApp({ url: '/quiz', records: { quizAttempts } });
  await pressButton('Start mixed quiz');
  return adapters;
}

describe('acceptance check 12: quiz score', () => {
  it('shows 7/10 as the score and the new best after 7 correct answers', async () => {
    await startMixedQuiz({ bestScore: 5 });

    await finishQuiz({ score: 7 });

    expect(screen.getByText('7/10')).toBeOnTheScreen();
    expect(screen.getByText('New best: 7/10')).toBeOnTheScreen();
  });

  it('keeps the new best score after a restart', async () => {
    const adapters = await startMixedQuiz({ bestScore: 5 });
    await finishQuiz({ score: 7 });

    await restartApp(adapters, '/quiz');

    expect(screen.getByText('Best score: 7/10')).toBeOnTheScreen();
  });
});
