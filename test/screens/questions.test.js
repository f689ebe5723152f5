import { screen } from '@testing-library/react-native';

import {
  deleteListItem,
  doublePressControl,
  enterText,
  pressButton,
  pressControl,
  selectMenuItem,
} from '@/test/actions';
import { buildQuestion } from '@/test/builders/questions';
import { pressHardwareBack } from '@/test/deviceEvents';
import { navigateTo, renderApp } from '@/test/renderApp';

function renderQuestionBox(questions = []) {
  return renderApp({ url: '/questions', records: { questions } });
}

async function renderDraft(text) {
  const adapters = await renderQuestionBox();
  await pressButton('Add a question');
  await enterText('Your question', text);
  return adapters;
}

describe('question list', () => {
  it('shows the empty state when no question is saved', async () => {
    await renderQuestionBox();

    expect(screen.getByText('Wondering about something?')).toBeOnTheScreen();
  });

  it('says who can see the saved questions', async () => {
    await renderQuestionBox([buildQuestion({ text: 'Can I swim?' })]);

    expect(screen.getByText(/Anyone who can open the app can see/)).toBeOnTheScreen();
  });

  it('marks a question as asked', async () => {
    await renderQuestionBox([buildQuestion({ text: 'Can I swim?', asked: false })]);

    await pressControl('checkbox', /Can I swim/);

    expect(screen.getByRole('checkbox', { name: /Can I swim/ })).toBeChecked();
  });

  it('updates the unasked count when a question is ticked', async () => {
    await renderQuestionBox([
      buildQuestion({ text: 'Can I swim?' }),
      buildQuestion({ text: 'Can I dive?' }),
    ]);

    await pressControl('checkbox', /Can I swim/);

    expect(screen.getByRole('heading', { name: '1 question to ask' })).toBeOnTheScreen();
  });

  it('lists unasked questions before asked ones', async () => {
    await renderQuestionBox([
      buildQuestion({ text: 'Newer', asked: true, createdAt: '2026-03-02T09:00:00.000Z' }),
      buildQuestion({ text: 'Older', asked: false, createdAt: '2026-03-01T09:00:00.000Z' }),
    ]);

    expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Older/);
  });

  it('deletes a question after confirmation', async () => {
    await renderQuestionBox([buildQuestion({ text: 'Can I swim?' })]);

    await deleteListItem('Can I swim?');

    expect(screen.queryByText('Can I swim?')).not.toBeOnTheScreen();
  });

  it('keeps a question when its deletion is cancelled', async () => {
    await renderQuestionBox([buildQuestion({ text: 'Can I swim?' })]);

    await selectMenuItem('Can I swim?', 'Delete');
    await pressButton('Cancel');

    expect(screen.getByText('Can I swim?')).toBeOnTheScreen();
  });

  it('loads the list on retry after a failed read', async () => {
    const { sqlite } = await renderApp({
      records: { questions: [buildQuestion({ text: 'Can I swim?' })] },
    });
    sqlite.failStatements(/FROM questions/);
    await navigateTo('/questions');
    sqlite.failStatements(null);

    await pressButton('Try again');

    expect(screen.getByText('Can I swim?')).toBeOnTheScreen();
  });

  it('shows the unasked count on the Me tab', async () => {
    const questions = [buildQuestion({ asked: false }), buildQuestion({ asked: true })];

    await renderApp({ url: '/me', records: { questions } });

    expect(screen.getByText('1 question to ask')).toBeOnTheScreen();
  });
});

describe('question form', () => {
  it('adds a question with its recipient', async () => {
    await renderDraft('Can I swim?');

    await pressControl('radio', 'Doctor');
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: /Can I swim/ })).toHaveTextContent(/For: Doctor/);
  });

  it('edits a question', async () => {
    await renderQuestionBox([buildQuestion({ text: 'Can I swim?' })]);

    await selectMenuItem('Can I swim?', 'Edit');
    await enterText('Your question', 'Can I dive?');
    await pressButton('Save');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Can I dive/);
  });

  it.each([
    ['blank text', '  \n', 'Write your question first.'],
    ['301 characters', 'a'.repeat(301), 'That’s too long. Keep it to 300 characters.'],
  ])('rejects %s at the field', async (_, text, expectedMessage) => {
    await renderDraft(text);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('stores SQL syntax as text', async () => {
    const { sqlite } = await renderDraft("'); DROP TABLE questions; --");

    await pressButton('Save');

    expect(sqlite.selectRows('SELECT text FROM questions')).toEqual([
      { text: "'); DROP TABLE questions; --" },
    ]);
  });

  it('saves one question on a double tap', async () => {
    const { sqlite } = await renderDraft('Can I swim?');

    await doublePressControl('button', 'Save');

    expect(sqlite.selectRows('SELECT * FROM questions')).toHaveLength(1);
  });

  it('shows an error and keeps the draft when the write fails', async () => {
    const { sqlite } = await renderDraft('Can I swim?');
    sqlite.failStatements(/COMMIT/);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Can I swim?');
  });

  it('saves on a second attempt after a failed write', async () => {
    const { sqlite } = await renderDraft('Can I swim?');
    sqlite.failStatements(/COMMIT/);
    await pressButton('Save');
    sqlite.failStatements(null);

    await pressButton('Save');

    expect(sqlite.selectRows('SELECT text FROM questions')).toEqual([{ text: 'Can I swim?' }]);
  });

  it('keeps the draft when the user chooses to keep editing', async () => {
    await renderDraft('Can I swim?');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Can I swim?');
  });

  it('discards the draft after confirmation', async () => {
    await renderDraft('Can I swim?');

    await pressButton('Close');
    await pressButton('Leave');

    expect(screen.getByText('Wondering about something?')).toBeOnTheScreen();
  });

  it('asks before the hardware back button discards a draft', async () => {
    await renderDraft('Can I swim?');

    await pressHardwareBack();

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
