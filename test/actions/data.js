import { enterText, pressButton } from '@/test/actions';
import { navigateTo } from '@/test/renderApp';

export async function enterDeleteConfirmation(confirmationText) {
  await navigateTo('/settings');
  await pressButton(/Delete all data/);
  await enterText('Type DELETE to confirm', confirmationText);
}

export async function deleteAllData() {
  await enterDeleteConfirmation('DELETE');
  await pressButton('Delete everything');
}
