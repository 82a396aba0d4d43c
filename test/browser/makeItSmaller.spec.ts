import { expect } from '@playwright/test';
import {
  addTasks,
  chooseRadio,
  disableToastTimeout,
  getButton,
  getRow,
  getSheet,
  openApp,
  openTab,
  saveSheet,
} from './support/app';
import { test } from './support/fixtures';
import { grantConsent, openEveningReview, THURSDAY_EVENING } from './support/lisa';

const TITLE = 'File the tax return';

test.beforeEach(async ({ page }) => {
  await openApp(page, { time: THURSDAY_EVENING });
  await addTasks(page, TITLE);
});

test('Make it smaller adds only the steps that stay ticked', async ({ page }) => {
  await getRow(page, TITLE).click();
  await getButton(page, 'Make it smaller').click();
  await grantConsent(page);
  await getSheet(page).getByRole('checkbox').last().click();
  await getButton(page, 'Add 2 steps').click();
  await saveSheet(page);
  await expect(getButton(page, `${TITLE}, 0 of 2 steps`)).toBeVisible();
});

test('the evening review asks only once about a task moved four times', async ({ page }) => {
  await openTab(page, 'Week');
  for (const day of ['Tomorrow', 'Today', 'Tomorrow', 'Today']) {
    await getButton(page, `Move ${TITLE}`).click();
    await chooseRadio(page, day);
    await expect(getSheet(page)).toBeHidden();
  }
  await openEveningReview(page);
  await disableToastTimeout(page);
  await getButton(page, 'Let it go').click();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Take its date off')).toBeVisible();

  await getButton(page, 'Back').click();
  await getRow(page, 'Evening review').click();
  await expect(getRow(page, TITLE)).toBeVisible();
  await expect(getButton(page, 'Take its date off')).toBeHidden();
});
