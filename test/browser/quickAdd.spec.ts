import { addTasks as saveTasks } from '@dayfern/mobile/src/store/tasks/taskActions';
import { expect } from '@playwright/test';
import { seedStorage } from '../screenshots/seedStorage';
import {
  addTasks,
  disableToastTimeout,
  expectTaskTitles,
  getButton,
  getRow,
  getTaskRing,
  openApp,
  openTab,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';

function getChips(page) {
  return page.getByRole('button', { name: /, keep as text$/ });
}

async function openAppWithTasks(page, taskCount) {
  const inputs = Array.from({ length: taskCount }, (_, index) => ({
    title: `Task ${index}`,
    dueDate: '2027-01-07',
    source: 'typed',
  }));
  await seedStorage(page, (runtime) => saveTasks(runtime, inputs));
  await openApp(page, { time: THURSDAY_MORNING });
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

test('the list scrolls to a task that is added beyond its mounted rows', async ({ page }) => {
  await openAppWithTasks(page, 40);
  await addTasks(page, 'Buy milk');
  await expect(getTaskRing(page, 'Buy milk')).toBeInViewport();
});

test('a toast confirms a task that is added to a very long list', async ({ page }) => {
  await openAppWithTasks(page, 200);
  await disableToastTimeout(page);
  await addTasks(page, 'Buy milk');
  await expect(page.getByText('Added to Today')).toBeVisible();
});
