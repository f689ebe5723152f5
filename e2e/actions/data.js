import { enterText, pressButton } from '@/e2e/actions';

/** `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseRestoreFile(page, file) {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await pendingChooser).setFiles(file);
}

export async function enterDeleteConfirmation(page) {
  await pressButton(page, /^Delete all data/);
  await enterText(page, 'Type DELETE to confirm', 'DELETE');
}
