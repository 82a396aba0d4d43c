import { LOOPBACK_HOST, PROJECT_ID } from '@dayfern/dev/addresses';
import { OFFLINE_CHROMIUM_ARGUMENTS } from '@dayfern/dev/scripts/offlineEnvironment';
import { requireChromiumPath } from '@dayfern/dev/scripts/prerequisites';
import { expect } from '@playwright/test';
import { ports } from '../../support/testAddresses';
import { getButton, getSheet } from './app';

/** Launch options for a microphone that beeps, or plays `wavPath` once for each recording. */
export function getFakeMicrophoneOptions(wavPath) {
  const args = [...OFFLINE_CHROMIUM_ARGUMENTS, '--use-fake-device-for-media-stream'];
  if (wavPath) args.push(`--use-file-for-fake-audio-capture=${wavPath}%noloop`);
  return { executablePath: requireChromiumPath(), args };
}

export function isFunctionUrl(url) {
  return url.port === String(ports.functions);
}

/** Starts the function's process, so that a cold start does not count against the app's timeout. */
export async function warmUpFunction(functionName) {
  const url = `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1/${functionName}`;
  const response = await fetch(url, { method: 'OPTIONS' });
  if (!response.ok) throw new Error(`OPTIONS ${url} returned ${response.status}`);
}

export async function startRecording(page) {
  await getButton(page, 'Capture').click();
  await getButton(page, 'Record').click();
  await expect(page.getByRole('timer')).toBeVisible();
}

export async function waitForRecordedSeconds(page, secondCount) {
  const readSeconds = async () => Number((await page.getByRole('timer').innerText()).slice(-2));
  await expect.poll(readSeconds, { intervals: [100] }).toBeGreaterThanOrEqual(secondCount);
}

export async function recordVoiceNote(page, secondCount) {
  await startRecording(page);
  await waitForRecordedSeconds(page, secondCount);
  await getButton(page, 'Stop recording').click();
}

export async function pickImage(page, jpegBuffer) {
  await getButton(page, 'Capture').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose an image').click();
  await (
    await fileChooser
  ).setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer: jpegBuffer });
}

export async function saveCapture(app, buttonName) {
  await getButton(app, buttonName).click();
  await expect(getSheet(app)).toBeHidden();
}
