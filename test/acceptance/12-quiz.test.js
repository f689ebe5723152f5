import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/actions';
import { finishQuiz } from '@/test/actions/quiz';
import { buildQuizAttempt } from '@/test/builders/quiz';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { renderApp, restartApp } from '@/test/renderApp';

async function startMixedQuiz(options) {
  const adapters = await renderApp({ url: '/quiz', ...options });
  await pressButton('Start mixed quiz');
  return adapters;
}

describe('acceptance check 8: offline quiz', () => {
  it('runs to the score with no connection', async () => {
    const adapters = await createFakeAdapters();
    adapters.links.isOnline = false;
    await startMixedQuiz({ adapters });

    await finishQuiz({ score: 10 });

    expect(screen.getByText('10/10')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: quiz score', () => {
  const records = { quizAttempts: [buildQuizAttempt({ score: 5 })] };

  it('shows 7/10 as the score and the new best after 7 correct answers', async () => {
    await startMixedQuiz({ records });

    await finishQuiz({ score: 7 });

    expect(screen.getByText('7/10')).toBeOnTheScreen();
    expect(screen.getByText('New best: 7/10')).toBeOnTheScreen();
  });

  it('keeps the new best score after a restart', async () => {
    const adapters = await startMixedQuiz({ records });
    await finishQuiz({ score: 7 });

    await restartApp(adapters, '/quiz');

    expect(screen.getByText('Best score: 7/10')).toBeOnTheScreen();
  });
});
