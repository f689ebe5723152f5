import { openApp, pressButton } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

const DRAG_STEP_COUNT = 30;

// The grid ignores touches until it has measured its rows and positioned them absolutely.
function waitUntilDraggable(page) {
  const positionedRows = page.getByRole('list').locator('[style*="position: absolute"]');
  return positionedRows.getByTestId('drag-handle').first().waitFor();
}

async function dragItem(page, fromIndex, toIndex) {
  await waitUntilDraggable(page);
  const handles = page.getByTestId('drag-handle');
  await handles.nth(fromIndex).hover();
  const { x, y, width, height } = await handles.nth(toIndex).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

test('a dragged routine item keeps its new position after a reload', async ({ page }) => {
  await openApp(page, { path: '/routines' });
  await pressButton(page, 'Reorder');

  await dragItem(page, 0, 2);
  // A row's position number changes only after the new order is committed.
  await page.getByRole('listitem').filter({ hasText: '3Wash my face' }).waitFor();
  await page.reload();

  await expect(page.getByRole('checkbox')).toHaveText([
    'Brush my teeth',
    'Put on deodorant',
    'Wash my face',
    'Pack my bag',
  ]);
});

test('the chip of the selected routine scrolls into view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, { path: '/routines?kind=weekly', textScale: 'xl' });

  await expect(page.getByRole('radio', { name: 'Weekly' })).toBeInViewport({ ratio: 1 });
});
