import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { getAccountReference } from '@dayfern/functions/src/account/accountDocument';
import { createServerServices } from '@dayfern/functions/src/adapters/firebaseAdmin';
import { expect } from '@playwright/test';
import { decodeJwt } from 'jose';
import {
  expectTaskTitles,
  getButton,
  getRow,
  getSheet,
  openApp,
  openTab,
  THURSDAY_MORNING,
} from './support/app';
import {
  getFakeMicrophoneOptions,
  isFunctionUrl,
  saveCapture,
  startRecording,
  waitForRecordedSeconds,
} from './support/capture';
import { test } from './support/fixtures';
import { dragByTouch, getCenter } from './support/gestures';

test.use({ launchOptions: getFakeMicrophoneOptions(), permissions: ['microphone'] });

/** Sets the count on the server. The app learns it from the reply to a chat message. */
async function exhaustVoiceCaptures(page) {
  await page.route('**/companion-chat', async (route) => {
    const idToken = route.request().headers().authorization.replace('Bearer ', '');
    // A future usage day keeps the count from resetting if the test runs across midnight.
    const aiUsage = { ...GUEST_ACCOUNT_STATUS.aiUsage, date: '2999-01-01', voiceCount: 3 };
    const { firestore } = createServerServices();
    await getAccountReference(firestore, decodeJwt(idToken).sub).set({
      ...GUEST_ACCOUNT_STATUS,
      aiUsage,
    });
    await route.continue();
  });
  await openTab(page, 'Lisa');
  await getButton(page, 'Plan my day').click();
  const response = page.waitForResponse('**/companion-chat');
  await getButton(page, 'Allow').click();
  await response;
  await openTab(page, 'Today');
}

/** Runs in the page. Resolves with the seconds played once the next playback has ended. */
function waitForPlaybackEnd() {
  const { play } = HTMLMediaElement.prototype;
  return new Promise((resolve) => {
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () => resolve(this.played.end(0)));
      return play.call(this);
    };
  });
}

test('acceptance 3: after 3 voice captures the mic opens the upgrade sheet and does not record', async ({
  page,
}) => {
  await openApp(page);
  await exhaustVoiceCaptures(page);
  await page.evaluate(() => {
    window.microphoneRequestCount = 0;
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) => {
      window.microphoneRequestCount += 1;
      return getUserMedia(constraints);
    };
  });
  await getButton(page, 'Capture').click();
  await expect(getButton(page, 'Record')).toContainText('None left today');

  await getButton(page, 'Record').click();

  await expect(page.getByText('You have used today’s 3 voice captures.')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeVisible();
  expect(await page.evaluate(() => window.microphoneRequestCount)).toBe(0);
});

test.describe('while offline', () => {
  test.beforeEach(async ({ page, context }) => {
    await openApp(page, { time: THURSDAY_MORNING });
    await startRecording(page);
    await waitForRecordedSeconds(page, 1);
    await context.route(isFunctionUrl, (route) => route.abort('internetdisconnected'));
  });

  test('a free recording stops by itself after 60 s and waits in the queue', async ({ page }) => {
    await page.clock.fastForward(60_000);
    await expect(getSheet(page).getByRole('status')).toHaveText('Lisa needs a connection');
  });

  test('swiping the sheet away keeps the recording', async ({ page }) => {
    await getButton(page, 'Stop recording').click();
    await expect(getSheet(page).getByText('Lisa needs a connection')).toBeVisible();
    const from = await getCenter(page.getByRole('heading', { name: 'Voice note' }));
    await dragByTouch(page, from, { x: from.x, y: from.y + 150 });
    await expect(getButton(page, 'Voice note, Lisa needs a connection')).toBeVisible();
  });

  test('a waiting recording can be played while typing its tasks', async ({ page }) => {
    await getButton(page, 'Stop recording').click();
    await getButton(page, 'Type it myself').click();
    const playback = page.evaluate(waitForPlaybackEnd);
    await getButton(page, 'Play').click();
    expect(await playback).toBeGreaterThan(0);
  });

  test('a waiting recording is discarded only after a confirmation', async ({ page }) => {
    await getButton(page, 'Stop recording').click();
    await expect(getButton(page, 'Play')).toBeVisible();
    await getButton(page, 'Discard').click();
    await expect(getButton(page, 'Keep it')).toBeVisible();
    await getButton(page, 'Discard').click();
    await expect(getSheet(page)).toBeHidden();
    await expect(getRow(page, 'Voice note')).toBeHidden();
  });

  test('Discard during a recording queues nothing', async ({ page }) => {
    await getButton(page, 'Discard').click();
    await getButton(page, 'Cancel').click();
    await expect(getSheet(page)).toBeHidden();
    await expect(getRow(page, 'Voice note')).toBeHidden();
  });
});

test('a denied microphone is explained, and typing still works', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page);
  await getButton(page, 'Capture').click();
  await getButton(page, 'Record').click();
  await expect(getSheet(page).getByRole('status')).toContainText('Dayfern needs the microphone');
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await getSheet(page).getByRole('textbox').fill('Buy milk');
  await saveCapture(page, 'Save 1 task');
  await expectTaskTitles(page, ['Buy milk']);
});
