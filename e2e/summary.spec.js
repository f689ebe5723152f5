import { readFile } from 'node:fs/promises';

import { openApp, pressButton } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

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
