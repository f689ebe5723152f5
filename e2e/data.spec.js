import fs from 'node:fs/promises';

import { getControl, openApp, pressButton, pressControl } from '@/e2e/actions';
import { chooseRestoreFile, enterDeleteConfirmation } from '@/e2e/actions/data';
import { expect, test } from '@/e2e/fixtures';

const ONBOARDING_TITLE = 'A quiet place for growing up';

async function openSettings(page) {
  await pressControl(page, 'tab', 'Me');
  await pressButton(page, /^Settings/);
}

/** Starts and ends on Settings. Resolves to the path of the downloaded file. */
async function downloadExport(page) {
  await pressButton(page, /^Export data/);
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Export my data');
  const download = await pendingDownload;
  await pressButton(page, 'Back');
  return download.path();
}

async function readExportedTables(filePath) {
  const { exportedAt, ...tables } = JSON.parse(await fs.readFile(filePath, 'utf8'));
  return tables;
}

async function deleteAllData(page) {
  await enterDeleteConfirmation(page);
  await pressButton(page, 'Delete everything');
  await getControl(page, 'heading', ONBOARDING_TITLE).waitFor();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openSettings(page);
});

test('export downloads the saved records', async ({ page }) => {
  const tables = await readExportedTables(await downloadExport(page));

  expect(tables.periods).toHaveLength(6);
});

test('delete all persists across a reload', async ({ page }) => {
  await deleteAllData(page);

  await page.goto('/');

  await expect(getControl(page, 'heading', ONBOARDING_TITLE)).toBeVisible();
});

test('restoring a downloaded export after delete all recovers every record', async ({ page }) => {
  const exportPath = await downloadExport(page);
  await deleteAllData(page);

  await pressButton(page, 'Restore my data');
  await chooseRestoreFile(page, exportPath);
  await pressButton(page, 'Restore this file');
  await pressButton(page, 'Restore');

  await openSettings(page);
  const restoredTables = await readExportedTables(await downloadExport(page));
  expect(restoredTables).toEqual(await readExportedTables(exportPath));
});
