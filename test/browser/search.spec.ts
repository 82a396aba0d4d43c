import { expect } from '@playwright/test';
import {
  addTasks,
  expectTaskTitles,
  getButton,
  getRow,
  getTaskRing,
  openApp,
  saveSheet,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';

test.beforeEach(({ page }) => openApp(page, { time: THURSDAY_MORNING }));

async function typeQuery(page, query) {
  await getButton(page, 'Search').click();
  await expect(page.getByRole('textbox', { name: 'Search tasks' })).toBeFocused();
  await page.keyboard.type(query);
}

test('results narrow with each keystroke, ignoring case and accents', async ({ page }) => {
  await addTasks(page, 'Book the Café', 'Call Jo', 'Buy milk');
  await typeQuery(page, 'ca');
  await expectTaskTitles(page, ['Book the Café', 'Call Jo']);
  await page.keyboard.type('FE');
  await expectTaskTitles(page, ['Book the Café']);
  await page.keyboard.type('x');
  await expect(page.getByRole('region', { name: 'Search results' })).toHaveText(
    'No task has those words.',
  );
});

test('a match in the notes shows the matching words', async ({ page }) => {
  await addTasks(page, 'Report', 'Buy milk');
  await getRow(page, 'Report').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ask Zoë for the figures');
  await saveSheet(page);
  await typeQuery(page, 'zoe');
  await expectTaskTitles(page, ['Report']);
  await expect(page.getByText('Ask Zoë for the figures')).toBeVisible();
});

test('a task finished months ago is listed after the open matches', async ({ page }) => {
  await addTasks(page, 'Renew passport', 'Find passport');
  await getTaskRing(page, 'Renew passport').click();
  await page.clock.setSystemTime('2027-06-01T09:00:00-04:00');
  await page.reload();
  await typeQuery(page, 'passport');
  await expectTaskTitles(page, ['Find passport', 'Renew passport']);
});
