import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import {
  addTasks,
  createList,
  expectTaskTitles,
  getButton,
  getRow,
  getSheet,
  openApp,
  openTab,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';
import { getCenter } from './support/gestures';
import { chooseImportFile, openImportSheet } from './support/transfer';

const PROJECT = `TYPE,CONTENT,DATE
note,Keys are with Kim
task,Paint the hall,today
task,Return the drill,2026-03-14`;

async function previewProject(page) {
  await openImportSheet(page);
  await chooseImportFile(page, 'Home.csv', PROJECT);
}

async function confirmAndReturnToToday(page) {
  await getButton(page, 'Import 2 tasks').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
}

test.beforeEach(({ page }) => openApp(page, { time: THURSDAY_MORNING }));

test('the preview counts the tasks and names what does not fit', async ({ page }) => {
  await previewProject(page);
  await expect(getSheet(page)).toContainText(/Open tasks\s*2\s*Lists\s*1/);
  await expect(getSheet(page)).toContainText('Keys are with Kim');
});

test('an imported task with a past date stays out of Today', async ({ page }) => {
  await previewProject(page);
  await confirmAndReturnToToday(page);
  await expectTaskTitles(page, ['Paint the hall']);
  await openTab(page, 'Lists');
  await expect(getButton(page, 'Home, 2')).toBeVisible();
});

test('the user can choose to see earlier tasks on Today', async ({ page }) => {
  await previewProject(page);
  await page.getByRole('switch', { name: 'Show earlier tasks on Today' }).click();
  await confirmAndReturnToToday(page);
  await expectTaskTitles(page, ['Paint the hall', 'Return the drill']);
});

test('Undo removes the imported tasks', async ({ page }) => {
  await addTasks(page, 'Buy milk');
  await previewProject(page);
  await getButton(page, 'Import 2 tasks').click();
  await getButton(page, 'Undo').click();
  await expect(getSheet(page)).toContainText('Import undone.');

  await page.goto('/');
  await expectTaskTitles(page, ['Buy milk']);
});

test('a double tap on Import leaves its Undo on screen', async ({ page }) => {
  await previewProject(page);
  const { x, y } = await getCenter(getButton(page, 'Import 2 tasks'));
  await page.touchscreen.tap(x, y);
  await expect(getButton(page, 'Undo')).toBeVisible();
  await page.touchscreen.tap(x, y);
  await getButton(page, 'Undo').click();
  await expect(getSheet(page)).toContainText('Import undone.');
});

test('a file of another kind gets a message that names the cause', async ({ page }) => {
  await openImportSheet(page);
  await chooseImportFile(page, 'people.csv', 'Name,Email');
  await expect(getSheet(page).getByRole('status')).toContainText('neither Todoist’s columns');
});

test('an exported backup imports on a second device', async ({ page, secondDevice }) => {
  await addTasks(page, 'Buy milk', 'Water the ferns every day');
  await createList(page, 'Errands');
  await openTab(page, 'Today');
  await getButton(page, 'Settings').click();
  await getRow(page, 'Export a backup').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save or share').click(),
  ]);
  expect(download.suggestedFilename()).toBe('dayfern-backup-2027-01-07.json');

  await openApp(secondDevice, { time: THURSDAY_MORNING });
  await openImportSheet(secondDevice);
  await chooseImportFile(
    secondDevice,
    download.suggestedFilename(),
    readFileSync(await download.path()),
  );
  await confirmAndReturnToToday(secondDevice);
  await expectTaskTitles(secondDevice, ['Buy milk', 'Water the ferns']);
  await openTab(secondDevice, 'Lists');
  await expect(getRow(secondDevice, 'Errands')).toBeVisible();
});
