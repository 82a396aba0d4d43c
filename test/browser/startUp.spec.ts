import { expect } from '@playwright/test';
import { addTasks, expectTaskTitles, getButton, getTaskRing, openApp } from './support/app';
import { test } from './support/fixtures';

/** Reloads the app. Its deferred modules load only when the returned function is called. */
async function reloadToFirstPaint(page) {
  const routePromise = new Promise((resolve) => page.route('**/deferredModules-*', resolve));
  await page.reload({ waitUntil: 'commit' });
  const route = await routePromise;
  return () => route.continue();
}

test.beforeEach(({ page }) => openApp(page));

test('a task submitted before the parser has loaded is added once it has', async ({ page }) => {
  const loadDeferredModules = await reloadToFirstPaint(page);
  await page.getByRole('textbox', { name: 'Add a task' }).fill('Dentist at 5pm');
  await page.keyboard.press('Enter');
  await loadDeferredModules();
  await expectTaskTitles(page, ['Dentist']);
});

test('a task can be completed before the deferred modules have loaded', async ({ page }) => {
  await addTasks(page, 'Buy milk');
  await reloadToFirstPaint(page);
  await getTaskRing(page, 'Buy milk').click();
  await expect(getButton(page, 'Done')).toBeVisible();
});
