import { fireEventAsync, screen, within } from '@testing-library/react-native';

import {
  deleteListItem,
  doublePressControl,
  enterText,
  pressButton,
  pressControl,
  selectMenuItem,
} from '@/test/actions';
import { buildRoutineItems } from '@/test/builders/routines';
import { advanceTime } from '@/test/deviceEvents';
import { renderApp, restartApp } from '@/test/renderApp';

// Reanimated's Jest mock cannot render the sortable grid, so e2e/routines.spec.js covers dragging.
jest.mock('react-native-sortables', () => {
  const { FlatList, View } = require('react-native');
  return { Grid: FlatList, Handle: View };
});

function renderMorningRoutine(labels, options) {
  const routineItems = buildRoutineItems('morning', labels);
  return renderApp({ url: '/routines', records: { routineItems }, ...options });
}

async function renderDraft(label) {
  const adapters = await renderMorningRoutine([]);
  await pressButton('Add my own');
  await enterText('What to do', label);
  return adapters;
}

function listItemLabels() {
  return screen
    .getAllByRole('checkbox')
    .map((checkbox) => within(checkbox).getByText(/./).props.children);
}

function performAccessibilityAction(role, name, actionName) {
  return fireEventAsync(screen.getByRole(role, { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('routine ticks', () => {
  it('ticks an item', async () => {
    await renderMorningRoutine(['Wash']);

    await pressControl('checkbox', 'Wash');

    expect(screen.getByRole('checkbox', { name: 'Wash' })).toBeChecked();
  });

  it('unticks an item on a second tap', async () => {
    await renderMorningRoutine(['Wash']);
    await pressControl('checkbox', 'Wash');

    await pressControl('checkbox', 'Wash');

    expect(screen.getByRole('checkbox', { name: 'Wash' })).not.toBeChecked();
  });

  it.each([
    [1, true],
    [0, false],
  ])('plays %i pulses when the haptics setting is %s', async (expectedCount, isEnabled) => {
    const { haptics } = await renderMorningRoutine(['Wash'], { settings: { haptics: isEnabled } });

    await pressControl('checkbox', 'Wash');

    expect(haptics.playPulse).toHaveBeenCalledTimes(expectedCount);
  });

  it('counts a tick in the progress ring', async () => {
    await renderMorningRoutine(['Wash', 'Brush']);

    await pressControl('checkbox', 'Wash');

    expect(screen.getByRole('img', { name: '1 of 2 done' })).toHaveTextContent('1/2');
  });

  it('shows the all-done state after the last tick', async () => {
    await renderMorningRoutine(['Wash']);

    await pressControl('checkbox', 'Wash');

    expect(screen.getByRole('heading', { name: /All done/ })).toBeOnTheScreen();
  });

  it('shows an error and leaves the item unticked when the write fails', async () => {
    const { sqlite } = await renderMorningRoutine(['Wash']);
    sqlite.failStatements(/COMMIT/);

    await pressControl('checkbox', 'Wash');

    expect(screen.getByText('Couldn’t save, try again')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Wash' })).not.toBeChecked();
  });

  it('resets a daily tick when the screen stays open across midnight', async () => {
    await renderMorningRoutine(['Wash'], { now: '2026-03-18T23:59' });
    await pressControl('checkbox', 'Wash');

    await advanceTime(60_000);

    expect(screen.getByRole('checkbox', { name: 'Wash' })).not.toBeChecked();
  });

  it('stores a tick after midnight under the new date', async () => {
    const { sqlite } = await renderMorningRoutine(['Wash'], { now: '2026-03-18T23:59' });
    await advanceTime(60_000);

    await pressControl('checkbox', 'Wash');

    expect(sqlite.selectRows('SELECT periodKey FROM routineTicks')).toEqual([
      { periodKey: '2026-03-19' },
    ]);
  });
});

describe('routine suggestions', () => {
  it.each([
    ['Morning', 'Wash my face'],
    ['Evening', 'Have a shower or a wash'],
    ['Period day', 'Pack spare pads and pants'],
    ['Weekly', 'Look after my hair'],
  ])('fills the %s list, starting with "%s"', async (routineLabel, expectedLabel) => {
    await renderApp({ url: '/routines' });
    await pressControl('radio', routineLabel);

    await pressButton('Add suggested');

    expect(listItemLabels()[0]).toBe(expectedLabel);
  });

  it('offers none on a list that has an item', async () => {
    await renderMorningRoutine(['Wash']);

    expect(screen.queryByRole('button', { name: 'Add suggested' })).not.toBeOnTheScreen();
  });

  it('adds one set on a double tap', async () => {
    await renderMorningRoutine([]);

    await doublePressControl('button', 'Add suggested');

    expect(listItemLabels()).toHaveLength(5);
  });
});

describe('routine items', () => {
  it('appends a new item to the selected list', async () => {
    const routineItems = buildRoutineItems('evening', ['Shower']);
    await renderApp({ url: '/routines?kind=evening', records: { routineItems } });

    await pressButton('Add an item');
    await enterText('What to do', 'Read');
    await pressButton('Save');

    expect(listItemLabels()).toEqual(['Shower', 'Read']);
  });

  it('renames an item in its position', async () => {
    await renderMorningRoutine(['Wash', 'Brush']);

    await selectMenuItem('Wash', 'Rename');
    await enterText('What to do', 'Shower');
    await pressButton('Save');

    expect(listItemLabels()).toEqual(['Shower', 'Brush']);
  });

  it('deletes an item after confirmation', async () => {
    await renderMorningRoutine(['Wash', 'Brush']);

    await deleteListItem('Wash');

    expect(listItemLabels()).toEqual(['Brush']);
  });

  it('deletes the ticks of a deleted item', async () => {
    const { sqlite } = await renderMorningRoutine(['Wash']);
    await pressControl('checkbox', 'Wash');

    await deleteListItem('Wash');

    expect(sqlite.selectRows('SELECT * FROM routineTicks')).toEqual([]);
  });

  it.each([
    ['a blank label', '  ', 'Write what you want to do first.'],
    ['61 code units', `${'🌙'.repeat(30)}a`, 'That’s too long. Keep it to 60 characters.'],
  ])('rejects %s at the field', async (_, label, expectedMessage) => {
    await renderDraft(label);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('counts pasted emoji in code units, as the validator does', async () => {
    await renderDraft(`${'🌙'.repeat(250)}a`);

    expect(screen.getByText('501 / 60')).toBeOnTheScreen();
  });

  it('stores a label of 60 code units with emoji, quotes and a newline, without its NUL', async () => {
    const { sqlite } = await renderDraft(`"'\u0000\n${'🌙'.repeat(28)}`);

    await pressButton('Save');

    expect(sqlite.selectRows('SELECT label FROM routineItems')).toEqual([
      { label: `"'\n${'🌙'.repeat(28)}` },
    ]);
  });

  it.each(['/routines?kind=monthly', '/forms/routine-item?id=unknown'])(
    'shows the not-found screen at %s',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByText('That page isn’t here')).toBeOnTheScreen();
    },
  );
});

describe('routine order', () => {
  it('moves an item from its menu', async () => {
    await renderMorningRoutine(['Wash', 'Brush', 'Pack']);

    await selectMenuItem('Pack', 'Move up');

    expect(listItemLabels()).toEqual(['Wash', 'Pack', 'Brush']);
  });

  it.each([
    ['moveUp', ['Brush', 'Wash', 'Pack']],
    ['moveDown', ['Wash', 'Pack', 'Brush']],
  ])('applies the %s accessibility action', async (actionName, expectedLabels) => {
    await renderMorningRoutine(['Wash', 'Brush', 'Pack']);

    await performAccessibilityAction('checkbox', 'Brush', actionName);

    expect(listItemLabels()).toEqual(expectedLabels);
  });

  it('applies an accessibility action in reorder mode', async () => {
    await renderMorningRoutine(['Wash', 'Brush', 'Pack']);
    await pressButton('Reorder');

    await performAccessibilityAction('listitem', /Wash/, 'moveDown');
    await pressButton('Done');

    expect(listItemLabels()).toEqual(['Brush', 'Wash', 'Pack']);
  });

  it.each([
    ['Move up', 'First'],
    ['Move down', 'Last'],
  ])('omits "%s" from the menu of the %s item', async (menuItemName, label) => {
    await renderMorningRoutine(['First', 'Last']);

    await pressButton(`Options for ${label}`);

    expect(screen.queryByRole('button', { name: menuItemName })).not.toBeOnTheScreen();
  });

  it('shows an error when a reorder fails', async () => {
    const { sqlite } = await renderMorningRoutine(['Wash', 'Brush']);
    sqlite.failStatements(/COMMIT/);

    await selectMenuItem('Wash', 'Move down');

    expect(screen.getByText('Couldn’t move that, try again')).toBeOnTheScreen();
  });

  it('restarts with the old order after a reorder fails to commit', async () => {
    const adapters = await renderMorningRoutine(['Wash', 'Brush', 'Pack']);
    adapters.sqlite.failStatements(/COMMIT/);
    await selectMenuItem('Wash', 'Move down');
    adapters.sqlite.failStatements(null);

    await restartApp(adapters, '/routines');

    expect(listItemLabels()).toEqual(['Wash', 'Brush', 'Pack']);
  });
});
