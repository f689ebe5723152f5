import { screen } from '@testing-library/react-native';

import { pressControl } from '@/test/actions';
import { buildRoutineItems } from '@/test/builders/routines';
import { resumeAppAt } from '@/test/deviceEvents';
import { renderApp } from '@/test/renderApp';

async function renderTickedWeeklyItem(now) {
  const routineItems = buildRoutineItems('weekly', ['Trim my nails']);
  const adapters = await renderApp({ url: '/routines', now, records: { routineItems } });
  await pressControl('radio', 'Weekly');
  await pressControl('checkbox', 'Trim my nails');
  return adapters;
}

describe('acceptance check 7: weekly routine reset', () => {
  it('shows the item unticked in the next ISO week', async () => {
    await renderTickedWeeklyItem('2026-12-31T09:00');

    await resumeAppAt('2027-01-04T00:00');

    expect(screen.getByRole('checkbox', { name: 'Trim my nails' })).not.toBeChecked();
  });

  it('keeps the item ticked through Sunday when the week spans two years', async () => {
    await renderTickedWeeklyItem('2026-12-31T09:00');

    await resumeAppAt('2027-01-03T23:59');

    expect(screen.getByRole('checkbox', { name: 'Trim my nails' })).toBeChecked();
  });

  it('keeps the tick of the previous week beside a new one', async () => {
    const { sqlite } = await renderTickedWeeklyItem('2026-12-31T09:00');
    await resumeAppAt('2027-01-04T09:00');

    await pressControl('checkbox', 'Trim my nails');

    expect(sqlite.selectRows('SELECT periodKey FROM routineTicks ORDER BY periodKey')).toEqual([
      { periodKey: '2026-W53' },
      { periodKey: '2027-W01' },
    ]);
  });
});
