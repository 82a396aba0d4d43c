import { expect } from '@playwright/test';
import {
  addTasks,
  expectTaskTitles,
  getButton,
  getTaskRing,
  openApp,
  openTab,
} from './support/app';
import { test } from './support/fixtures';
import { breakStorageMethod, replaceInStoredTasks } from './support/storageFaults';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addTasks(page, 'Buy milk', 'Pay rent');
});

test('a completion followed at once by a reload is kept', async ({ page }) => {
  await Promise.all([
    page.waitForEvent('load'),
    getTaskRing(page, 'Buy milk').evaluate((ring) => {
      ring.click();
      location.reload();
    }),
  ]);

  await expectTaskTitles(page, ['Pay rent']);
});

test('full storage shows a notice, and the change is stored once there is space', async ({
  page,
}) => {
  await page.evaluate(breakStorageMethod, 'setItem');
  await addTasks(page, 'Call mum');
  await expect(page.getByText('not saved yet')).toBeVisible();

  await getButton(page, 'Retry').evaluate((button) => {
    window.restoreStorage();
    button.click();
  });

  await expect(page.getByText('not saved yet')).toBeHidden();
  await page.reload();
  await expectTaskTitles(page, ['Buy milk', 'Pay rent', 'Call mum']);
});

for (const tabName of ['Today', 'Inbox']) {
  test(`full storage shows a toast on ${tabName}`, async ({ page }) => {
    await openTab(page, tabName);
    await page.evaluate(breakStorageMethod, 'setItem');
    await addTasks(page, 'Call mum');

    await expect(
      page.getByText(/This device may be full\.$/).filter({ visible: true }),
    ).toBeVisible();
  });
}

test('a damaged value shows a notice and keeps the other tasks', async ({ page }) => {
  await replaceInStoredTasks(page, '"Buy milk"', '"Buy m');
  await page.reload();

  await expect(page.getByText('could not be read')).toBeVisible();
  await expectTaskTitles(page, ['Pay rent']);
});

test('a failed read offers Retry, which opens every task', async ({ page }) => {
  await page.addInitScript(breakStorageMethod, 'getItem');
  await page.reload();
  await expect(page.getByText('could not be opened')).toBeVisible();

  await page.evaluate(() => window.restoreStorage());
  await getButton(page, 'Retry').click();

  await expectTaskTitles(page, ['Buy milk', 'Pay rent']);
});

test('a newer format asks for an update and destroys nothing', async ({ page }) => {
  await replaceInStoredTasks(page, '"format":1', '"format":2');
  await page.reload();
  await expect(page.getByText('Update the app')).toBeVisible();

  await replaceInStoredTasks(page, '"format":2', '"format":1');
  await page.reload();

  await expectTaskTitles(page, ['Buy milk', 'Pay rent']);
});

test('two browser tabs take turns and lose nothing', async ({ page, context }) => {
  const secondTab = await context.newPage();
  await openApp(secondTab);
  await getTaskRing(secondTab, 'Buy milk').click();
  await addTasks(secondTab, 'Call mum');

  await getButton(page, 'Use it here').click();
  await addTasks(page, 'Water plants');
  await getButton(secondTab, 'Use it here').click();

  await expect(getTaskRing(secondTab, 'Water plants')).toBeVisible();
  await expectTaskTitles(secondTab, ['Pay rent', 'Call mum', 'Water plants']);
});
