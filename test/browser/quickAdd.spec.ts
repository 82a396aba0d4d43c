import { expect } from '@playwright/test';
import {
  addTasks,
  expectTaskTitles,
  getButton,
  getRow,
  openApp,
  openTab,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';

function getChips(page) {
  return page.getByRole('button', { name: /, keep as text$/ });
}

function typeTask(page, text) {
  return page.getByRole('textbox', { name: 'Add a task' }).pressSequentially(text);
}

test.beforeEach(({ page }) => openApp(page, { time: THURSDAY_MORNING }));

test('a typed repeat and time show as chips', async ({ page }) => {
  await typeTask(page, 'Bins out every Tue 7pm');
  await expect(getChips(page)).toHaveText(['Every Tuesday', '7:00 PM']);
});

test('one tap on a chip gives its words back to the title', async ({ page }) => {
  await typeTask(page, 'Call mum tomorrow');
  await getChips(page).click();
  await expect(getChips(page)).toHaveCount(0);

  await getButton(page, 'Add task').click();
  await expectTaskTitles(page, ['Call mum tomorrow']);
});

test('the toast says where a dated task landed', async ({ page }) => {
  await addTasks(page, 'Dentist tmrw 5p');
  await expect(page.getByText('Added to Tomorrow.')).toBeVisible();
  await expectTaskTitles(page, []);

  await openTab(page, 'Week');
  await expect(getRow(page, 'Dentist')).toContainText('5:00 PM');
});
