import { screen } from '@testing-library/react-native';

import { pressButton, pressElement } from '@/test/actions';
import { renderApp } from '@/test/renderApp';

export function renderTracker({ today = '2026-03-31', periods = [], dayLogs = [], settings } = {}) {
  return renderApp({
    url: '/tracker',
    now: `${today}T09:00`,
    records: { periods, dayLogs },
    settings,
  });
}

// Days are found by label, because a role query over a whole calendar is slow.
export function getCalendarDay(dayAndMonth) {
  return screen.getByLabelText(new RegExp(`^\\w+ ${dayAndMonth}\\b`));
}

/** `dayAndMonth` is text such as '2 March', in the visible month. */
export function pressCalendarDay(dayAndMonth) {
  return pressElement(getCalendarDay(dayAndMonth));
}

/** Returns the day numbers of the visible month whose label includes `mark`. */
export function listMarkedDays(mark) {
  return screen
    .queryAllByLabelText(new RegExp(`, ${mark}`))
    .map((day) => Number(day.props.accessibilityLabel.split(' ')[1]));
}

export async function selectFormDate(fieldLabel, dayAndMonth) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressCalendarDay(dayAndMonth);
}

export async function submitPeriodForm(firstDay, lastDay) {
  await pressButton('Started on…');
  await selectFormDate('First day', firstDay);
  if (lastDay) {
    await selectFormDate('Last day', lastDay);
  }
  await pressButton('Save');
}
