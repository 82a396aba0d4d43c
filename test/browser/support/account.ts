import { expect } from '@playwright/test';
import { readLatestCode } from '../../support/mailbox';
import { getButton, getRow } from './app';

export function getCodeField(app) {
  return app.getByRole('textbox', { name: '6-digit code' });
}

export async function submitEmail(app, email) {
  await app.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(app, 'Send code').click();
  await expect(getCodeField(app)).toBeVisible();
}

/** Starts on Today and ends on the code sheet. */
export async function requestSignInCode(app, email) {
  await getButton(app, 'Settings').click();
  await getRow(app, 'Add an email for sync').click();
  await submitEmail(app, email);
}

/** Starts and ends on Today. Pass `choice` when both the device and the account hold tasks. */
export async function signIn(app, email, choice) {
  await requestSignInCode(app, email);
  await getCodeField(app).fill(await readLatestCode(email));
  if (choice) await getRow(app, choice).click();
  if (choice === 'Replace') await getButton(app, 'Replace').click();
  await expect(app.getByText(/^Last synced\s*Today/)).toBeVisible();
  await getButton(app, 'Back').click();
}

/** Starts on Today. */
export async function deleteAccount(app) {
  await getButton(app, 'Settings').click();
  await getButton(app, 'Delete account').click();
  await expect(app.getByText('cancel under Subscriptions')).toBeVisible();
  await getButton(app, 'Delete everything').click();
}
