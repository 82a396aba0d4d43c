import { expect } from '@playwright/test';
import { createUniqueEmail, readLatestCode } from '../support/mailbox';
import { deleteAccount, getCodeField, requestSignInCode } from './support/account';
import {
  addTasks,
  expectTaskTitles,
  getButton,
  getRow,
  openApp,
  openWorkbench,
} from './support/app';
import { test } from './support/fixtures';
import { buyPlus } from './support/plus';

async function openUpgradeSheet(app) {
  await getButton(app, 'Settings').click();
  await getRow(app, 'Dayfern Plus').click();
}

async function expectImageCaptureToOfferPlus(app) {
  await getButton(app, 'Capture').click();
  await getButton(app, 'Choose an image').click();
  await expect(app.getByText('Finding tasks in an image is part of Plus.')).toBeVisible();
}

test('after buying, the action that raised the upgrade sheet carries on', async ({ page }) => {
  await openApp(page);
  await expectImageCaptureToOfferPlus(page);

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Buy').click();
  expect(await (await fileChooser).element().getAttribute('accept')).toContain('image');
});

test('when Plus lapses, the free limits return and the tasks stay', async ({ page }) => {
  const { app, panel } = await openWorkbench(page);
  await addTasks(app, 'Buy milk');
  await buyPlus(app);

  await getButton(panel, 'Expire').click();
  await getButton(app, 'Settings').click();
  await expect(getButton(app, 'Dayfern Plus, Free plan')).toBeVisible();
  await getButton(app, 'Back').click();
  await expectTaskTitles(app, ['Buy milk']);
  await expectImageCaptureToOfferPlus(app);
});

test('Restore brings Plus to the new guest after a deletion', async ({ page }) => {
  await openApp(page);
  await buyPlus(page);
  await deleteAccount(page);
  await expect(page.getByText('Your account is deleted.')).toBeVisible();

  await getButton(page, 'Settings').click();
  await expect(getButton(page, 'Dayfern Plus, Free plan')).toBeVisible();
  await getRow(page, 'Restore purchases').click();
  await expect(getButton(page, 'Dayfern Plus, Active')).toBeVisible();
});

test('a guest keeps Plus after cancelling a sign-in whose reply was lost', async ({ page }) => {
  const email = createUniqueEmail();
  await openApp(page);
  await buyPlus(page);
  await page.route('**/account-completeSignIn', async (route) => {
    await route.fetch();
    await route.abort('internetdisconnected');
  });
  await requestSignInCode(page, email);
  await getCodeField(page).fill(await readLatestCode(email));

  await getRow(page, 'Cancel signing in').click();
  await expect(getRow(page, 'Add an email for sync')).toBeVisible();
  await expect(getButton(page, 'Dayfern Plus, Active')).toBeVisible();
});

test('a cancelled payment leaves the upgrade sheet open', async ({ page }) => {
  const { app, panel } = await openWorkbench(page);
  await panel.getByRole('checkbox', { name: 'Cancel in the payment dialog' }).check();
  await openUpgradeSheet(app);
  await getButton(app, 'Buy').click();
  await expect(app.getByText('Nothing was bought.')).toBeVisible();
  await expect(getButton(app, 'Buy')).toBeEnabled();
});

test('the terms and privacy links open above the upgrade sheet', async ({ page }) => {
  await openApp(page);
  await openUpgradeSheet(page);
  for (const name of ['Terms', 'Privacy']) {
    await page.getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await getButton(page.getByRole('dialog'), 'Back').click();
  }
});
