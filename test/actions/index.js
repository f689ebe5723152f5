// Each action resolves once the database work and the renders that it caused have finished.

import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

export async function pressElement(element) {
  // The handler's promise is not awaited: it can stay pending on a confirmation dialog.
  await act(async () => {
    fireEvent.press(element);
  });
}

export function pressControl(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Delivers both presses before React renders the result of the first. */
export async function doublePressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export async function selectMenuItem(itemName, menuItemName) {
  await pressButton(`Options for ${itemName}`);
  await pressButton(menuItemName);
}

/** Deletes a list item from its overflow menu and confirms the dialog. */
export async function deleteListItem(itemName) {
  await selectMenuItem(itemName, 'Delete');
  await pressButton('Delete');
}
