import { DAY_MS } from '@dayfern/core/domain/time';
import { expect } from '@playwright/test';
import {
  addTasks,
  disableToastTimeout,
  expectTaskTitles,
  getButton,
  getMorningOfLastWeek,
  getRow,
  getSheet,
  getTaskRing,
  openApp,
  saveSheet,
} from './support/app';
import { test } from './support/fixtures';
import {
  grantConsent,
  openEveningReview,
  openReviews,
  THURSDAY_EVENING,
  toggleSetting,
} from './support/lisa';

const SUNDAY = 0;

test.describe('in the evening', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { time: THURSDAY_EVENING });
    await addTasks(page, 'Call the dentist', 'Buy milk', 'Pay rent');
    await getTaskRing(page, 'Call the dentist').click();
  });

  test('Carry to tomorrow works offline and has one Undo', async ({ page, context }) => {
    await disableToastTimeout(page);
    await openReviews(page);
    await context.setOffline(true);
    await getRow(page, 'Evening review').click();
    await getButton(page, 'Carry to tomorrow').click();
    await expect(page.getByRole('button', { name: /, Tomorrow$/ })).toHaveCount(2);
    await getButton(page, 'Undo').click();
    await expect(page.getByRole('heading')).toHaveText(['Evening review', 'Done', 'Still open']);
  });

  test('at 00:30, tomorrow is the day that has just started', async ({ page }) => {
    await page.clock.fastForward('05:30:00');
    await openEveningReview(page);
    await getButton(page, 'Carry to tomorrow').click();
    await expect(getButton(page, 'Buy milk, Today')).toBeVisible();
  });

  test('Lisa’s note can be edited, and read months later with the done tasks', async ({ page }) => {
    await openEveningReview(page);
    await getButton(page, 'Ask Lisa').click();
    await grantConsent(page);
    await getButton(page, 'Edit note').click();
    const noteField = page.getByRole('textbox', { name: 'Note' });
    await expect(noteField).toHaveValue(/Call the dentist.*Buy milk/);
    await noteField.fill('A good day.');
    await saveSheet(page);

    await page.clock.setSystemTime('2027-04-01T09:00:00-04:00');
    await page.reload();
    await openEveningReview(page);
    await expectTaskTitles(page, ['Call the dentist']);
    await expect(page.getByText('A good day.').filter({ visible: true })).toBeVisible();
  });

  test('Today offers the review until it has been opened', async ({ page }) => {
    await toggleSetting(page, 'Proactive reminders');
    await getButton(page, 'Look back').click();
    await expect(getButton(page, 'Carry to tomorrow')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Settings')).toBeVisible();
    await expect(getButton(page, 'Look back')).toBeHidden();
  });
});

test.describe('the free evening note', () => {
  async function askForEveningNote(page, morning) {
    await openApp(page, { time: morning });
    await addTasks(page, 'Buy milk');
    await page.clock.fastForward('10:00:00');
    await openEveningReview(page);
    await getButton(page, 'Ask Lisa').click();
    await grantConsent(page);
    await expect(getButton(page, 'Edit note')).toBeVisible();
  }

  test('is followed by the upgrade sheet until the server’s day has ended', async ({ page }) => {
    await askForEveningNote(page, getMorningOfLastWeek(SUNDAY));
    await getButton(page, 'Back').click();
    await page.clock.fastForward('24:00:00');
    await page.getByRole('button', { name: 'Evening review, Monday' }).click();
    await getButton(page, 'Ask Lisa').click();
    await expect(getSheet(page)).toContainText('You have used today’s free evening note.');
  });

  test('cannot be rewritten after midnight with the use of the next evening', async ({ page }) => {
    // With its clock ahead of the server's, the app counts the limit as reset.
    await askForEveningNote(page, getMorningOfLastWeek(SUNDAY).getTime() + 21 * DAY_MS);
    await page.clock.fastForward('06:00:00');
    await expect(getButton(page, 'Buy milk, from earlier')).toBeVisible();
    await expect(getButton(page, 'Ask again')).toBeHidden();
  });
});

test('the weekly review opens once Plus is bought, and Lisa writes its note', async ({ page }) => {
  await openApp(page, { time: getMorningOfLastWeek(SUNDAY) });
  await addTasks(page, 'Buy milk');
  await openReviews(page);
  await getRow(page, 'Weekly review').click();
  await getButton(getSheet(page), 'Buy').click();
  await getButton(page, 'Ask Lisa').click();
  await grantConsent(page);
  await expect(page.getByText(/quiet week.*Buy milk/)).toBeVisible();
});
