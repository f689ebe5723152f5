import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/actions';
import { renderApp } from '@/test/renderApp';

async function saveCheckerQuestion() {
  const adapters = await renderApp({ url: '/checker' });
  await pressControl('radio', 'Breasts');
  await pressButton('I don’t know if I need a bra yet');
  await pressButton('Save question');
  return adapters;
}

describe('acceptance check 6: checker to question box', () => {
  it('lists the saved question in the question box', async () => {
    await saveCheckerQuestion();

    await pressButton('Open question box');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/I don’t know if I need a bra yet/);
  });

  it('stores the id of the checker item as sourceCheckerId', async () => {
    const { sqlite } = await saveCheckerQuestion();

    expect(sqlite.selectRows('SELECT sourceCheckerId FROM questions')).toEqual([
      { sourceCheckerId: 'when-to-wear-a-bra' },
    ]);
  });
});
