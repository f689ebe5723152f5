import { readFile } from 'node:fs/promises';

import { enterText, getControl, openApp, pressButton, pressControl } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

test('a day log persists across a reload', async ({ page }) => {
  await openApp(page, { path: '/tracker', sample: 'empty' });
  await pressButton(page, 'Tuesday 2 March');
  await pressControl(page, 'radio', 'Medium');
  await pressControl(page, 'checkbox', 'Cramps');
  await enterText(page, 'Note', 'A bath helped.');
  await pressButton(page, 'Save');
  await pressButton(page, 'No, just keep the log');

  await page.reload();
  await pressButton(page, 'Tuesday 2 March, has a log');

  await expect(getControl(page, 'radio', 'Medium')).toBeChecked();
  await expect(getControl(page, 'checkbox', 'Cramps')).toBeChecked();
  await expect(getControl(page, 'textbox', 'Note')).toHaveValue('A bath helped.');
});

test('the summary of a year without notes prints on one A4 page', async ({
  page,
  context,
}, testInfo) => {
  await openApp(page, { path: '/summary', sample: '1-year' });
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Share as a PDF');
  const html = await readFile(await (await pendingDownload).path(), 'utf8');

  const printPage = await context.newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({
    path: testInfo.outputPath('summary.pdf'),
    preferCSSPageSize: true,
  });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
