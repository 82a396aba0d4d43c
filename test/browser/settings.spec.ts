import { expect } from '@playwright/test';
import {
  addTasks,
  chooseRadio,
  expectTaskTitles,
  fillPicker,
  getButton,
  getRow,
  getSheet,
  openApp,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';

test.beforeEach(({ page }) => openApp(page, { time: THURSDAY_MORNING }));

test('acceptance 1: a fresh install adds a task to Today, and Settings shows no email', async ({
  page,
}) => {
  await addTasks(page, 'Buy milk');
  await expectTaskTitles(page, ['Buy milk']);

  await getButton(page, 'Settings').click();
  await expect(page.getByText('Guest on this device')).toBeVisible();
  await expect(page.getByText('@')).toHaveCount(0);
});

test('the tone changes the morning card', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await chooseRadio(page, 'Direct');
  await getButton(page, 'Back').click();
  await expect(page.getByText('Your day is clear.')).toBeVisible();
});

test('changed settings are kept after a restart', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Memory' }).click();
  await getRow(page, 'Quiet time').click();
  await getRow(page, 'End').click();
  await fillPicker(page, '08:30');
  await expect(getRow(page, 'End')).toContainText('8:30');

  await page.reload();
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: 'Memory' })).not.toBeChecked();
  await expect(getRow(page, 'Quiet time')).toContainText('10:00 PM to 8:30 AM');
});

test('quiet time can be turned off', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getRow(page, 'Quiet time').click();
  await getSheet(page).getByRole('switch').click();
  await getButton(page, 'Close').click();
  await expect(getRow(page, 'Quiet time')).toHaveAccessibleName('Quiet time, Off');
});

test('switching quiet time off and on again keeps its times', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getRow(page, 'Quiet time').click();
  await getRow(page, 'End').click();
  await fillPicker(page, '08:30');
  await getSheet(page).getByRole('switch').uncheck();
  await getSheet(page).getByRole('switch').check();
  await expect(getRow(page, 'End')).toContainText('8:30');
});

test('withdrawn consent has to be given again', async ({ page }) => {
  const consentSwitch = page.getByRole('switch', { name: 'Share with Lisa' });
  await getButton(page, 'Settings').click();
  await consentSwitch.click();
  await getButton(page, 'Allow').click();
  await expect(consentSwitch).toBeChecked();

  await consentSwitch.click();
  await expect(consentSwitch).not.toBeChecked();
  await consentSwitch.click();
  await expect(getButton(page, 'Allow')).toBeVisible();
});
