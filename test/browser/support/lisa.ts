import { expect } from '@playwright/test';
import { getButton, getRow, openTab } from './app';

/** Thursday 19:00 in the default test zone. */
export const THURSDAY_EVENING = '2027-01-07T19:00:00-05:00';

/** Answers the consent sheet that the first request to Lisa opens. */
export async function grantConsent(app) {
  await getButton(app, 'Allow').click();
}

export function getMessageField(app) {
  return app.getByRole('textbox', { name: 'Message Lisa' });
}

/** `speaker` is "You" or "Lisa". */
export function getMessages(app, speaker) {
  return app.getByRole('group', { name: speaker, exact: true });
}

export async function sendMessage(app, text) {
  await getMessageField(app).fill(text);
  await getButton(app, 'Send').click();
  await expect(getMessageField(app)).toHaveValue('');
}

export async function openReviews(app) {
  await openTab(app, 'Lists');
  await getRow(app, 'Reviews').click();
}

export async function openEveningReview(app) {
  await openReviews(app);
  await getRow(app, 'Evening review').click();
}

/** Starts and ends on Today. */
export async function toggleSetting(app, label) {
  await getButton(app, 'Settings').click();
  await app.getByRole('switch', { name: label }).click();
  await getButton(app, 'Back').click();
}
