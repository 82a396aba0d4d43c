import { CACHE_DIRECTORY } from '@dayfern/dev/scripts/paths';
import { expect } from '@playwright/test';
import { execa } from 'execa';
import path from 'node:path';
import { expectTaskTitles, getButton, getSheet, openApp } from '../browser/support/app';
import {
  getFakeMicrophoneOptions,
  recordVoiceNote,
  saveCapture,
  warmUpFunction,
} from '../browser/support/capture';
import { test } from '../browser/support/fixtures';

// Chromium reads this file each time a recording starts, so the tests must not overlap.
const MICROPHONE_PATH = path.join(CACHE_DIRECTORY, 'microphone.wav');
const SPEECH_PATH = path.join(CACHE_DIRECTORY, 'speech.wav');

test.describe.configure({ mode: 'default' });
test.use({ launchOptions: getFakeMicrophoneOptions(MICROPHONE_PATH), permissions: ['microphone'] });

test.beforeAll(() => warmUpFunction('companion-transcribeVoice'));

async function writeMicrophoneInput(ffmpegArguments) {
  await execa('ffmpeg', ['-nostdin', '-y', ...ffmpegArguments, '-ar', '48000', MICROPHONE_PATH]);
}

/** The leading silence covers the delay between opening the microphone and starting the recorder. */
async function speakIntoMicrophone(sentence) {
  await execa('flite', ['-voice', 'rms', '-t', sentence, '-o', SPEECH_PATH]);
  await writeMicrophoneInput(['-i', SPEECH_PATH, '-af', 'adelay=1500']);
}

test('a spoken sentence becomes tasks that are on Today after a restart', async ({ page }) => {
  // pocketsphinx mishears many sentences after Chromium's noise suppression, but not this one.
  await speakIntoMicrophone('I need to call the doctor and then clean the kitchen');
  await openApp(page);

  await recordVoiceNote(page, 7);
  await getButton(page, 'Allow').click();
  await expectTaskTitles(getSheet(page), ['Call the doctor', 'Clean the kitchen']);
  await saveCapture(page, 'Save 2 tasks');
  await page.reload();

  await expectTaskTitles(page, ['Call the doctor', 'Clean the kitchen']);
});

test('acceptance 3: after three transcribed recordings the mic opens the upgrade sheet', async ({
  page,
}) => {
  await speakIntoMicrophone('I need to call the doctor');
  await openApp(page);
  for (let captureIndex = 0; captureIndex < 3; captureIndex += 1) {
    await recordVoiceNote(page, 4);
    if (captureIndex === 0) await getButton(page, 'Allow').click();
    await saveCapture(page, /^Save \d/);
  }

  await getButton(page, 'Capture').click();
  await getButton(page, 'Record').click();

  await expect(getSheet(page)).toContainText('You have used today’s 3 voice captures.');
  await expect(page.getByRole('timer')).toBeHidden();
});

test('a silent recording gets a message and costs no use', async ({ page }) => {
  await writeMicrophoneInput(['-f', 'lavfi', '-i', 'anullsrc', '-t', '2']);
  await openApp(page);

  await recordVoiceNote(page, 2);
  await getButton(page, 'Allow').click();

  await expect(getSheet(page).getByRole('status')).toContainText('could not hear any words');
  await getButton(page, 'Later').click();
  await getButton(page, 'Capture').click();
  await expect(getButton(page, 'Record')).toContainText('3 left today');
});
