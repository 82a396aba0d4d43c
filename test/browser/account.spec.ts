import { createServerServices } from '@dayfern/functions/src/adapters/firebaseAdmin';
import { expect } from '@playwright/test';
import { createUniqueEmail, createWrongCode, readLatestCode } from '../support/mailbox';
import {
  deleteAccount,
  getCodeField,
  requestSignInCode,
  signIn,
  submitEmail,
} from './support/account';
import {
  addTasks,
  expectTaskTitles,
  getButton,
  getRow,
  getSheet,
  getTaskRing,
  openApp,
} from './support/app';
import { test } from './support/fixtures';

/** Resolves with the address of a new account that holds one task. */
async function bindWithTask(page, title) {
  const email = createUniqueEmail();
  await openApp(page);
  await addTasks(page, title);
  await signIn(page, email);
  return email;
}

async function verifyEmail(page, email) {
  await submitEmail(page, email);
  await getCodeField(page).fill(await readLatestCode(email));
  await expect(getCodeField(page)).toBeHidden();
}

test('acceptance 9: tasks from device A appear on device B, and later edits arrive live', async ({
  page,
  secondDevice,
}) => {
  const email = await bindWithTask(page, 'Buy milk');
  await openApp(secondDevice);
  await signIn(secondDevice, email);
  await expectTaskTitles(secondDevice, ['Buy milk']);

  await addTasks(secondDevice, 'Pay rent');
  await expectTaskTitles(page, ['Buy milk', 'Pay rent']);
});

test('acceptance 10: deleting the account empties Today, and the server returns its data to no device', async ({
  page,
  secondDevice,
}) => {
  const email = await bindWithTask(page, 'Buy milk');
  await openApp(secondDevice);
  await signIn(secondDevice, email);
  const accounts = createServerServices().firestore.collection('users').where('email', '==', email);
  const [account] = (await accounts.get()).docs;
  expect((await account.ref.collection('tasks').get()).size).toBe(1);

  await deleteAccount(page);
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page.getByText('Nothing planned — add one thing.')).toBeVisible();
  expect((await accounts.get()).size).toBe(0);
  expect(await account.ref.listCollections()).toEqual([]);

  await test.step('the other device keeps its copy until the user erases it', async () => {
    await expect(secondDevice.getByText('You are a guest again')).toBeVisible();
    await expectTaskTitles(secondDevice, ['Buy milk']);
    await getButton(secondDevice, 'Erase this device').click();
    await getButton(secondDevice, 'Erase').click();
    await expectTaskTitles(secondDevice, []);
  });

  await test.step('the same email then finds no task', async () => {
    await signIn(secondDevice, email);
    await expect(secondDevice.getByText('Nothing planned — add one thing.')).toBeVisible();
  });
});

test('Merge keeps the tasks of both devices', async ({ page, secondDevice }) => {
  const email = await bindWithTask(page, 'Buy milk');
  await openApp(secondDevice);
  await addTasks(secondDevice, 'Pay rent');
  await signIn(secondDevice, email, 'Merge');
  await expect(getTaskRing(secondDevice, 'Buy milk')).toBeVisible();
  await expect(getTaskRing(page, 'Pay rent')).toBeVisible();
});

test('sign-out empties the device, and Replace brings back only the account’s tasks', async ({
  page,
}) => {
  const email = await bindWithTask(page, 'Buy milk');
  await getButton(page, 'Settings').click();
  await getRow(page, 'Sign out').click();
  await getButton(getSheet(page), 'Sign out').click();
  await expect(getSheet(page)).toBeHidden();
  await expect(page.getByText('Nothing planned — add one thing.')).toBeVisible();

  await addTasks(page, 'Pay rent');
  await signIn(page, email, 'Replace');
  await expectTaskTitles(page, ['Buy milk']);
});

test('a change of email signs the other device out, and its unsynced task arrives after it signs in', async ({
  page,
  secondDevice,
}) => {
  const email = await bindWithTask(page, 'Buy milk');
  await openApp(secondDevice);
  await signIn(secondDevice, email);
  await secondDevice.reload();
  const newEmail = createUniqueEmail();
  await getButton(secondDevice, 'Settings').click();
  await getRow(secondDevice, 'Change email').click();
  await verifyEmail(secondDevice, newEmail);
  await expect(secondDevice.getByText(newEmail, { exact: true }).first()).toBeVisible();
  await getButton(secondDevice, 'Back').click();

  await addTasks(page, 'Pay rent');
  await expect(page.getByText('You are signed out here')).toBeVisible();
  await expectTaskTitles(secondDevice, ['Buy milk']);

  await test.step('Delete account says that it cannot reach the account', async () => {
    await getButton(page, 'Settings').click();
    await getButton(page, 'Delete account').click();
    await expect(getSheet(page)).toContainText('sign in first');
    await getButton(page, 'Keep my tasks').click();
    await getButton(page, 'Back').click();
  });

  await getButton(page, 'Sign in').click();
  await verifyEmail(page, newEmail);
  await expectTaskTitles(secondDevice, ['Buy milk', 'Pay rent']);
});

test('after a wrong code, the right one is accepted when pasted with spaces', async ({ page }) => {
  const email = createUniqueEmail();
  await openApp(page);
  await requestSignInCode(page, email);
  const code = await readLatestCode(email);

  await getCodeField(page).fill(createWrongCode(code));
  await expect(page.getByRole('alert')).toHaveText('That code is wrong. You have 4 tries left.');
  await getCodeField(page).fill(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText(/^Last synced\s*Today/)).toBeVisible();
});

test('a new code can be requested once the countdown ends', async ({ page }) => {
  await openApp(page);
  await requestSignInCode(page, createUniqueEmail());
  await expect(page.getByText(/new code in \d+ s/)).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(getButton(page, 'Send a new code')).toBeEnabled();
});

test('when the SMTP server refuses the mail, the user is told and can try again', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await getRow(page, 'Add an email for sync').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(`${createUniqueEmail()}.invalid`);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('The email could not be sent.');
  await submitEmail(page, createUniqueEmail());
});
