import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  deleteListItem,
  doublePressControl,
  enterText,
  pressButton,
  pressControl,
  selectMenuItem,
} from '@/test/actions';
import { buildStudyTask } from '@/test/builders/study';
import { advanceTime } from '@/test/deviceEvents';
import { renderApp } from '@/test/renderApp';

const SELECT_TASKS_SQL = 'SELECT title, subject, due FROM studyTasks';

function renderPlanner(studyTasks = [], now = '2026-03-18T09:00') {
  return renderApp({ url: '/study/planner', now, records: { studyTasks } });
}

async function renderDraft(title) {
  const adapters = await renderPlanner();
  await pressButton('Add a task');
  await enterText('Task', title);
  return adapters;
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

describe('planner list', () => {
  it('shows the empty state when there is no task', async () => {
    await renderPlanner();

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });

  it('orders the groups as overdue, today, later, no date and done', async () => {
    await renderPlanner([
      buildStudyTask({ done: true }),
      buildStudyTask({ due: null }),
      buildStudyTask({ due: '2026-03-19' }),
      buildStudyTask({ due: '2026-03-18' }),
      buildStudyTask({ due: '2026-03-17' }),
    ]);

    expect(listTexts(/^(Overdue|Today|Later|No date|Done)$/)).toEqual([
      'Overdue',
      'Today',
      'Later',
      'No date',
      'Done',
    ]);
  });

  it('lists the earliest due date first within a group', async () => {
    await renderPlanner([
      buildStudyTask({ title: 'Essay for April', due: '2026-04-01' }),
      buildStudyTask({ title: 'Essay for March', due: '2026-03-25' }),
    ]);

    expect(listTexts(/^Essay/)).toEqual(['Essay for March', 'Essay for April']);
  });

  it('moves a task from today to overdue at midnight', async () => {
    await renderPlanner([buildStudyTask({ due: '2026-03-18' })], '2026-03-18T23:59:59');

    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  });

  it('continues from the open tasks to the done tasks on the second page', async () => {
    const openTasks = Array.from({ length: 40 }, () => buildStudyTask());
    await renderPlanner([buildStudyTask({ title: 'Spelling', done: true }), ...openTasks]);

    await fireEventAsync(screen.getByTestId('task-list'), 'endReached');

    expect(screen.getByTestId('task-list').props.data.at(-1).task.title).toBe('Spelling');
  });

  it('marks a task as done', async () => {
    await renderPlanner([buildStudyTask({ title: 'Fractions' })]);

    await pressControl('checkbox', 'Fractions');

    expect(screen.getByRole('checkbox', { name: 'Fractions' })).toBeChecked();
  });

  it.each([
    ['a second press', 'checkbox', 'Fractions'],
    ['Undo', 'button', 'Undo'],
  ])('reopens a done task with %s', async (_, role, name) => {
    await renderPlanner([buildStudyTask({ title: 'Fractions' })]);
    await pressControl('checkbox', 'Fractions');

    await pressControl(role, name);

    expect(screen.getByRole('checkbox', { name: 'Fractions' })).not.toBeChecked();
  });

  it('deletes a task after confirmation', async () => {
    await renderPlanner([buildStudyTask({ title: 'Fractions' })]);

    await deleteListItem('Fractions');

    expect(screen.queryByText('Fractions')).not.toBeOnTheScreen();
  });

  it('counts the open tasks due this week on the Me tab', async () => {
    const studyTasks = [
      buildStudyTask({ due: '2026-03-16' }),
      buildStudyTask({ due: '2026-03-22' }),
      buildStudyTask({ due: '2026-03-23' }),
      buildStudyTask({ due: '2026-03-18', done: true }),
    ];

    await renderApp({ url: '/me', now: '2026-03-18T09:00', records: { studyTasks } });

    expect(screen.getByText('2 tasks due this week')).toBeOnTheScreen();
  });
});

describe('upcoming days', () => {
  it('counts the open tasks that are due today or in the six days after it', async () => {
    await renderPlanner([
      buildStudyTask({ due: '2026-03-17' }),
      buildStudyTask({ due: '2026-03-18' }),
      buildStudyTask({ due: '2026-03-18', done: true }),
      buildStudyTask({ due: '2026-03-24' }),
      buildStudyTask({ due: '2026-03-25' }),
    ]);

    expect(screen.getByRole('heading', { name: '2 tasks due' })).toBeOnTheScreen();
  });

  it('adds a task to the pressed day', async () => {
    await renderPlanner([buildStudyTask()]);

    await pressButton('Fri 20 March: Nothing due');
    await enterText('Task', 'Spelling');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Fri 20 March: 1 task due' })).toBeOnTheScreen();
  });
});

describe('task form', () => {
  it('adds a task with a subject and a date from the calendar', async () => {
    await renderDraft('Fractions');

    await enterText('Subject (optional)', 'Maths');
    await pressButton('Due date: No date');
    await pressControl('radio', 'Friday 20 March');
    await pressButton('Save');

    expect(screen.getByText('Maths · Due Fri 20 Mar')).toBeOnTheScreen();
  });

  it('sets the due date from a shortcut', async () => {
    await renderDraft('Fractions');

    await pressControl('radio', 'Tomorrow');

    expect(screen.getByRole('button', { name: 'Due date: Thursday 19 March' })).toBeOnTheScreen();
  });

  it('edits the title of a task', async () => {
    const { sqlite } = await renderPlanner([
      buildStudyTask({ title: 'Fractions', subject: 'Maths', due: '2026-03-20' }),
    ]);

    await selectMenuItem('Fractions', 'Edit');
    await enterText('Task', 'Decimals');
    await pressButton('Save');

    expect(sqlite.selectRows(SELECT_TASKS_SQL)).toEqual([
      { title: 'Decimals', subject: 'Maths', due: '2026-03-20' },
    ]);
  });

  it('clears the optional fields of a task', async () => {
    const { sqlite } = await renderPlanner([
      buildStudyTask({ title: 'Fractions', subject: 'Maths', due: '2026-03-20' }),
    ]);

    await selectMenuItem('Fractions', 'Edit');
    await enterText('Subject (optional)', '  ');
    await pressButton('Clear due date');
    await pressButton('Save');

    expect(sqlite.selectRows(SELECT_TASKS_SQL)).toEqual([
      { title: 'Fractions', subject: null, due: null },
    ]);
  });

  it.each([
    ['a blank title', 'Task', '   ', 'Write your task first.'],
    [
      'a title of 81 code units',
      'Task',
      `${'📚'.repeat(40)}a`,
      'That’s too long. Keep it to 80 characters.',
    ],
    [
      'a subject of 41 characters',
      'Subject (optional)',
      'a'.repeat(41),
      'That’s too long. Keep it to 40 characters.',
    ],
  ])('rejects %s at the field', async (_, label, text, expectedMessage) => {
    await renderDraft('Fractions');

    await enterText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('counts the title in code units, as the validator does', async () => {
    await renderDraft(`${'📚'.repeat(40)}a`);

    expect(screen.getByText('81 / 80')).toBeOnTheScreen();
  });

  it('stores pasted emoji, quotes and newlines, without NUL', async () => {
    const { sqlite } = await renderDraft('📚 "Read"\n\u0000it\'s long');

    await pressButton('Save');

    expect(sqlite.selectRows('SELECT title FROM studyTasks')).toEqual([
      { title: '📚 "Read"\nit\'s long' },
    ]);
  });

  it('saves one task on a double tap', async () => {
    const { sqlite } = await renderDraft('Fractions');

    await doublePressControl('button', 'Save');

    expect(sqlite.selectRows(SELECT_TASKS_SQL)).toHaveLength(1);
  });

  it('shows an error and keeps the draft when the write fails', async () => {
    const { sqlite } = await renderDraft('Fractions');
    sqlite.failStatements(/COMMIT/);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Fractions');
  });
});

describe('study zone menu', () => {
  it.each([
    [/Planner/, 'Nothing planned yet'],
    [/Study tips/, 'Start tiny'],
  ])('opens the screen of the %s row', async (rowName, expectedText) => {
    await renderApp({ url: '/study' });

    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('summarises the open tasks on the planner row', async () => {
    const studyTasks = [buildStudyTask({ due: '2026-03-19' }), buildStudyTask({ due: null })];

    await renderApp({ url: '/study', now: '2026-03-18T09:00', records: { studyTasks } });

    expect(screen.getByText('2 tasks · 1 due this week')).toBeOnTheScreen();
  });
});
