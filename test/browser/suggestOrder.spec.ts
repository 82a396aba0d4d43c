import { expect } from '@playwright/test';
import {
  addTasks,
  disableToastTimeout,
  expectTaskTitles,
  getButton,
  getSheet,
  openApp,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';
import { grantConsent } from './support/lisa';

const TITLES = ['Write the report', 'Call the dentist'];

test.beforeEach(async ({ page }) => {
  await openApp(page, { time: THURSDAY_MORNING });
  await addTasks(page, ...TITLES);
  await expect(getButton(page, 'Suggest order')).toBeVisible();
});

test('acceptance 5: offline, Suggest order needs a connection and changes nothing', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await getButton(page, 'Suggest order').click();
  await expect(page.getByText('Lisa needs a connection')).toBeVisible();
  await getButton(page, 'Close').click();
  await expectTaskTitles(page, TITLES);
});

test.describe('with a preview', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Suggest order').click();
    await grantConsent(page);
    await expect(getSheet(page).getByRole('listitem')).toHaveText([
      /Call the dentist.*Up 1/,
      /Write the report.*Down 1/,
    ]);
  });

  test('Apply reorders Today and can be undone', async ({ page }) => {
    await disableToastTimeout(page);
    await getButton(page, 'Apply').click();
    await expectTaskTitles(page, TITLES.toReversed());
    await getButton(page, 'Undo').click();
    await expectTaskTitles(page, TITLES);
  });

  test('Keep mine changes nothing', async ({ page }) => {
    await getButton(page, 'Keep mine').click();
    await expect(getSheet(page)).toBeHidden();
    await expectTaskTitles(page, TITLES);
  });
});
