import { expect } from '@playwright/test';
import {
  addTasks,
  chooseRadio,
  expectTaskTitles,
  getButton,
  getRow,
  openApp,
  openTab,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';
import { dragByTouch, getCenter } from './support/gestures';

function getColumn(page, name) {
  return page.getByRole('region', { name });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { time: THURSDAY_MORNING });
  await addTasks(page, 'Pay rent');
  await openTab(page, 'Week');
});

test('acceptance 8: Week has seven columns, and a drag to day 3 updates the due date', async ({
  page,
}) => {
  await expect(page.getByRole('region').getByRole('heading')).toHaveText([
    'Today',
    'Tomorrow',
    'Saturday',
    'Sunday',
    'Monday',
    'Tuesday',
    'Wednesday',
  ]);
  await dragByTouch(
    page,
    await getCenter(getButton(page, 'Move Pay rent')),
    await getCenter(getRow(page, 'Saturday')),
  );
  await getRow(getColumn(page, 'Saturday'), 'Pay rent').click();
  await expect(getButton(page, 'Day, Saturday')).toBeVisible();
});

test('a column accepts a dragged task', async ({ page }) => {
  await dragByTouch(
    page,
    await getCenter(getButton(page, 'Move Pay rent')),
    await getCenter(getColumn(page, 'Tomorrow')),
  );
  await expect(getRow(getColumn(page, 'Tomorrow'), 'Pay rent')).toBeVisible();
});

test('"Move to day" reschedules without a gesture', async ({ page }) => {
  await getButton(page, 'Move Pay rent').click();
  await chooseRadio(page, 'Monday');
  await expect(getRow(getColumn(page, 'Monday'), 'Pay rent')).toBeVisible();
});

test('a task added to tomorrow joins Today at midnight', async ({ page }) => {
  await getButton(page, 'Add to Tomorrow').click();
  await addTasks(page, 'Book tickets');
  await openTab(page, 'Today');
  await expectTaskTitles(page, ['Pay rent']);
  await page.clock.fastForward('15:01:00');
  await expectTaskTitles(page, ['Pay rent', 'Book tickets']);
});

test('Week shifts at midnight and keeps earlier tasks in the first column', async ({ page }) => {
  await page.clock.fastForward('15:01:00');
  await expect(page.getByText('January 8 to January 14')).toBeVisible();
  await expect(getButton(getColumn(page, 'Today'), 'Pay rent, from earlier')).toBeVisible();
});

test('after a resume on the next morning, "Move to day" Today means the new day', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-01-08T08:00:00-05:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(page, 'Pay rent, from earlier')).toBeVisible();
  await getButton(page, 'Move Pay rent').click();
  await chooseRadio(page, 'Today');
  await expect(getButton(getColumn(page, 'Today'), 'Pay rent')).toBeVisible();
});
