import { renderScreenshot } from '@dayfern/dev/eval/renderScreenshot';
import { openApp } from '../../browser/support/app';
import { pickImage, recordVoiceNote } from '../../browser/support/capture';
import { openReviews } from '../../browser/support/lisa';
import { buyPlus } from '../../browser/support/plus';
import { UNFINISHED_JOBS } from '../sampleData';
import { saveCaptureJobs, seedStorage } from '../seedStorage';

const CAPTURE_FIELD = 'Tasks, one on each line';

/** Runs in the page. */
function denyMicrophone() {
  navigator.permissions.query = async () => ({ state: 'denied' });
  navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
}

export async function tourFreeCapture({ page, ...tour }) {
  await seedStorage(page, (runtime) => saveCaptureJobs(runtime, UNFINISHED_JOBS));
  await openApp(page);
  await tour.openView('3 captures', 'captures', 'Shared text');
  await tour.openView('Shared text', 'capture-truncated', 'only the first part');
  await tour.pressButton('Save 1 task');
  await tour.waitForSheetsToClose();
  await tour.pressButton('2 captures');
  await tour.openView('Image', 'capture-needs-plus', 'Upgrade');
  await tour.pressButton('Discard');
  await tour.waitForSheetsToClose();
  await tour.visitView('today-capture-failed', 'Retry');
  await tour.visitSheet('Voice note', 'capture-failed', 'Type it myself');

  await tour.openView('Capture', 'capture', 'Choose an image');
  await tour.openView('Record', 'recording', 'Stop recording');
  await tour.pressButton('Discard');
  await page.evaluate(denyMicrophone);
  await tour.openView('Record', 'microphone-denied', 'Open Settings');
  await tour.openView('Choose an image', 'upgrade', 'a month');
  await tour.openView('Restore', 'upgrade-nothing-restored', 'no active Plus subscription');
  await page.getByRole('link', { name: 'Terms' }).click();
  await tour.visitView('terms', 'The plan');
  await tour.closeSheet();
  await page.getByRole('link', { name: 'Privacy' }).click();
  await tour.visitView('privacy-sheet', 'Your tasks are yours.');
  await tour.closeSheet();
  await tour.closeSheet();
  await page.route('**/test-store/*/price', (route) => route.abort());
  await tour.visitSheet('Choose an image', 'upgrade-no-price', 'The store did not answer.');
  await tour.fillField(CAPTURE_FIELD, 'Buy milk\nCall mum tomorrow at 6pm');
  await tour.visitView('capture-typed', 'Save 2 tasks');
  await tour.fillField(CAPTURE_FIELD, 'Ask about the parking permit. '.repeat(7));
  await tour.visitView('capture-error', 'Shorten it');
}

export async function tourPlus({ page, ...tour }) {
  await openApp(page);
  await buyPlus(page);
  await tour.pressButton('Settings');
  await tour.visitSheet('Dayfern Plus', 'plus-active', 'You have Plus.');
  await tour.pressButton('Back');

  const upload = new Promise((resolve) => page.route('**/companion-extractFromImage', resolve));
  await pickImage(page, await renderScreenshot('note', ['call dentist, pay rent']));
  await tour.openView('Allow', 'capture-thinking', 'Lisa is thinking');

  const uploadRoute = await upload;
  await tour.disconnectServer();
  await uploadRoute.abort('internetdisconnected');
  await tour.visitView('capture-offline', 'when you are back online');
  await tour.visitSheet('Type it myself', 'type-it-myself', 'Save tasks');
  await tour.closeSheet();
  await recordVoiceNote(page, 1);
  await tour.visitView('recording-offline', 'when you are back online');
  await tour.visitSheet('Discard', 'discard-recording', 'Discard recording?');
  await tour.closeSheet();
  await openReviews(page);
  await tour.openView('Weekly review', 'weekly-review', 'A quiet week');
}
