import { expect } from '@playwright/test';
import { createUniqueEmail } from '../support/mailbox';
import { signIn } from './support/account';
import { addTasks, expectTaskTitles, getButton, openApp } from './support/app';
import { test } from './support/fixtures';

const TRANSACTION_URL = /\/documents:(batchGet|commit)/;

async function openSignedIn(page, email = createUniqueEmail()) {
  await openApp(page);
  await signIn(page, email);
  return email;
}

test('a change made offline waits, and then syncs by itself', async ({
  page,
  context,
  secondDevice,
}) => {
  await openSignedIn(secondDevice, await openSignedIn(page));
  await context.setOffline(true);
  await addTasks(page, 'Buy milk');
  await getButton(page, 'Settings').click();
  await expect(page.getByText('will sync when there is a connection')).toBeVisible();

  await context.setOffline(false);

  await expectTaskTitles(secondDevice, ['Buy milk']);
  await expect(page.getByText('will sync when there is a connection')).toBeHidden();
});

test('a refusal keeps the task and shows a quiet notice until access returns', async ({ page }) => {
  await openSignedIn(page);
  await page.route(TRANSACTION_URL, (route) =>
    route.fulfill({
      status: 403,
      json: { error: { status: 'PERMISSION_DENIED', message: 'Denied' } },
    }),
  );
  await addTasks(page, 'Buy milk');
  await expect(page.getByText('Sync is paused for now')).toBeVisible();
  await expectTaskTitles(page, ['Buy milk']);

  await page.unroute(TRANSACTION_URL);

  await expect(page.getByText('Sync is paused for now')).toBeHidden();
});
