import { addTasks, getTaskRing, openApp, openTab } from '../../browser/support/app';
import { breakStorageMethod, replaceInStoredTasks } from '../../browser/support/storageFaults';

export async function tourStorageFailures({ page, ...tour }) {
  await openApp(page);
  await addTasks(page, 'Buy milk', 'Pay rent');
  await page.evaluate(breakStorageMethod, 'getItem');
  await tour.visitTab('Lisa', 'chat-unreadable', 'Earlier messages could not be read');
  await openTab(page, 'Lists');
  await tour.visitScreen('Done', 'history-unreadable', 'Older tasks could not be read');

  await openTab(page, 'Today');
  await page.evaluate(breakStorageMethod, 'setItem');
  await addTasks(page, 'Call mum');
  await tour.visitView('storage-full', 'not saved yet');

  await page.reload();
  await getTaskRing(page, 'Buy milk').waitFor();
  await replaceInStoredTasks(page, '"Buy milk"', '"Buy m');
  await page.reload();
  await tour.visitView('storage-damaged', 'could not be read');

  await replaceInStoredTasks(page, '"format":1', '"format":2');
  await page.reload();
  await tour.visitView('storage-newer-format', 'Update the app');

  await page.addInitScript(breakStorageMethod, 'getItem');
  await page.reload();
  await tour.visitView('storage-unreadable', 'could not be opened');
}

export async function tourErrorScreen({ page, ...tour }) {
  // React logs the error that this tour causes.
  await page.addInitScript(() => (console.error = () => {}));
  await page.route('**/deferredModules-*.js', (route) => route.abort());
  await page.goto('/');
  await tour.visitView('error', 'Something went wrong');
}
