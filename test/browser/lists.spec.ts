import { expect } from '@playwright/test';
import {
  addTasks,
  chooseRadio,
  createList,
  disableToastTimeout,
  expectTaskTitles,
  getButton,
  getRow,
  getTaskRing,
  openApp,
  openTab,
  saveSheet,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';

async function deleteListWithThreeTasks(page) {
  await createList(page, 'Errands');
  await getRow(page, 'Errands').click();
  await addTasks(page, 'Alpha', 'Beta', 'Gamma');
  await getButton(page, 'Edit list').click();
  await getButton(page, 'Delete list').click();
}

test.beforeEach(({ page }) => openApp(page, { time: THURSDAY_MORNING }));

test('acceptance 7: the tasks of a deleted list appear in the Inbox', async ({ page }) => {
  await deleteListWithThreeTasks(page);
  await openTab(page, 'Inbox');
  await expectTaskTitles(page, ['Alpha', 'Beta', 'Gamma']);
});

test('Undo restores a deleted list with its tasks', async ({ page }) => {
  await disableToastTimeout(page);
  await deleteListWithThreeTasks(page);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Errands, 3')).toBeVisible();
});

test('a list can be renamed and recolored', async ({ page }) => {
  await createList(page, 'Errands');
  await getRow(page, 'Errands').click();
  await getButton(page, 'Edit list').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Shopping');
  await chooseRadio(page, 'Purple');
  await saveSheet(page);

  await expect(page.getByRole('heading', { name: 'Shopping' })).toBeVisible();
  await getButton(page, 'Edit list').click();
  await expect(page.getByRole('radio', { name: 'Purple' })).toBeChecked();
});

test('an Inbox task can be moved to a list', async ({ page }) => {
  await createList(page, 'Home');
  await openTab(page, 'Inbox');
  await addTasks(page, 'Fix the gate');
  await getButton(page, 'Move Fix the gate').click();
  await getButton(page, 'Move to a list').click();
  await chooseRadio(page, 'Home');
  await openTab(page, 'Lists');
  await expect(getButton(page, 'Home, 1')).toBeVisible();
});

test('an Inbox task can be given a date', async ({ page }) => {
  await openTab(page, 'Inbox');
  await addTasks(page, 'Fix the gate');
  await getButton(page, 'Move Fix the gate').click();
  await getButton(page, 'Give it a date').click();
  await chooseRadio(page, 'Today');
  await expectTaskTitles(page, []);
  await openTab(page, 'Today');
  await expectTaskTitles(page, ['Fix the gate']);
});

test('Done lists finished tasks under their day', async ({ page }) => {
  await addTasks(page, 'Alpha');
  await getTaskRing(page, 'Alpha').click();
  await page.clock.fastForward('24:00:00');
  await openTab(page, 'Lists');
  await getRow(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expectTaskTitles(page, ['Alpha']);
});
