import { expect } from '@playwright/test';
import {
  addTasks,
  chooseRadio,
  disableToastTimeout,
  expectTaskTitles,
  getButton,
  getRow,
  getSheet,
  openApp,
  openTab,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';
import { toggleSetting } from './support/lisa';

const TITLES = ['Bank', 'Bike', 'Boiler', 'Books', 'Dentist', 'Garden', 'Taxes'];

test.beforeEach(async ({ page }) => {
  await openApp(page, { time: THURSDAY_MORNING });
  await addTasks(page, ...TITLES);
  await page.clock.fastForward('24:00:00');
});

test('Apply leaves three tasks on Today, and one Undo restores them all', async ({ page }) => {
  await disableToastTimeout(page);
  await getButton(page, 'Fresh start').click();
  await getButton(page, 'Apply').click();
  await expectTaskTitles(page, TITLES.slice(0, 3));
  await getButton(page, 'Undo').click();
  await expect(page.getByText('from earlier')).toHaveCount(TITLES.length);
});

test('an edited line is applied', async ({ page }) => {
  await getButton(page, 'Fresh start').click();
  await getRow(getSheet(page), 'Bike').click();
  await chooseRadio(page, 'No day');
  await getButton(page, 'Apply').click();
  await openTab(page, 'Inbox');
  await expectTaskTitles(page, ['Bike']);
});

test('a line set to Today before midnight is still for today after it', async ({ page }) => {
  await getButton(page, 'Fresh start').click();
  await getRow(getSheet(page), 'Taxes').click();
  await chooseRadio(page, 'Today');
  await page.clock.fastForward('24:00:00');
  await getButton(page, 'Apply').click();
  await expect(getSheet(page)).toBeHidden();
  await expect(getRow(page, 'Taxes')).toHaveAccessibleName('Taxes');
});

test('a dismissed offer does not return the next day', async ({ page }) => {
  await getButton(page, 'Dismiss Fresh start').click();
  await page.clock.fastForward('24:00:00');
  await expect(page.getByText('Saturday, January 9')).toBeVisible();
  await expect(getButton(page, 'Fresh start')).toBeHidden();
});

test('the offer waits while Today offers a review', async ({ page }) => {
  await toggleSetting(page, 'Proactive reminders');
  await page.clock.fastForward('10:00:00');
  await expect(getButton(page, 'Look back')).toBeVisible();
  await expect(getButton(page, 'Fresh start')).toBeHidden();

  await getButton(page, 'Dismiss review').click();

  await expect(getButton(page, 'Fresh start')).toBeVisible();
});
